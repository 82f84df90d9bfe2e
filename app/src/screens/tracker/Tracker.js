import {
  addDays,
  arrivesWithinADay,
  canCancel,
  canChange,
  isActive,
  needsFiling,
  thaiDate,
} from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button, { TextButton } from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { OffDutyNotice, officialSiteLink } from '../../components/CommonNotices';
import DetailGroups from '../../components/DetailGroups';
import FlowScreen from '../../components/FlowScreen';
import Notice from '../../components/Notice';
import withApplication from '../../components/withApplication';
import { useNow } from '../../hooks/useNow';
import useWatching from '../../hooks/useWatching';
import {
  ruleContext,
  selectExpected,
  selectUnreadCount,
  selectUnsentChanges,
} from '../../store/selectors';
import { colors } from '../../styles/theme';
import CancelDialog from './CancelDialog';
import FlightWarnings from './FlightWarnings';
import Outcome from './Outcome';
import Progress from './Progress';
import RequestCard from './RequestCard';
import StillNeeded from './StillNeeded';
import UnsentRequestCard from './UnsentRequestCard';

/** From the day before arrival until the day after, when a delay past midnight is noticed. */
const mayBeDelayed = ({ arrivalDate }, now) =>
  arrivesWithinADay(arrivalDate, now) && addDays(arrivalDate, 1) >= thaiDate(now);

function Tracker({ application, navigation }) {
  const { t } = useTranslation();
  const { id, reference, cards } = application;
  useWatching(id);
  const now = useNow();
  const context = ruleContext(application, now);
  const expected = useSelector((state) => selectExpected(state, id));
  const unsent = useSelector((state) => selectUnsentChanges(state, id));
  const unread = useSelector((state) => selectUnreadCount(state, id));
  const [cancelling, setCancelling] = useState(false);
  const [showsDetails, setShowsDetails] = useState(false);
  const open = (screen, params) => () => navigation.navigate(screen, { id, ...params });
  const changeable = canChange(expected, context);
  const requests = [...application.changes].reverse();
  // A rejection stays on top until the traveller has made another request since.
  const isNews = ({ status, closedAt }) =>
    status === 'open' || (status === 'rejected' && closedAt >= requests[0].createdAt);
  const requestCard = (change) => (
    <RequestCard key={change.id} {...{ application, change, context }} />
  );
  const hasWrongCard =
    cards.some((card) => card.outdated) ||
    (cards.length > 0 && unsent.some(({ affects }) => affects.length > 0));
  return (
    <FlowScreen title={t('tracker.title', { reference })}>
      <Outcome application={application} />
      {unsent.map((item) => (
        <UnsentRequestCard key={item.id} application={expected} item={item} />
      ))}
      {changeable && <FlightWarnings details={expected} />}
      {requests.filter(isNews).map(requestCard)}
      {needsFiling(application) && <OffDutyNotice details={application} context={context} />}
      {changeable && hasWrongCard && arrivesWithinADay(expected.arrivalDate, now) && (
        <Notice tone="warning" text={t('tracker.updateYourself')} actions={[officialSiteLink]} />
      )}
      {cards.length > 0 && (
        <Button icon="qr-code-2" label={t('cards.view')} onPress={open('CardViewer')} />
      )}
      {changeable && mayBeDelayed(expected, now) && (
        <Button
          kind="glass"
          icon="update"
          label={t('tracker.delay')}
          onPress={open('ChangeForm', { kind: 'dates', mode: 'delay' })}
        />
      )}
      {changeable && needsFiling(expected) && <StillNeeded details={expected} />}
      <Progress application={application} now={now} />
      <ButtonRow>
        <Button
          kind="glass"
          icon={unread ? 'mark-chat-unread' : undefined}
          label={unread ? t('support.unread', { number: unread }) : t('support.title')}
          onPress={open('Support')}
        />
        {changeable && <Button label={t('changes.title')} onPress={open('Changes')} />}
      </ButtonRow>
      {canCancel(application, context) && (
        <TextButton
          underline
          color={colors.white}
          label={t('cancel.link')}
          onPress={() => setCancelling(true)}
        />
      )}
      {cancelling && isActive(application) && (
        <CancelDialog application={application} onClose={() => setCancelling(false)} />
      )}
      {application.testPayment && <Notice icon="science" text={t('notice.testPayment')} />}
      {requests.filter((change) => !isNews(change)).map(requestCard)}
      <TextButton
        aria-expanded={showsDetails}
        color={colors.white}
        icon={showsDetails ? 'expand-less' : 'expand-more'}
        label={t('tracker.details')}
        onPress={() => setShowsDetails(!showsDetails)}
      />
      {showsDetails && <DetailGroups details={application} />}
    </FlowScreen>
  );
}

export default withApplication(Tracker);
