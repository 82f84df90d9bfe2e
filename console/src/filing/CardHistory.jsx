import { fullName, isActive } from '@arrival-card/core';
import { Undo2 } from 'lucide-react';
import { useApplicationAction } from '../api/queries.js';
import ConfirmedAction from '../components/ConfirmedAction.jsx';
import Exact from '../components/Exact.jsx';
import Pill from '../components/Pill.jsx';
import { formatMoment } from '../text/format.js';

function CardState({ card }) {
  if (card.recalled) return <Pill tone="bad">Recalled</Pill>;
  if (card.outdated) return <Pill tone="warn">Outdated</Pill>;
  return card.issuedAt ? <Pill tone="good">Published</Pill> : <Pill tone="info">Uploaded</Pill>;
}

function Recall({ application, card }) {
  const recall = useApplicationAction(application.id, `cards/${card.id}/recall`);
  return (
    <ConfirmedAction
      label="Recall"
      icon={Undo2}
      title="Recall this card?"
      confirmLabel="Recall the card"
      mutation={recall}
    >
      <p>
        Use this when card <Exact>{card.cardNumber}</Exact> of <Exact>{fullName(card.filed)}</Exact>{' '}
        is the wrong file or was filed wrongly.{' '}
        {card.issuedAt
          ? 'The traveller is told that it is being replaced, and the application returns to the queue.'
          : 'The traveller has not seen it. You can then upload the right one.'}
      </p>
    </ConfirmedAction>
  );
}

/** Newest first. */
export default function CardHistory({ application, cards }) {
  if (cards.length === 0) return null;
  return (
    <ul className="entries" aria-label="Card history">
      {cards.toReversed().map((card) => (
        <li key={card.id} className="row between">
          <div>
            <div className="row tight">
              <a href={card.documentUrl} target="_blank" rel="noreferrer">
                <Exact>{card.cardNumber}</Exact>
              </a>
              <CardState card={card} />
            </div>
            <div className="muted small">
              {card.issuedAt
                ? `Published ${formatMoment(card.issuedAt)}`
                : `Uploaded ${formatMoment(card.uploadedAt)}, not sent to the traveller`}
            </div>
          </div>
          {!card.recalled && isActive(application) && (
            <Recall application={application} card={card} />
          )}
        </li>
      ))}
    </ul>
  );
}
