import { useId, useState } from 'react';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import MessageField, { isSendable } from './MessageField.jsx';
import Notice, { ErrorNotice } from './Notice.jsx';

/**
 * A button that asks before it runs `mutation` with `body`, and with a reason if `reasonLabel` is
 * given. A `refusal` turns it off and says why, also once its dialog is open.
 */
export default function ConfirmedAction({
  label,
  icon,
  kind,
  title,
  confirmLabel,
  reasonLabel,
  refusal,
  mutation,
  body,
  children,
}) {
  const [isOpen, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const refusalId = useId();

  function close() {
    setOpen(false);
    if (!mutation.isPending) mutation.reset();
  }

  function submit(event) {
    event.preventDefault();
    mutation.mutate(reasonLabel ? { ...body, reason } : body, { onSuccess: () => setOpen(false) });
  }

  return (
    <div className="action">
      <Button
        kind={kind}
        icon={icon}
        disabled={refusal}
        aria-describedby={refusal ? refusalId : undefined}
        onClick={() => setOpen(true)}
      >
        {label}
      </Button>
      {refusal && (
        <span id={refusalId} className="muted small">
          {refusal}
        </span>
      )}
      {isOpen && (
        <Dialog title={title} onClose={close}>
          <form className="stack" onSubmit={submit}>
            {children}
            {reasonLabel && (
              <MessageField label={reasonLabel} value={reason} onChange={setReason} />
            )}
            {refusal ? (
              <Notice tone="warn" role="alert">
                {refusal}
              </Notice>
            ) : (
              <ErrorNotice error={mutation.error} />
            )}
            <div className="row end">
              <Button onClick={close}>Go back</Button>
              <Button
                type="submit"
                kind="primary"
                busy={mutation.isPending}
                disabled={refusal || (reasonLabel && !isSendable(reason))}
              >
                {confirmLabel}
              </Button>
            </div>
          </form>
        </Dialog>
      )}
    </div>
  );
}
