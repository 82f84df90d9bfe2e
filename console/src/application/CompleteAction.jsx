import { fullName, matchingCardOf } from '@arrival-card/core';
import { Check } from 'lucide-react';
import { useApplicationAction } from '../api/queries.js';
import ConfirmedAction from '../components/ConfirmedAction.jsx';
import Exact from '../components/Exact.jsx';

export default function CompleteAction({ application, refusal }) {
  const complete = useApplicationAction(application.id, 'complete');
  return (
    <div id="complete" className="complete">
      <ConfirmedAction
        label="Complete"
        kind="primary"
        icon={Check}
        title="Publish the cards?"
        confirmLabel="Publish"
        refusal={refusal}
        mutation={complete}
        body={{ revision: application.revision }}
      >
        <ul className="entries">
          {application.travellers.map((traveller) => {
            const card = matchingCardOf(application, traveller.id);
            return (
              <li key={traveller.id} className="row between">
                <Exact>{fullName(traveller)}</Exact>
                <span>
                  {card?.issuedAt && <span className="muted">keeps </span>}
                  <Exact>{card?.cardNumber}</Exact>
                </span>
              </li>
            );
          })}
        </ul>
        <p>
          New cards go to the app and to <Exact>{application.email}</Exact>.
        </p>
      </ConfirmedAction>
    </div>
  );
}
