import { useMutation } from '@tanstack/react-query';
import { CircleCheck, RotateCw } from 'lucide-react';
import { post } from '../api/client.js';
import { PACE, refresh, useProblems } from '../api/queries.js';
import Button from '../components/Button.jsx';
import Empty from '../components/Empty.jsx';
import Loaded from '../components/Loaded.jsx';
import { ErrorNotice } from '../components/Notice.jsx';
import PageTitle from '../components/PageTitle.jsx';
import Pill from '../components/Pill.jsx';
import Table, { ReferenceLink } from '../components/Table.jsx';
import { formatMoment } from '../text/format.js';

const KINDS = {
  refund: 'Refund',
  email: 'Email',
  capture: 'Taking a payment',
  void: 'Releasing a payment',
};

function Retry({ id }) {
  const retry = useMutation({
    mutationFn: () => post(`/problems/${id}/retry`),
    onSettled: () => refresh('/problems'),
  });
  return (
    <div className="action">
      <Button icon={RotateCw} busy={retry.isPending} onClick={() => retry.mutate()}>
        Retry now
      </Button>
      <ErrorNotice error={retry.error} />
    </div>
  );
}

const COLUMNS = {
  Reference: ({ applicationId, reference }) =>
    applicationId && <ReferenceLink id={applicationId} reference={reference} />,
  What: ({ kind }) => <Pill tone="bad">{KINDS[kind] ?? kind}</Pill>,
  'Last error': ({ lastError }) => <span className="user-text">{lastError}</span>,
  Attempts: ({ attempts }) => attempts,
  'Next attempt': ({ nextAttemptAt }) => formatMoment(nextAttemptAt),
  Action: ({ id }) => <Retry id={id} />,
};

export default function ProblemsPage() {
  const problems = useProblems(PACE.live);
  const empty = (
    <Empty icon={CircleCheck} title="Nothing is failing">
      A refund or an email that keeps failing appears here, and at the top of every page.
    </Empty>
  );
  return (
    <>
      <div className="row">
        <PageTitle>Problems</PageTitle>
        <span className="muted">The server keeps trying each of these by itself.</span>
      </div>
      <Loaded query={problems} empty={empty}>
        {(rows) => <Table label="Problems" columns={COLUMNS} rows={rows} />}
      </Loaded>
    </>
  );
}
