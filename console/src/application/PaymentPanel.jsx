import { Link } from 'react-router';
import { useApplicationAction } from '../api/queries.js';
import ConfirmedAction from '../components/ConfirmedAction.jsx';
import Panel from '../components/Panel.jsx';
import { formatMoney } from '../text/format.js';

const REASON = 'Reason, which the traveller reads';

export default function PaymentPanel({ application, refusals }) {
  const { id, priceMinor } = application;
  const fail = useApplicationAction(id, 'fail');
  const refund = useApplicationAction(id, 'refund');
  const price = formatMoney(priceMinor, application);
  const consequence = `The traveller gets ${price} back in full, and open requests close. Cards already published stay viewable. This cannot be undone.`;

  return (
    <Panel title="Payment" aside={<Link to={`/payments?applicationId=${id}`}>{price}</Link>}>
      <div className="row">
        {' '}
        <ConfirmedAction
          label="Mark as failed"
          kind="danger"
          title="Mark this filing as failed?"
          confirmLabel="Fail and refund"
          reasonLabel={REASON}
          refusal={refusals.fail}
          mutation={fail}
        >
          <p>Use this when the card cannot be filed. {consequence}</p>
        </ConfirmedAction>
        <ConfirmedAction
          label="Refund"
          kind="danger"
          title="Refund and close this application?"
          confirmLabel="Refund in full"
          reasonLabel={REASON}
          refusal={refusals.refund}
          mutation={refund}
        >
          <p>Nothing more will be filed. {consequence}</p>
        </ConfirmedAction>
      </div>
    </Panel>
  );
}
