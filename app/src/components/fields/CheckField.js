import { TapRow } from '../../styles/controls';
import { colors } from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Field from './Field';
import memoControl from '../memoControl';

function CheckField({ name, label, value, error, attempts, onSet }) {
  return (
    <Field error={attempts > 0 ? error : undefined} attempts={attempts}>
      <TapRow
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onSet({ [name]: !value })}
      >
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          size={24}
          color={value ? colors.accentStrong : colors.muted}
        />
        <Text variant="small" color={colors.label}>
          {label}
        </Text>
      </TapRow>
    </Field>
  );
}

export default memoControl(CheckField, 'onSet');
