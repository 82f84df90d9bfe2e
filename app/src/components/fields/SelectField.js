import { useTranslation } from 'react-i18next';
import { describeValue } from '../../i18n/describe';
import ListPicker from '../ListPicker';
import memoControl from '../memoControl';
import { CHOICES } from './choices';
import OpenerField from './OpenerField';

const toggled = (list, item) =>
  list.includes(item) ? list.filter((one) => one !== item) : [...list, item];

function SelectField({ value, error, onSet, ...field }) {
  const { t } = useTranslation();
  const choices = CHOICES[field.name];
  const chosen = [value ?? []].flat();
  const renderChooser = (title, close) => (
    <ListPicker
      {...choices}
      title={title}
      chosen={chosen}
      onClose={close}
      onPick={(picked) => {
        onSet({ [field.name]: choices.several ? toggled(chosen, picked) : picked });
        if (!choices.several) close();
      }}
    />
  );
  const text = chosen.length > 0 ? describeValue(field.name, value) : '';
  return (
    <OpenerField
      {...field}
      text={text}
      error={error && (text ? error : t('fieldErrors.choose'))}
      renderChooser={renderChooser}
    />
  );
}

export default memoControl(SelectField, 'onSet');
