import { Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { directionProps, useDirection } from '../hooks/useDirection';
import { Fill } from '../styles/layout';

/** Covers the screen. A modal has a root of its own, so it needs the direction again. */
export default function Overlay({ label, onClose, children }) {
  const direction = useDirection();
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Fill {...directionProps(direction)}>{children}</Fill>
    </Modal>
  );
}
