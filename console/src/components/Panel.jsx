import { useId } from 'react';

export default function Panel({ title, aside, children, ...rest }) {
  const titleId = useId();
  return (
    <section className="panel stack" aria-labelledby={titleId} {...rest}>
      <div className="row between">
        <h2 id={titleId}>{title}</h2>
        {aside}
      </div>
      {children}
    </section>
  );
}
