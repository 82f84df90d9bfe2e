import { Pressable } from 'react-native';
import { TARGET } from '../styles/theme';

const target = { minHeight: TARGET, minWidth: TARGET };

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed or disabled. */
export default function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [target, style, (disabled || pressed) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
