import { hasIssuedCards, settlesAt, undoRefusal, waitsForReplacement } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import RequestSummary from '../../components/changes/RequestSummary';
import { ErrorNotice } from '../../components/CommonNotices';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import useTask from '../../hooks/useTask';
import { formatCountdown, formatPhoneTime, formatThaiTime } from '../../i18n/format';
import { undoChange } from '../../store/sagas/applications';
import { Card, Spread } from '../../styles/layout';

function whatHappensNext(t, application, change, { canUndo, now, rules }) {
  const { scheduledFilingAt } = application;
  if (waitsForReplacement(application, change)) {
    return scheduledFilingAt
      ? t('tracker.next.replaceLater', { time: formatThaiTime(scheduledFilingAt) })
      : t('tracker.next.replace');
  }
  const saved = t(hasIssuedCards(application) ? 'tracker.next.cardsStay' : 'tracker.next.file');
  return canUndo
    ? `${saved} ${t('tracker.next.undoFor', { duration: formatCountdown(settlesAt(change, rules) - now) })}`
    : saved;
}

export default function RequestCard({ application, change, context }) {
  const { t } = useTranslation();
  const undo = useTask(undoChange);
  const isOpen = change.status === 'open';
  const refusal = isOpen && undoRefusal(application, change, context);
  const canUndo = isOpen && !refusal;
  return (
    <Card $gap="sm" testID="request">
      <Spread>
        <StatusPill status={isOpen ? 'pending' : change.status} />
        {canUndo && (
          <TextButton
            label={t('changes.undo')}
            disabled={undo.busy}
            onPress={() => undo.run(application.id, change.id)}
          />
        )}
        {!isOpen && <Text variant="small">{formatPhoneTime(change.closedAt)}</Text>}
      </Spread>
      <RequestSummary application={application} change={change} />
      {isOpen && (
        <Text role="status" variant="small">
          {whatHappensNext(t, application, change, { canUndo, ...context })}
        </Text>
      )}
      {refusal ? (
        <Text variant="small">{t(`errors.${refusal.code}`)}</Text>
      ) : (
        <ErrorNotice error={undo.error} />
      )}
    </Card>
  );
}
