import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldBox } from '../../styles/controls';
import { colors, space } from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field, { useFieldLabel } from './Field';

const valueStyle = { flex: 1, paddingVertical: space.sm };

/** A field whose value is chosen elsewhere. `renderChooser` takes its title and a way to close. */
export default function OpenerField({ text, icon, error, renderChooser, ...field }) {
  const { t } = useTranslation();
  const label = useFieldLabel(field);
  const [open, setOpen] = useState(false);
  const shown = text || field.attempts > 0 ? error : undefined;
  return (
    <Field {...field} label={label} error={shown}>
      <Touchable
        aria-label={`${label}: ${text || t('common.choose')}`}
        onPress={() => setOpen(true)}
      >
        <FieldBox $invalid={Boolean(shown)} $active={Boolean(field.onReset)}>
          {icon && <Icon name={icon} />}
          <Text color={text ? colors.text : colors.muted} style={valueStyle}>
            {text || t('common.choose')}
          </Text>
          {!icon && <Icon name="expand-more" />}
        </FieldBox>
      </Touchable>
      {open && renderChooser(label, () => setOpen(false))}
    </Field>
  );
}
