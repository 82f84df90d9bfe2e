import { canChange, isActive, isBeingReplaced } from '@arrival-card/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TextButton } from '../../components/Button';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n/format';
import { ruleContext, selectUnreadCount, selectUnsentChanges } from '../../store/selectors';
import { colors } from '../../styles/theme';
import TripCard from './TripCard';

function shownStatus(application, unsent) {
  if (unsent.length > 0)
    return unsent.some(({ failure }) => failure?.refused) ? 'refused' : 'waiting';
  if (isBeingReplaced(application)) return 'replacing';
  return application.correctionPending ? 'pending' : application.status;
}

function ApplicationCard({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id, cards, scheduledFilingAt } = application;
  const unsent = useSelector((state) => selectUnsentChanges(state, id));
  const unread = useSelector((state) => selectUnreadCount(state, id));
  const stored = useSelector((state) =>
    cards.every((card) => state.session.storedCards.includes(card.id)),
  );
  const open = (screen) => () => navigation.navigate(screen, { id });
  const hasCards = cards.length > 0;
  const rows = [
    scheduledFilingAt && {
      label: t('tracker.startsIn'),
      value: formatCountdown(Date.parse(scheduledFilingAt) - now),
    },
    hasCards && stored && { label: t('home.onThisPhone'), value: t('home.worksOffline') },
    isActive(application) &&
      !hasCards &&
      application.missing.length > 0 && {
        label: t('tracker.stillNeeded'),
        value: t(`fields.${application.missing[0]}`) + (application.missing.length > 1 ? '…' : ''),
        color: colors.accentDeep,
      },
  ];
  return (
    <TripCard
      details={application}
      icon={hasCards ? 'qr-code-2' : 'flight-land'}
      status={shownStatus(application, unsent)}
      rows={rows}
      onPress={open('Tracker')}
    >
      {hasCards && (
        <TextButton icon="qr-code-2" label={t('cards.view')} onPress={open('CardViewer')} />
      )}
      {canChange(application, ruleContext(application, now)) && (
        <TextButton icon="edit" label={t('home.change')} onPress={open('Changes')} />
      )}
      <TextButton
        icon={unread ? 'mark-chat-unread' : 'chat-bubble-outline'}
        label={unread ? t('support.unread', { number: unread }) : t('support.title')}
        onPress={open('Support')}
      />
    </TripCard>
  );
}

export default memo(ApplicationCard);
