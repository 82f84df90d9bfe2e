import { describeEdit } from '../../i18n/describe';
import Difference from './Difference';

export const differenceRow = ({ label, ...values }) =>
  values.before === undefined || values.before === values.after
    ? { label, value: values.after }
    : { label, content: <Difference {...values} /> };

/** The before and after of a request, as rows for `Rows`. */
export const differenceRows = (edit) => describeEdit(edit).map(differenceRow);
