import { memo } from 'react';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useDirection } from '../hooks/useDirection';
import { colors } from '../styles/theme';

const POINTING = ['arrow-back', 'chevron-left', 'chevron-right', 'send', 'undo'];
const mirrored = { transform: [{ scaleX: -1 }] };

/** Decoration only: the control beside it carries the words. */
function Icon({ name, size = 20, color = colors.accent }) {
  const flips = useDirection() === 'rtl' && POINTING.includes(name);
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={color} style={flips && mirrored} />
  );
}

export default memo(Icon);
