import { cleanCode, NO_SURNAME, SEXES } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import CheckField from '../fields/CheckField';
import ChipsField from '../fields/ChipsField';
import NameField from '../fields/NameField';
import SelectField from '../fields/SelectField';
import TextField from '../fields/TextField';
import TypedDateField from '../fields/TypedDateField';
import Text from '../Text';

/** What the passport says. `doubts` are messages for fields that a scan may have misread. */
export function PassportFields({ form, doubts = {}, input }) {
  const { t } = useTranslation();
  const bind = (name) => ({ ...form.bind(name), doubt: doubts[name], as: input });
  const { surname, passportNo = '' } = form.values;
  const singleName = surname === NO_SURNAME;
  const filedNumber = cleanCode(passportNo);
  return (
    <>
      {!singleName && <NameField {...bind('surname')} />}
      <NameField {...bind('givenNames')} />
      <CheckField
        label={t('traveller.singleName')}
        name="on"
        value={singleName}
        onSet={({ on }) => form.set({ surname: on ? NO_SURNAME : '' })}
      />
      <TextField
        {...bind('passportNo')}
        code
        autoCapitalize="characters"
        autoComplete="off"
        hint={
          filedNumber === passportNo ? undefined : t('traveller.filedAs', { name: filedNumber })
        }
      />
      <SelectField {...form.bind('nationality')} />
      <TypedDateField {...bind('birthDate')} />
      <TypedDateField {...bind('passportExpiry')} />
      <ChipsField {...form.bind('sex')} options={SEXES} names="sexes" />
    </>
  );
}

export function PersonalFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.bind('occupation')}
        autoCapitalize="characters"
        hint={t('traveller.occupationHint')}
      />
      <SelectField {...form.bind('residenceCountry')} />
      <TextField {...form.bind('residenceCity')} optional autoCapitalize="characters" />
      <SelectField {...form.bind('visitedCountries')} optional />
      <Text variant="small">{t('common.neededLater')}</Text>
    </>
  );
}
