import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';

const ICONS = { info: Info, good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

export default function Notice({ tone = 'info', action, children, ...rest }) {
  const Icon = ICONS[tone];
  return (
    <div className="notice" data-tone={tone} {...rest}>
      <Icon />
      <div className="grow">{children}</div>
      {action}
    </div>
  );
}

export function ErrorNotice({ error, action }) {
  if (!error) return null;
  const causes = Object.values(error.fields ?? {}).map(({ message }) => message);
  return (
    <Notice tone="bad" role="alert" action={action}>
      {causes.join(' ').trim() || error.message}
    </Notice>
  );
}
