import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipFrame } from '../../styles/controls';
import { Wrap } from '../../styles/layout';
import { colors } from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Field, { useFieldLabel } from './Field';

export function Chip({ label, selected, ...props }) {
  return (
    <ChipFrame $selected={selected} {...props}>
      {selected && <Icon name="check" size={16} color={colors.accentDeep} />}
      <Text variant="value" color={selected ? colors.accentDeep : colors.label}>
        {label}
      </Text>
    </ChipFrame>
  );
}

/** One of a few `options`, each named by its key under `names` in the locale files. */
function ChipsField({ options, names, value, error, onSet, ...field }) {
  const { t } = useTranslation();
  const label = useFieldLabel(field);
  return (
    <Field
      {...field}
      label={label}
      error={field.attempts > 0 && error ? t('common.chooseOne') : undefined}
    >
      <Wrap $gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            selected={option === value}
            label={t(`${names}.${option}`)}
            onPress={() => onSet({ [field.name]: option })}
          />
        ))}
      </Wrap>
    </Field>
  );
}

export default memo(ChipsField);
