import CopyValue from '../components/CopyValue.jsx';
import Difference from '../components/Difference.jsx';
import Exact from '../components/Exact.jsx';
import { FIELD_LABELS } from '../text/labels.js';
import { FieldParts, FormRow } from './FormValues.jsx';

function UpdateSearch({ card }) {
  return (
    <>
      <p>Find it on the update page with these, as they were filed:</p>
      <dl>
        <FormRow label="Card no.">
          <CopyValue label="Card no." text={card.cardNumber} />
        </FormRow>
        {['birthDate', 'nationality'].map((field) => (
          <FormRow key={field} label={FIELD_LABELS[field]}>
            <FieldParts field={field} values={card.filed} />
          </FormRow>
        ))}
      </dl>
    </>
  );
}

/** What differs from a traveller's last card, and how to put it right on the government site. */
export default function Correction({ filing, card }) {
  const isUpdate = filing.route === 'update';
  return (
    <div className="correction stack tight" role="group" aria-label="Correction">
      <h3>{isUpdate ? 'Update the existing card' : 'Make a new submission'}</h3>
      {filing.changedFields.map((field) => (
        <Difference
          key={field}
          field={field}
          before={card.filed[field]}
          after={filing.values[field]}
        />
      ))}
      {filing.changedFields.length === 0 && (
        <p>A later card was recalled. Check that this one still stands, and upload it again.</p>
      )}
      {isUpdate ? (
        <UpdateSearch card={card} />
      ) : (
        <p>
          Card <Exact>{card.cardNumber}</Exact> cannot be updated: name, passport number,
          nationality and birth date are locked. Fill in the whole form again.
        </p>
      )}
    </div>
  );
}
