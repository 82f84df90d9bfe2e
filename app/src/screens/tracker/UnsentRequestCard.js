import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { TextButton } from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import RequestSummary from '../../components/changes/RequestSummary';
import { ErrorNotice } from '../../components/CommonNotices';
import Confirm from '../../components/Confirm';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import { deleteRequest } from '../../store/sagas/outbox';
import { Card, Wrap } from '../../styles/layout';

function formFor({ id, applicationId, body: { kind, travellerId, payload } }) {
  const mode = ['add', 'remove'].find((name) => payload[name]);
  return { id: applicationId, kind, travellerId, mode, mends: id };
}

/** A request in the outbox: waiting for a connection, or refused and kept for mending. */
export default function UnsentRequestCard({ application, item }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const [deleting, setDeleting] = useState(false);
  const onItsWay = useSelector(({ session }) => session.online && session.sending === item.id);
  const refused = item.failure?.refused;
  return (
    <Card $gap="sm" testID="unsent-request">
      <Wrap>
        <StatusPill status={refused ? 'refused' : 'waiting'} />
      </Wrap>
      <RequestSummary application={application} change={item} />
      {refused ? (
        <ErrorNotice error={item.failure} />
      ) : (
        <Text variant="small">{t('tracker.notSentYet')}</Text>
      )}
      <ButtonRow links>
        <TextButton
          icon="delete-outline"
          label={t('common.delete')}
          disabled={onItsWay}
          onPress={() => setDeleting(true)}
        />
        {refused && (
          <TextButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ChangeForm', formFor(item))}
          />
        )}
      </ButtonRow>
      {deleting && (
        <Confirm
          title={t('tracker.deleteRequest')}
          text={t('common.cannotUndo')}
          label={t('common.delete')}
          onClose={() => setDeleting(false)}
          onConfirm={() => store.attempt(deleteRequest, item)}
        />
      )}
    </Card>
  );
}
