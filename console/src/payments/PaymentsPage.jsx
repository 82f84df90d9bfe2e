import { Wallet } from 'lucide-react';
import { Link, useSearchParams } from 'react-router';
import { useList } from '../api/queries.js';
import Empty from '../components/Empty.jsx';
import Exact from '../components/Exact.jsx';
import Loaded from '../components/Loaded.jsx';
import Notice from '../components/Notice.jsx';
import PageTitle from '../components/PageTitle.jsx';
import Pill from '../components/Pill.jsx';
import Table, { ReferenceLink } from '../components/Table.jsx';
import { useOperator } from '../session/operator.js';
import { formatMoment, formatMoney } from '../text/format.js';

function PaymentState({ refundPending, refundedMinor, capturedMinor }) {
  if (refundPending) return <Pill tone="warn">Refund pending</Pill>;
  if (refundedMinor > 0) return <Pill tone="info">Refunded</Pill>;
  return capturedMinor > 0 ? <Pill tone="good">Paid</Pill> : <Pill>Not captured</Pill>;
}

const COLUMNS = {
  Reference: (row) => <ReferenceLink id={row.applicationId} reference={row.reference} />,
  When: (row) => formatMoment(row.createdAt),
  Captured: (row) => formatMoney(row.capturedMinor, row),
  Refunded: (row) => (row.refundedMinor > 0 ? formatMoney(row.refundedMinor, row) : '–'),
  State: (row) => (
    <span className="row tight">
      <PaymentState {...row} />
      {row.test && <Pill>Test</Pill>}
    </span>
  ),
  'Payment id': (row) => (
    <span className="muted small">
      <Exact>{row.paymentIntentId}</Exact>
    </span>
  ),
};

export default function PaymentsPage() {
  const { testGateway } = useOperator();
  const applicationId = useSearchParams()[0].get('applicationId');
  const payments = useList('/payments', { params: { applicationId }, idField: 'paymentIntentId' });
  const empty = (
    <Empty icon={Wallet} title="No payments yet">
      Each payment appears here with its refund, if it has one.
    </Empty>
  );
  return (
    <>
      <div className="row">
        <PageTitle>Payments</PageTitle>
        {applicationId && <Link to="/payments">Show every application’s</Link>}
      </div>
      {testGateway && <Notice>The test gateway is on: no real money moves.</Notice>}
      <Loaded query={payments} empty={empty}>
        {(rows) => (
          <Table label="Payments" columns={COLUMNS} rows={rows} idField="paymentIntentId" />
        )}
      </Loaded>
    </>
  );
}
