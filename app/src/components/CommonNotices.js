// Notices that several screens show.
import {
  landingDate,
  OFFICIAL_SITE,
  passportExpiresSoon,
  staffBackAfterLanding,
} from '@arrival-card/core';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { errorText, formatDate, formatThaiTime, friendlyName } from '../i18n/format';
import Notice from './Notice';

export const officialSiteLink = {
  role: 'link',
  label: OFFICIAL_SITE.replace('https://', ''),
  onPress: () => openURL(OFFICIAL_SITE),
};

export function IndependenceNotice() {
  const { t } = useTranslation();
  return <Notice text={t('notice.independence')} actions={[officialSiteLink]} />;
}

export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const actions = onRetry ? [{ label: t('common.retry'), onPress: onRetry }] : [];
  return error ? <Notice tone="error" text={errorText(error)} actions={actions} /> : null;
}

export function OffDutyNotice({ details, context }) {
  const { t } = useTranslation();
  const backAt = staffBackAfterLanding(details, context);
  if (!backAt) return null;
  const text = t('notice.offDuty', { time: formatThaiTime(backAt) });
  return <Notice tone="warning" icon="bedtime" text={text} actions={[officialSiteLink]} />;
}

/** A card must show the day of landing. `onFix` takes that day, to make it the arrival date. */
export function LandingNotice({ details, landsOn = landingDate(details.flightLegs), onFix }) {
  const { t } = useTranslation();
  if (!landsOn || landsOn === details.arrivalDate) return null;
  const date = formatDate(landsOn);
  const actions = onFix
    ? [{ label: t('flights.useLandingDate', { date }), onPress: () => onFix(landsOn) }]
    : [];
  return (
    <Notice
      tone="warning"
      text={t('flights.landsAnotherDay', { date, arrival: formatDate(details.arrivalDate) })}
      actions={actions}
    />
  );
}

/** What is worth knowing about these travellers, though none of it blocks. */
export function TravellerWarnings({ travellers, arrivalDate }) {
  const { t } = useTranslation();
  const sharesNumber = ({ passportNo }, index) =>
    passportNo && travellers.findIndex((other) => other.passportNo === passportNo) < index;
  return travellers.flatMap((traveller, index) =>
    [
      passportExpiresSoon(traveller, arrivalDate) && 'expiresSoon',
      traveller.nationality === 'THA' && 'thaiCitizen',
      sharesNumber(traveller, index) && 'samePassport',
    ]
      .filter(Boolean)
      .map((key) => (
        <Notice
          key={`${index}${key}`}
          tone="warning"
          text={t(`notice.${key}`, { name: friendlyName(traveller) })}
        />
      )),
  );
}

/** The state of the connection and of the phone's storage. */
export function StatusBanners() {
  const { t } = useTranslation();
  const online = useSelector((state) => state.session.online);
  const saveFailed = useSelector((state) => state.session.saveFailed);
  return (
    <>
      {!online && <Notice tone="warning" icon="cloud-off" text={t('notice.offline')} />}
      {saveFailed && <Notice tone="error" text={t('notice.saveFailed')} />}
    </>
  );
}
