import useAnnouncement from '../hooks/useAnnouncement';
import { Tinted } from '../styles/controls';
import { Fill, Wrap } from '../styles/layout';
import { tones } from '../styles/theme';
import { TextButton } from './Button';
import Icon from './Icon';
import Text from './Text';

const ROLES = { error: 'alert', warning: 'status', success: 'status' };

/** `actions` are `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon, title, text, actions = [] }) {
  const { ink, icon: toneIcon } = tones[tone];
  useAnnouncement(ROLES[tone] && (title ?? text));
  return (
    <Tinted $tone={tones[tone]} role={ROLES[tone]}>
      <Icon name={icon ?? toneIcon} color={ink} />
      <Fill>
        {title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {text && (
          <Text variant="small" color={ink}>
            {text}
          </Text>
        )}
        {actions.length > 0 && (
          <Wrap $gap="lg" style={{ rowGap: 0 }}>
            {actions.map((action) => (
              <TextButton key={action.label} color={ink} underline {...action} />
            ))}
          </Wrap>
        )}
      </Fill>
    </Tinted>
  );
}
