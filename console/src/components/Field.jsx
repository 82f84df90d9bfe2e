import { useId } from 'react';

export default function Field({ as: Input = 'input', label, hint, error, ...rest }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input id={id} aria-invalid={Boolean(error)} aria-describedby={`${id}-help`} {...rest} />
      <div id={`${id}-help`} className="field-help">
        {error && <span role="alert">{error}</span>}
        {hint && <span className="muted">{hint}</span>}
      </div>
    </div>
  );
}
