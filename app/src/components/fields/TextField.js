import { useState } from 'react';
import Input from '../Input';
import memoControl from '../memoControl';
import Field, { useFieldLabel } from './Field';

/**
 * An error shows once the traveller has left the field with something in it, has tried to go on,
 * or at once if `urgent`. `doubt` marks a valid value as worth a second look.
 */
function TextField({
  name,
  label: ownLabel,
  optional,
  value,
  error,
  doubt,
  urgent,
  hint,
  attempts,
  onSet,
  onReset,
  children,
  ...input
}) {
  const label = useFieldLabel({ name, label: ownLabel, optional });
  const [left, setLeft] = useState(Boolean(value));
  const shown = (attempts > 0 || urgent || left ? error : undefined) ?? doubt;
  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      error={shown}
      attempts={attempts}
      onReset={onReset}
    >
      <Input
        label={label}
        value={value ?? ''}
        invalid={Boolean(shown)}
        onChangeText={(text) => onSet({ [name]: text })}
        onBlur={() => setLeft(Boolean(value))}
        {...input}
      />
      {children}
    </Field>
  );
}

export default memoControl(TextField, 'onSet');
