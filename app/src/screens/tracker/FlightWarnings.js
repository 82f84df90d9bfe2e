import { entryFlightNumber, looksLikeBookingReference } from '@arrival-card/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LandingNotice } from '../../components/CommonNotices';
import Notice from '../../components/Notice';

/** Flights never block a request, so what looks wrong with one stays in view until it is mended. */
export default function FlightWarnings({ details }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = (params) => navigation.navigate('ChangeForm', { id: details.id, ...params });
  const fixNumber = { label: t('changes.titles.flight'), onPress: () => edit({ kind: 'flight' }) };
  return (
    <>
      <LandingNotice details={details} onFix={() => edit({ kind: 'dates', mode: 'landing' })} />
      {looksLikeBookingReference(entryFlightNumber(details.flightLegs) ?? '') && (
        <Notice tone="warning" text={t('flights.bookingReference')} actions={[fixNumber]} />
      )}
    </>
  );
}
