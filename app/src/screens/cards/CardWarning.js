import { isActive } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LandingNotice } from '../../components/CommonNotices';
import Notice from '../../components/Notice';
import { selectUnsentChanges } from '../../store/selectors';

/** Goes wherever a card is shown, so that a wrong one never looks right. */
export default function CardWarning({ application, card }) {
  const { t } = useTranslation();
  const unsent = useSelector((state) => selectUnsentChanges(state, application.id));
  const outdated = card.outdated && (isActive(application) ? 'replacing' : 'outdated');
  const state = unsent.some(({ affects }) => affects.includes(card.travellerId))
    ? 'unsent'
    : outdated;
  return state ? (
    <Notice tone="warning" title={t(`cards.${state}`)} text={t(`cards.${state}Text`)} />
  ) : (
    <LandingNotice details={application} />
  );
}
