import { LoaderCircle } from 'lucide-react';

/** A disabled button keeps its place in the tab order, so focus is not lost and its cause is read. */
export default function Button({ kind, icon, busy, disabled, onClick, children, ...rest }) {
  const isOff = Boolean(disabled || busy);
  const Icon = busy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      className="button"
      data-kind={kind}
      aria-disabled={isOff}
      aria-busy={busy}
      onClick={isOff ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {Icon && <Icon />}
      {children}
    </button>
  );
}
