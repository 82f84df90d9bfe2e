import { useId, useLayoutEffect, useRef } from 'react';

/** Open while it is mounted. With no `onClose` it cannot be dismissed. */
export default function Dialog({ title, wide, onClose, children }) {
  const ref = useRef(null);
  const titleId = useId();
  const isDismissable = Boolean(onClose);

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog.closedBy = isDismissable ? 'closerequest' : 'none';
    dialog.showModal();
    // Closing before it leaves the page hands focus back to whatever opened it.
    return () => dialog.close();
  }, [isDismissable]);

  return (
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      data-wide={wide}
      onCancel={(event) => (onClose ? onClose() : event.preventDefault())}
    >
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}
