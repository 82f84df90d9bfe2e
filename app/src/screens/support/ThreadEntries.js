import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { TextButton } from '../../components/Button';
import RequestSummary from '../../components/changes/RequestSummary';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import { errorText, formatPhoneTime } from '../../i18n/format';
import { retry } from '../../store/sagas/outbox';
import { outbox } from '../../store/slices';
import { Bubble } from '../../styles/controls';
import { Card, Spread, Wrap } from '../../styles/layout';
import { colors, space } from '../../styles/theme';

function Failed({ item }) {
  const { t } = useTranslation();
  const store = useStore();
  const dispatch = useDispatch();
  return (
    <>
      <Text role="alert" variant="small" color={colors.errorText}>
        {errorText(item.failure)}
      </Text>
      <Wrap>
        <TextButton
          icon="refresh"
          color={colors.errorText}
          label={t('support.failed')}
          onPress={() => store.attempt(retry, item.id)}
        />
        <TextButton
          color={colors.errorText}
          label={t('common.delete')}
          onPress={() => dispatch(outbox.remove(item.id))}
        />
      </Wrap>
    </>
  );
}

/** `unsent` is the message's item in the outbox, while it has one. */
export const Message = memo(function Message({ message, unsent }) {
  const { t } = useTranslation();
  const mine = message.from !== 'operator';
  const state = unsent
    ? t('status.waiting')
    : `${t(mine ? 'support.sent' : 'support.staff')} · ${formatPhoneTime(message.at)}`;
  return (
    <Bubble $mine={mine} testID="message">
      <Text selectable direction="auto">
        {message.body}
      </Text>
      {unsent?.failure ? <Failed item={unsent} /> : <Text variant="tiny">{state}</Text>}
    </Bubble>
  );
});

/** A request and its outcome, so that nobody has to explain it twice. */
export function ThreadRequest({ application, change }) {
  return (
    <Card $gap="sm" style={{ padding: space.md, marginHorizontal: space.md }}>
      <Spread>
        <StatusPill status={change.status === 'open' ? 'pending' : change.status} />
        <Text variant="tiny">{formatPhoneTime(change.createdAt)}</Text>
      </Spread>
      <RequestSummary application={application} change={change} />
    </Card>
  );
}
