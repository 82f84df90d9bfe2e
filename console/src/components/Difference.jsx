import { markDifference } from '@arrival-card/core';
import { ArrowRight } from 'lucide-react';
import { spell } from '../text/formSpelling.js';
import { FIELD_LABELS } from '../text/labels.js';
import Exact from './Exact.jsx';

function Runs({ runs, as: Mark }) {
  if (runs.length === 0) return <span className="muted">empty</span>;
  return (
    <Exact>
      {runs.map(({ text, changed }) => (changed ? <Mark key={text}>{text}</Mark> : text))}
    </Exact>
  );
}

/** One field before and after, with the characters that differ marked. */
export default function Difference({ field, before, after }) {
  const runs = markDifference(spell(field, before), spell(field, after));
  return (
    <span className="difference">
      <span className="muted">{FIELD_LABELS[field]}</span>
      <span>
        <Runs runs={runs.before} as="del" /> <ArrowRight aria-label="is now" role="img" />{' '}
        <Runs runs={runs.after} as="ins" />
      </span>
    </span>
  );
}
