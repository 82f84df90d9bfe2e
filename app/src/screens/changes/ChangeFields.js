import { entryFlightNumber, invalid, hasErrors } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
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
import { asksAboutFlight } from './composeRequest';

const FLIGHT_ANSWERS = ['same', 'another', 'unsure'];

function ChangeDates({ form, expected, edit }) {
  const { t } = useTranslation();
  const asks = asksAboutFlight(expected, edit);
  return (
    <>
      <DateFields form={form} savedArrivalDate={expected.arrivalDate} />
      {asks && (
        <ChipsField
          {...form.bind('flightAnswer')}
          onReset={undefined}
          label={t('changes.sameFlight', { flight: entryFlightNumber(expected.flightLegs) })}
          options={FLIGHT_ANSWERS}
          names="changes.flightAnswers"
        />
      )}
      {asks && edit.flightAnswer === 'another' && <FlightsForm form={form} />}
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
        <DateFields form={form} savedArrivalDate={expected.arrivalDate} />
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

/** The wizard's own form for a kind of change. A delay or a removal has nothing to fill in. */
export default function ChangeFields({ target: { kind, mode, part }, ...state }) {
  const { errors } = state.form;
  if (mode === 'delay' || mode === 'remove')
    return <ErrorNotice error={hasErrors(errors) && invalid(errors)} />;
  const Form = { personal: PersonalFields, purpose: PurposeFields }[part] ?? FORMS[kind];
  return (
    <>
      <Card $gap="lg">
        <Form {...state} />
      </Card>
      <ErrorNotice error={errors.travellers && invalid({ travellers: errors.travellers })} />
    </>
  );
}
