import { addDays, addMonths, daysBetween, lastArrivalDate } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { formatDate } from '../../i18n/format';
import CalendarField from '../fields/CalendarField';
import SelectField from '../fields/SelectField';
import TextField from '../fields/TextField';
import Notice from '../Notice';

/** Where a new arrival has passed the departure, offers to move that by as many days. */
function DepartureOffer({ form, saved }) {
  const { t } = useTranslation();
  const { arrivalDate, departureDate } = form.values;
  if (!saved?.departureDate || !departureDate || departureDate >= arrivalDate) return null;
  const moved = addDays(saved.departureDate, daysBetween(saved.arrivalDate, arrivalDate));
  const move = {
    label: t('trip.moveDeparture', { date: formatDate(moved) }),
    onPress: () => form.set({ departureDate: moved }),
  };
  return <Notice tone="warning" text={t('trip.passesDeparture')} actions={[move]} />;
}

export function DateFields({ form, saved }) {
  const today = useToday();
  const earliestDeparture = form.values.arrivalDate ?? today;
  return (
    <>
      <CalendarField {...form.bind('arrivalDate')} min={today} max={lastArrivalDate(today)} />
      <CalendarField
        {...form.bind('departureDate')}
        optional
        min={earliestDeparture}
        max={addMonths(earliestDeparture, 120)}
      />
      <DepartureOffer form={form} saved={saved} />
    </>
  );
}

export function BoardedField({ form }) {
  const { t } = useTranslation();
  return <SelectField {...form.bind('boardedCountry')} hint={t('trip.boardedHint')} />;
}

export function PurposeFields({ form }) {
  return (
    <>
      <SelectField {...form.bind('purpose')} />
      {(form.values.purpose === 'other' || form.errors.purposeOther) && (
        <TextField {...form.bind('purposeOther')} />
      )}
      <BoardedField form={form} />
    </>
  );
}
