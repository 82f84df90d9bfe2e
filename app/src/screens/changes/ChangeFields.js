import { entryFlightNumber, invalid, hasErrors } from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { ErrorNotice } from '../../components/CommonNotices';
import ChipsField from '../../components/fields/ChipsField';
import Field from '../../components/fields/Field';
import AccommodationForm from '../../components/forms/AccommodationForm';
import ContactForm from '../../components/forms/ContactForm';
import FlightsForm from '../../components/forms/FlightsForm';
import { PassportFields, PersonalFields } from '../../components/forms/TravellerForm';
import { BoardedField, DateFields, PurposeFields } from '../../components/forms/TripForm';
import ScanButton from '../../components/scan/ScanButton';
import { Card } from '../../styles/layout';
import { asksAboutFlight, READY_EDITS } from './composeRequest';

const FLIGHT_ANSWERS = ['same', 'another', 'unsure'];
const PURPOSE_FIELDS = ['purpose', 'purposeOther', 'boardedCountry'];

function ChangeDates({ form, expected, edit }) {
  const { t } = useTranslation();
  const asks = asksAboutFlight(expected, edit);
  const another = asks && edit.flightAnswer === 'another';
  const [expanded, setExpanded] = useState(
    PURPOSE_FIELDS.some((field) => field in edit) ||
      (expected.purpose === 'other' && !expected.purposeOther),
  );
  return (
    <>
      <DateFields form={form} saved={expected} />
      {asks && (
        <ChipsField
          {...form.bind('flightAnswer')}
          onReset={undefined}
          label={t('changes.sameFlight', { flight: entryFlightNumber(expected.flightLegs) })}
          options={FLIGHT_ANSWERS}
          names="changes.flightAnswers"
        />
      )}
      {another && <FlightsForm form={form} />}
      {/* Another flight may leave from another country. */}
      {expanded || another ? (
        <PurposeFields form={form} />
      ) : (
        <TextButton
          icon="expand-more"
          label={t('changes.purposeLink')}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

function ChangeFlight({ form, expected, edit }) {
  const { t } = useTranslation();
  return (
    <>
      <Field {...form.bind('flightLegs')} label={t('fields.flightLegs')} />
      <FlightsForm form={form} />
      {('arrivalDate' in edit || 'departureDate' in edit) && (
        <DateFields form={form} saved={expected} />
      )}
      <BoardedField form={form} />
    </>
  );
}

function ChangePassport({ form }) {
  return (
    <>
      <ScanButton onScanned={form.set} />
      <PassportFields form={form} />
    </>
  );
}

function ChangeTraveller({ form }) {
  return (
    <>
      <ChangePassport form={form} />
      <PersonalFields form={form} />
    </>
  );
}

const FORMS = {
  dates: ChangeDates,
  traveller: ChangeTraveller,
  passport: ChangePassport,
  flight: ChangeFlight,
  accommodation: AccommodationForm,
  contact: ContactForm,
};

/** The wizard's own form for a kind of change. Some modes have nothing to fill in. */
export default function ChangeFields({ target: { kind, mode, part }, ...state }) {
  const { errors } = state.form;
  if (READY_EDITS[mode]) return <ErrorNotice error={hasErrors(errors) && invalid(errors)} />;
  const Form = part === 'personal' ? PersonalFields : FORMS[kind];
  return (
    <>
      <Card $gap="lg">
        <Form {...state} />
      </Card>
      <ErrorNotice error={errors.travellers && invalid({ travellers: errors.travellers })} />
    </>
  );
}
