import {
  endsOutsideThailand,
  entryLeg,
  hasErrors,
  MAX_FLIGHT_LEGS,
  readFlightLegs,
} from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { describeEntryFlight } from '../../i18n/describe';
import { Column, Divider, Spread } from '../../styles/layout';
import { TextButton } from '../Button';

import { LandingNotice } from '../CommonNotices';
import Notice from '../Notice';
import Text from '../Text';
import FlightLegFields from './FlightLegFields';

export default function FlightsForm({ form }) {
  const { t } = useTranslation();
  const { flightLegs, arrivalDate } = form.values;
  const legs = flightLegs.length > 0 ? flightLegs : [{}];
  const setLegs = (next) => form.set({ flightLegs: next });
  const read = readFlightLegs(legs);
  // Known as soon as the day is chosen, before any time is typed.
  const landsOn = entryLeg(read.value)?.scheduledArrival?.split('T')[0] ?? null;
  return (
    <>
      {legs.map((leg, index) => (
        <Column key={index}>
          {legs.length > 1 && (
            <Spread>
              <Text variant="strong">{t('flights.leg', { number: index + 1 })}</Text>
              <TextButton
                label={t('common.remove')}
                name={t('common.removeItem', { item: t('flights.leg', { number: index + 1 }) })}
                onPress={() => setLegs(legs.filter((one) => one !== leg))}
              />
            </Spread>
          )}
          <FlightLegFields
            leg={leg}
            arrivalDate={arrivalDate}
            attempts={form.attempts}
            errors={(name) => form.errors[`flightLegs.${index}.${name}`]}
            onChange={(next) => setLegs(legs.map((one) => (one === leg ? next : one)))}
          />
          {index < legs.length - 1 && <Divider />}
        </Column>
      ))}
      {read.value.length > 1 && (
        <Notice icon="flight-land" text={describeEntryFlight(read.value)} />
      )}
      <LandingNotice
        details={form.values}
        landsOn={landsOn}
        onFix={(date) => form.set({ arrivalDate: date })}
      />
      {!hasErrors(read.errors) && endsOutsideThailand(read.value) && (
        <Notice tone="warning" text={t('flights.notThai')} />
      )}
      {legs.length < MAX_FLIGHT_LEGS && (
        <TextButton icon="add" label={t('flights.addLeg')} onPress={() => setLegs([...legs, {}])} />
      )}
    </>
  );
}
