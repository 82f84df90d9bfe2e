import { useEffect, useRef } from 'react';

/** Names the tab, and takes the focus so that the keyboard starts at the top of a new page. */
export default function PageTitle({ tab, children, ...rest }) {
  const ref = useRef(null);
  useEffect(() => ref.current.focus({ preventScroll: true }), []);
  return (
    <>
      <title>{`${tab ?? children} · Arrival Card`}</title>
      <h1 ref={ref} tabIndex={-1} {...rest}>
        {children}
      </h1>
    </>
  );
}
