import {
  addDays,
  cleanFlightNumber,
  cleanText,
  isFlightNumber,
  looksLikeBookingReference,
} from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldErrorText, formatThaiTime } from '../../i18n/format';
import { Cell, Wrap } from '../../styles/layout';
import Button from '../Button';
import CalendarField from '../fields/CalendarField';
import TextField from '../fields/TextField';
import Notice from '../Notice';
import FlightSearch from './FlightSearch';

const CODE_INPUT = { code: true, autoCapitalize: 'characters', autoComplete: 'off' };

// A landing is stored as one Thai moment. While it is half typed, the same text holds both halves.
function splitLanding(scheduledArrival) {
  const [date, time = ''] = (scheduledArrival ?? '').split(/T(.*)/);
  return { date, time: time.replace(/:\d\d\+07:00$/, '') };
}

function joinLanding(date, typedTime) {
  const time = cleanText(typedTime)
    .replace('.', ':')
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2');
  if (!date && !time) return null;
  return /^\d\d?:\d\d$/.test(time)
    ? `${date ?? ''}T${time.padStart(5, '0')}:00+07:00`
    : `${date ?? ''}T${time}`;
}

export default function FlightLegFields({ leg, errors, attempts, arrivalDate, onChange }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('idle');
  const landing = splitLanding(leg.scheduledArrival);
  const [typedTime, setTypedTime] = useState('');
  const time =
    joinLanding(landing.date, typedTime) === leg.scheduledArrival ? typedTime : landing.time;
  const typed = leg.flightNumber ?? '';
  const filed = cleanFlightNumber(typed);
  // What the timetable said of one flight says nothing of another.
  const edit = (values) => onChange({ ...leg, ...values, verified: 'unverified' });
  const editNumber = (values) =>
    cleanFlightNumber(values.flightNumber) === filed
      ? onChange({ ...leg, ...values })
      : edit({
          ...values,
          carrierCode: null,
          ...(leg.verified === 'verified' && { scheduledArrival: null }),
        });
  const bind = (name) => ({
    name,
    attempts,
    value: leg[name],
    error: fieldErrorText(errors(name)),
    onSet: edit,
  });
  const hint =
    isFlightNumber(filed) && filed !== typed
      ? t('traveller.filedAs', { name: filed })
      : t('flights.numberHint');
  return (
    <>
      <Button
        kind="plain"
        icon="search"
        label={t('flights.search')}
        onPress={() => setSearch('open')}
      />
      {search === 'open' && (
        <FlightSearch
          date={arrivalDate}
          onClose={() => setSearch('idle')}
          onFail={() => setSearch('failed')}
          onPick={(flight) => {
            onChange(flight);
            setSearch('picked');
          }}
        />
      )}
      {search === 'failed' && <Notice tone="warning" text={t('flights.lookupFailed')} />}
      {search === 'picked' && !leg.scheduledArrival && <Notice text={t('flights.checkTime')} />}
      <TextField {...bind('flightNumber')} {...CODE_INPUT} hint={hint} onSet={editNumber} />
      {looksLikeBookingReference(typed) && (
        <Notice tone="warning" text={t('flights.bookingReference')} />
      )}
      <Wrap style={{ alignItems: 'flex-start' }}>
        <Cell $min={110}>
          <TextField {...bind('origin')} {...CODE_INPUT} hint={t('flights.airportHint')} />
        </Cell>
        <Cell $min={110}>
          <TextField {...bind('destination')} {...CODE_INPUT} />
        </Cell>
      </Wrap>
      <CalendarField
        optional
        name="landingDate"
        value={landing.date}
        startAt={arrivalDate}
        min={addDays(arrivalDate, -31)}
        max={addDays(arrivalDate, 366)}
        onSet={({ landingDate }) =>
          edit({ scheduledArrival: landingDate && joinLanding(landingDate, landing.time) })
        }
      />
      <TextField
        {...bind('scheduledArrival')}
        optional
        value={time}
        inputMode="numeric"
        hint={
          leg.scheduledArrival && !errors('scheduledArrival')
            ? formatThaiTime(leg.scheduledArrival)
            : t('flights.timeHint')
        }
        onSet={({ scheduledArrival: text }) => {
          setTypedTime(text);
          edit({ scheduledArrival: joinLanding(landing.date, text) });
        }}
      />
    </>
  );
}
