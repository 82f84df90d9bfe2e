import { STATUSES } from '../text/labels.js';

export default function Pill({ tone = 'plain', icon: Icon, children }) {
  return (
    <span className="pill" data-tone={tone}>
      {Icon && <Icon />}
      {children}
    </span>
  );
}

export const StatusPill = ({ status, labels = STATUSES }) => (
  <Pill tone={labels[status].tone}>{labels[status].label}</Pill>
);
