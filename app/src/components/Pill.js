import { PillFrame } from '../styles/controls';
import { tones } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ tone, icon, label }) {
  const { ink, icon: toneIcon } = tones[tone];
  return (
    <PillFrame $tone={tones[tone]}>
      <Icon name={icon ?? toneIcon} size={14} color={ink} />
      <Text variant="tiny" color={ink}>
        {label}
      </Text>
    </PillFrame>
  );
}
