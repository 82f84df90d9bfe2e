import { hasErrors } from '@arrival-card/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { fieldErrorText } from '../i18n/format';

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
  const handlers = useRef(null);
  useEffect(() => {
    handlers.current = { onChange, onReset };
  });
  // Stable, so that a keystroke redraws only its own field.
  const set = useCallback((patch) => handlers.current.onChange(patch), []);
  const reset = useCallback((name) => handlers.current.onReset(name), []);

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
