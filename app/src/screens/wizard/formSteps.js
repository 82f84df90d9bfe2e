// The steps that are one form each.
import {
  landingDate,
  readAccommodation,
  readFlightLegs,
  readTrip,
  withoutTimes,
} from '@arrival-card/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import CheckField from '../../components/fields/CheckField';
import AccommodationForm from '../../components/forms/AccommodationForm';
import ContactForm from '../../components/forms/ContactForm';
import FlightsForm from '../../components/forms/FlightsForm';
import { BoardedField, DateFields, PurposeFields } from '../../components/forms/TripForm';
import { Heading } from '../../components/Text';
import useForm from '../../hooks/useForm';
import { contactErrors } from '../../store/draft';
import { colors } from '../../styles/theme';
import StepBody from './StepBody';

function useStep({ draft, update, next, back }, { errors, values = draft, onChange = update }) {
  const form = useForm({ values, errors, onChange });
  return { form, body: { draft, back, onContinue: () => form.validate() && next() } };
}

export function TripStep(step) {
  const { t } = useTranslation();
  const { form, body } = useStep(step, {
    errors: readTrip(step.draft, step).errors,
    onChange(values) {
      const { flightLegs } = step.draft;
      // A landing time belongs to the date that it was given for.
      const stale = values.arrivalDate && values.arrivalDate !== landingDate(flightLegs);
      step.update(stale ? { ...values, flightLegs: withoutTimes(flightLegs) } : values);
    },
  });
  return (
    <StepBody {...body}>
      <Heading>{t('trip.title')}</Heading>
      <DateFields form={form} />
      <PurposeFields form={form} />
    </StepBody>
  );
}

export function AccommodationStep(step) {
  const { accommodation } = step.draft;
  const { form, body } = useStep(step, {
    values: accommodation,
    errors: readAccommodation(accommodation).errors,
    onChange: (values) => step.update({ accommodation: { ...accommodation, ...values } }),
  });
  return (
    <StepBody {...body}>
      <AccommodationForm form={form} />
    </StepBody>
  );
}

export function FlightsStep(step) {
  const { t } = useTranslation();
  const { value: legs, errors } = readFlightLegs(step.draft.flightLegs);
  const { form, body } = useStep(step, { errors });
  return (
    <>
      <StepBody {...body}>
        <Heading>{t('flights.title')}</Heading>
        <FlightsForm form={form} />
        {step.draft.flightLegs.length > 1 && <BoardedField form={form} />}
      </StepBody>
      {legs.length === 0 && (
        <TextButton
          underline
          color={colors.white}
          label={t('flights.skip')}
          onPress={() => step.next()}
        />
      )}
    </>
  );
}

export function ContactStep(step) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, body } = useStep(step, { errors: contactErrors(step.draft) });
  return (
    <StepBody {...body}>
      <Heading>{t('contact.title')}</Heading>
      <ContactForm form={form} />
      <CheckField {...form.bind('consent')} label={t('contact.consent')} />
      <TextButton
        role="link"
        underline
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </StepBody>
  );
}
