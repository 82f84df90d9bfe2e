import { Hand } from 'lucide-react';
import { useApplicationAction } from '../api/queries.js';
import Button from '../components/Button.jsx';
import ConfirmedAction from '../components/ConfirmedAction.jsx';
import Pill from '../components/Pill.jsx';
import { useOperator } from '../session/operator.js';
import { formatMoment } from '../text/format.js';
import { useKeepHold } from './useKeepHold.js';

export default function HoldControl({ application, refusal }) {
  const { id, hold } = application;
  const isMine = useOperator().id === hold?.operatorId;
  const claim = useApplicationAction(id, 'claim');
  const release = useApplicationAction(id, 'release');
  useKeepHold(application, isMine);

  if (hold && !isMine) {
    return (
      <>
        <Pill tone="warn">Taken by {hold.operatorEmail}</Pill>
        <ConfirmedAction
          label="Take over"
          title="Take this application over?"
          confirmLabel="Take it over"
          refusal={refusal}
          mutation={claim}
          body={{ takeOver: true }}
        >
          <p>
            {hold.operatorEmail} last worked on it at {formatMoment(hold.activeAt)}, and may have
            filed some of it already. They will no longer be able to upload or complete.
          </p>
        </ConfirmedAction>
      </>
    );
  }

  const mutation = isMine ? release : claim;
  return (
    <>
      {isMine && <Pill tone="good">Taken by you</Pill>}
      <Button
        kind={isMine ? undefined : 'primary'}
        icon={isMine ? undefined : Hand}
        busy={claim.isPending || release.isPending}
        disabled={!isMine && refusal}
        // The second click of a double click would undo the first.
        onClick={({ detail: clicks }) => clicks < 2 && mutation.mutate({})}
      >
        {isMine ? 'Release' : 'Take'}
      </Button>
      {mutation.error && (
        <span className="error small" role="alert">
          {mutation.error.message}
        </span>
      )}
    </>
  );
}
