import { field, MAX_MESSAGE_LENGTH } from '@arrival-card/core';
import { count } from '../text/format.js';
import Field from './Field.jsx';

export const isSendable = (text) => field.message.safeParse(text).success;

/** Text for a traveller to read. A paste that is too long is kept whole, to be shortened. */
export default function MessageField({ value, onChange, ...rest }) {
  const { length } = value.trim();
  const excess = length - MAX_MESSAGE_LENGTH;
  return (
    <Field
      as="textarea"
      dir="auto"
      rows={3}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      hint={`${count(length)} / ${count(MAX_MESSAGE_LENGTH)}`}
      error={excess > 0 && `Too long by ${count(excess, 'character')}.`}
      {...rest}
    />
  );
}
