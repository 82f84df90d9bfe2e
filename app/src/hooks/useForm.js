import { hasErrors } from '@arrival-card/core';
import { useState } from 'react';
import { fieldErrorText } from '../i18n/format';
import useStableCallback from './useStableCallback';

/**
 * Connects fields to values that live elsewhere: a draft, or a half-made edit. `onChange` takes the
 * values to merge. `changed` and `onReset` are for prefilled forms.
 */
export default function useForm({
  values,
  errors,
  onChange,
  changed = [],
  onReset,
  showErrors = false,
}) {
  const [attempts, setAttempts] = useState(showErrors ? 1 : 0);
  // Stable, so that a keystroke redraws only its own field.
  const set = useStableCallback(onChange);
  const reset = useStableCallback(onReset);

  return {
    values,
    errors,
    set,
    attempts,
    bind: (name) => ({
      name,
      value: values[name],
      error: fieldErrorText(errors[name]),
      attempts,
      onSet: set,
      onReset: changed.includes(name) ? reset : undefined,
    }),
    /** Whether the form is valid. If not, its errors show and the first scrolls into view. */
    validate() {
      if (hasErrors(errors)) setAttempts(attempts + 1);
      return !hasErrors(errors);
    },
  };
}
