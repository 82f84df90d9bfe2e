import { isOnDuty, nextOnDuty } from '@arrival-card/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { StatusBanners } from '../../components/CommonNotices';
import EmptyState from '../../components/EmptyState';
import { FlowFrame } from '../../components/FlowScreen';
import Notice from '../../components/Notice';
import withApplication from '../../components/withApplication';
import { useNow } from '../../hooks/useNow';
import useWatching from '../../hooks/useWatching';
import { formatThaiTime } from '../../i18n/format';
import { refreshThread } from '../../store/sagas/threads';
import { selectOutbox } from '../../store/selectors';
import { unread } from '../../store/slices';
import { Card, Column, Content } from '../../styles/layout';
import Composer from './Composer';
import { Message, ThreadRequest } from './ThreadEntries';

const NO_MESSAGES = [];

function Support({ application }) {
  const { t } = useTranslation();
  const { id, rules } = application;
  const dispatch = useDispatch();
  const store = useStore();
  const now = useNow();
  const scroll = useRef(null);
  const showNewest = () => scroll.current?.scrollToEnd({ animated: false });
  useWatching(id, { thread: true });
  useFocusEffect(
    useCallback(() => {
      dispatch(unread.remove(id));
      // The stored thread shows meanwhile, and the banner says if this fails.
      store.attempt(refreshThread, id);
    }, [dispatch, store, id]),
  );
  const messages = useSelector((state) => state.threads[id] ?? NO_MESSAGES);
  const unsent = useSelector(selectOutbox).filter(
    (item) =>
      item.type === 'message' &&
      item.applicationId === id &&
      !messages.some((message) => message.id === item.id),
  );
  const entries = [
    ...messages.map((message) => ({
      at: message.at,
      view: <Message key={message.id} message={message} />,
    })),
    ...application.changes.map((change) => ({
      at: change.createdAt,
      view: <ThreadRequest key={change.id} {...{ application, change }} />,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return (
    <FlowFrame title={t('support.title')}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showNewest}
        onLayout={showNewest}
      >
        <Content>
          {messages.length + unsent.length === 0 && (
            <Card>
              <EmptyState
                drawing="chat"
                title={t('support.empty')}
                text={t('support.emptyText', { reference: application.reference })}
              />
            </Card>
          )}
          <Column role="log" aria-live="polite" aria-label={t('support.title')}>
            {entries.map(({ view }) => view)}
            {unsent.map((item) => (
              <Message key={item.id} message={item.body} unsent={item} />
            ))}
          </Column>
          {!isOnDuty({ now, rules }) && (
            <Notice
              icon="bedtime"
              text={t('support.offDuty', { time: formatThaiTime(nextOnDuty(now, rules)) })}
            />
          )}
          <StatusBanners />
        </Content>
      </ScrollView>
      <Composer applicationId={id} />
    </FlowFrame>
  );
}

export default withApplication(Support);
