import { fullName, INCIDENTAL_FIELDS } from '@arrival-card/core';
import Difference from '../components/Difference.jsx';
import Exact from '../components/Exact.jsx';
import { REQUEST_KINDS } from '../text/labels.js';

export function RequestTitle({ application, change }) {
  const traveller = application.travellers.find(({ id }) => id === change.travellerId);
  return (
    <strong>
      {REQUEST_KINDS[change.kind]}
      {traveller && <span translate="no">: {fullName(traveller)}</span>}
    </strong>
  );
}

export function RequestDifferences({ change: { before, after } }) {
  if (after.add || after.remove) {
    return (
      <p>
        {after.add ? 'Added' : 'Removed'} <Exact>{fullName(after.add ?? before.add)}</Exact>
      </p>
    );
  }
  return Object.keys(after)
    .filter((field) => !INCIDENTAL_FIELDS.includes(field))
    .map((field) => (
      <Difference key={field} field={field} before={before[field]} after={after[field]} />
    ));
}
