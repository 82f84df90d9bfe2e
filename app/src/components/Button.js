import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ButtonFrame, RoundButton, TapCenter } from '../styles/controls';
import { colors, gradients } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import memoControl from './memoControl';

const KINDS = {
  primary: { ink: colors.white, fill: colors.accentStrong },
  /** On the dark gradient. */
  glass: { ink: colors.white, fill: colors.glass, border: colors.glassBorder },
  /** On a white card. */
  plain: { ink: colors.accentStrong, fill: colors.white, border: colors.border },
};
const fillsCell = { flexGrow: 1 };

function Button({ kind = 'primary', label, icon, busy, disabled, ...props }) {
  const { ink, fill, border } = KINDS[kind];
  return (
    <ButtonFrame
      $fill={fill}
      $border={border}
      style={fillsCell}
      disabled={disabled || busy}
      aria-busy={busy}
      {...props}
    >
      {kind === 'primary' && (
        <LinearGradient {...gradients.button} style={StyleSheet.absoluteFill} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </ButtonFrame>
  );
}

/** `name` is what a screen reader says, where the label alone would not tell links apart. */
export const TextButton = memoControl(function TextButton({
  label,
  name,
  icon,
  color = colors.accentStrong,
  underline,
  ...props
}) {
  return (
    <TapCenter aria-label={name} style={{ flexShrink: 1, maxWidth: '100%' }} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="value"
        color={color}
        align="center"
        style={underline && { textDecorationLine: 'underline' }}
      >
        {label}
      </Text>
    </TapCenter>
  );
});

export function IconButton({ icon, label, ...props }) {
  return (
    <RoundButton aria-label={label} {...props}>
      <Icon name={icon} size={22} />
    </RoundButton>
  );
}

export default memoControl(Button);
