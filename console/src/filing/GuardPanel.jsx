import { LOCKED_FIELDS } from '@arrival-card/core';
import { TriangleAlert } from 'lucide-react';
import Button from '../components/Button.jsx';
import Difference from '../components/Difference.jsx';
import Exact from '../components/Exact.jsx';

const SENTENCES = {
  added: 'was added, and needs a card.',
  removed: 'was removed. Don’t file for them.',
  other: 'The application changed, but every value for the form is as you saw it. See Requests.',
};

function Item({ kind, name, field, before, after }) {
  if (kind !== 'value') {
    return (
      <span>
        <Exact>{name}</Exact> {SENTENCES[kind]}
      </span>
    );
  }
  return (
    <>
      <strong translate="no">{name ?? 'Everyone'}</strong>
      <Difference field={field} before={before} after={after} />
      {LOCKED_FIELDS.includes(field) && (
        <span className="muted small">Already submitted? This needs a new submission.</span>
      )}
    </>
  );
}

export default function GuardPanel({ guard, onAccepted }) {
  const left = guard.items.filter(({ ticked }) => !ticked).length;

  function accept() {
    guard.accept();
    onAccepted();
  }

  return (
    <section id="changes" className="guard stack" aria-label="Changed details" tabIndex={-1}>
      <div role="alert">
        <h2 className="row tight">
          <TriangleAlert /> The details changed after you saw them
        </h2>
        <p>
          Correct each value on the government site, then tick it off. The card file and number of
          anyone affected have been cleared.
        </p>
      </div>
      <ul className="stack tight">
        {guard.items.map(({ key, ticked = false, ...item }) => (
          <li key={key}>
            <label className="choice">
              <input
                type="checkbox"
                checked={ticked}
                onChange={(event) => guard.tick(key, event.target.checked)}
              />
              <Item {...item} />
            </label>
          </li>
        ))}
      </ul>
      <div className="row">
        <Button kind="primary" disabled={left > 0} onClick={accept}>
          Continue with the new details
        </Button>
        {left > 0 && <span>{left} left to tick off</span>}
      </div>
    </section>
  );
}
