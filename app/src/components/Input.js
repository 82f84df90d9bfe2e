import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { directionProps } from '../hooks/useDirection';
import { LanguageContext } from '../i18n/LanguageContext';
import { FieldBox } from '../styles/controls';
import { colors, space } from '../styles/theme';
import Icon from './Icon';
import { textStyle } from './Text';

// The box draws the focus, so the browser's own ring is not needed.
const bare = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingVertical: space.md,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

/** Left to right unless `anyDirection`, since the government form takes only English. */
export default function Input({
  as: Control = TextInput,
  label,
  icon,
  invalid,
  code,
  anyDirection,
  onBlur,
  style,
  ...props
}) {
  const language = useContext(LanguageContext);
  const [active, setActive] = useState(false);
  const leftToRight = anyDirection ? {} : directionProps('ltr');
  const { lineHeight, ...font } = textStyle(anyDirection ? language : 'en', code ? 'code' : 'body');
  return (
    <FieldBox $active={active} $invalid={invalid} {...leftToRight}>
      {icon && <Icon name={icon} color={colors.muted} />}
      <Control
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        style={[font, bare, style]}
        onFocus={() => setActive(true)}
        onBlur={() => {
          setActive(false);
          onBlur?.();
        }}
        dir={leftToRight.dir}
        {...props}
      />
    </FieldBox>
  );
}
