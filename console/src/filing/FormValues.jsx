import { missingDetails } from '@arrival-card/core';
import CopyValue from '../components/CopyValue.jsx';
import Pill from '../components/Pill.jsx';
import { boxOf, formParts, formSections, spell } from '../text/formSpelling.js';
import { FIELD_LABELS } from '../text/labels.js';

export function FormRow({ label, isChanged, children }) {
  return (
    <div className="form-row" data-changed={isChanged}>
      <dt>{label}</dt>
      <dd>
        {children}
        {isChanged && <Pill tone="warn">Changed</Pill>}
      </dd>
    </div>
  );
}

export const FieldParts = ({ field, values }) =>
  formParts(field, values).map((part, index) => (
    <CopyValue key={index} label={FIELD_LABELS[field]} {...part} />
  ));

const DEPARTURE_ADVICE = (
  <span>
    <strong>Leave empty</strong>, unless the traveller gave its mode and number too.
  </span>
);

/** One traveller's values, in the government form's order and spelling. */
export default function FormValues({ application, filing, changedFields }) {
  const { values, travellerId } = filing;
  const missing = missingDetails(application)
    .filter((detail) => (detail.travellerId ?? travellerId) === travellerId)
    .map(({ field }) => (field === 'flight' ? 'flightNumber' : field));
  const changed = changedFields.map(boxOf);
  const isShown = (field) =>
    field === 'departureDate' || missing.includes(field) || spell(field, values[field]);

  return formSections(values).map(({ title, fields }) => (
    <div key={title}>
      <h3>{title}</h3>
      <dl>
        {fields.filter(isShown).map((field) => (
          <FormRow key={field} label={FIELD_LABELS[field]} isChanged={changed.includes(field)}>
            {field === 'departureDate' && DEPARTURE_ADVICE}
            <FieldParts field={field} values={values} />
            {missing.includes(field) && <Pill tone="bad">Missing: ask the traveller</Pill>}
          </FormRow>
        ))}
      </dl>
    </div>
  ));
}
