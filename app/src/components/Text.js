import { isRightToLeft } from '@arrival-card/core';
import { memo, useContext } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { LanguageContext } from '../i18n/LanguageContext';
import { fontStyle } from '../styles/fonts';
import { colors, type } from '../styles/theme';

const IS_WEB = Platform.OS === 'web';
const ONLY_LATIN = /^[ -~\n·–…]+$/;

function alignment(align, rightToLeft) {
  if (align === 'center' || align === 'auto') return IS_WEB && align === 'auto' ? undefined : align;
  // Phones swap left and right in a mirrored layout by themselves.
  return (align === 'start') === (IS_WEB && rightToLeft) ? 'right' : 'left';
}

export function textStyle(language, variant) {
  const { size, weight, color = colors.text } = type[variant];
  return { ...fontStyle(language, weight, size), color };
}

/** `direction` is 'ltr' for codes, or 'auto' for what people wrote in any language. */
function Text({ variant = 'body', color, align, direction, language, style, ...props }) {
  const appLanguage = useContext(LanguageContext);
  const rightToLeft = isRightToLeft(appLanguage);
  // In a right-to-left line, '1 Rama 1 Rd' would read 'Rama 1 Rd 1'.
  const dir = direction ?? (rightToLeft && !ONLY_LATIN.test(props.children) ? 'rtl' : 'ltr');
  const own = {
    ...textStyle(language ?? appLanguage, variant),
    ...(color && { color }),
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    textAlign: alignment(align ?? (dir === 'auto' ? 'auto' : 'start'), rightToLeft),
    ...(!IS_WEB && { writingDirection: dir }),
  };
  return <NativeText dir={dir} lang={language} style={[own, style]} {...props} />;
}

export const Heading = (props) => (
  <Text role="heading" aria-level={2} variant="heading" {...props} />
);

export default memo(Text);
