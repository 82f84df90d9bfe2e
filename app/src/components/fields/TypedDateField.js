import { cleanText, isDate, readTypedDate } from '@arrival-card/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { formatDate } from '../../i18n/format';
import TextField from './TextField';

const DIGIT = /\d/;
const MASK = [DIGIT, DIGIT, '/', DIGIT, DIGIT, '/', DIGIT, DIGIT, DIGIT, DIGIT];
const FOLLOWS_MASK = /^(\d*|\d\d\/\d{3}|\d\d\/\d\d\/?\d*)$/;

const dayFirst = (date) => date.split('-').reverse().join('/');

/** Adds the slashes while digits are typed in order. Anything else is left for core to read. */
function withSlashes(typed, previous) {
  const text = cleanText(typed);
  if (typed.length <= previous.length) return typed;
  if (typed.length > previous.length + 1)
    return readTypedDate(text) ? dayFirst(readTypedDate(text)) : typed;
  // A hyphen after four digits shows that they were a year.
  if (/^\d\d\/\d\d-$/.test(text)) return text.replace('/', '');
  const endsInDigit = /\d$/.test(text) && !typed.endsWith(' ');
  return endsInDigit && FOLLOWS_MASK.test(text)
    ? formatWithMask({ text, mask: MASK }).masked
    : typed;
}

/** Day first. The date is read back in words, so that 03/04 cannot be mistaken. */
function TypedDateField({ name, value, onSet, ...props }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const complete = isDate(value ?? '');
  const text = !complete ? (value ?? '') : readTypedDate(typed) === value ? typed : dayFirst(value);
  function type(next) {
    const masked = withSlashes(next, text);
    setTyped(masked);
    onSet({ [name]: readTypedDate(masked) ?? masked });
  }
  return (
    <TextField
      {...props}
      name={name}
      value={text}
      inputMode="numeric"
      placeholder={t('format.typedDate')}
      hint={complete ? formatDate(value, 'longDate') : undefined}
      onChangeText={type}
    />
  );
}

export default memo(TypedDateField);
