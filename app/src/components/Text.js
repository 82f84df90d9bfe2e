import { isRightToLeft } from '@arrival-card/core';
import { memo, useContext } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { LanguageContext } from '../i18n/LanguageContext';
import { fontStyle } from '../styles/fonts';
import { colors, type } from '../styles/theme';

// Phones swap left and right in a mirrored layout; browsers have their own words for that.
const ALIGN =
  Platform.OS === 'web'
    ? { start: 'start', end: 'end', center: 'center' }
    : { start: 'left', end: 'right', center: 'center', auto: 'auto' };

export function textStyle(language, variant) {
  const { size, weight, color = colors.text } = type[variant];
  return { ...fontStyle(language, weight, size), color };
}

/** `direction` is 'ltr' for codes, or 'auto' for what people wrote in any language. */
function Text({ variant = 'body', color, align, direction, language, style, ...props }) {
  const appLanguage = useContext(LanguageContext);
  const dir = direction ?? (isRightToLeft(appLanguage) ? 'rtl' : 'ltr');
  const own = {
    ...textStyle(language ?? appLanguage, variant),
    ...(color && { color }),
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    textAlign: ALIGN[align ?? (dir === 'auto' ? 'auto' : 'start')],
    ...(Platform.OS !== 'web' && { writingDirection: dir }),
  };
  return <NativeText dir={dir} lang={language} style={[own, style]} {...props} />;
}

export const Heading = (props) => (
  <Text role="heading" aria-level={2} variant="heading" {...props} />
);

export default memo(Text);
