import { formatDate } from '../../i18n/format';
import CalendarSheet from '../CalendarSheet';
import OpenerField from './OpenerField';
import memoControl from '../memoControl';

function CalendarField({ value, onSet, min, max, startAt, ...field }) {
  const renderChooser = (title, close) => {
    const pick = (date) => {
      onSet({ [field.name]: date });
      close();
    };
    const onClear = field.optional ? () => pick(null) : undefined;
    return (
      <CalendarSheet
        {...{ title, value, min, max, startAt, onClear }}
        onPick={pick}
        onClose={close}
      />
    );
  };
  return (
    <OpenerField
      {...field}
      icon="event"
      text={value && formatDate(value, 'fullDate')}
      renderChooser={renderChooser}
    />
  );
}

export default memoControl(CalendarField, 'onSet');
