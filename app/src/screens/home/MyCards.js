import { changesEndAt, hasEvent } from '@arrival-card/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import { ErrorNotice, IndependenceNotice, StatusBanners } from '../../components/CommonNotices';
import EmptyState from '../../components/EmptyState';
import { ListScreen, ListTitle } from '../../components/ListScreen';
import Notice from '../../components/Notice';
import Segments from '../../components/Segments';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { useNow } from '../../hooks/useNow';
import { syncRequested } from '../../store/slices';
import { Column, Content } from '../../styles/layout';
import { CONTENT_WIDTH, space } from '../../styles/theme';
import ApplicationCard from './ApplicationCard';
import DraftCard from './DraftCard';

const list = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  padding: space.lg,
  gap: space.lg,
};

// A failed filing stays in view until the trip is over: its traveller still needs a card.
const isPast = (application, now) =>
  now >= changesEndAt(application.arrivalDate, application.rules) ||
  hasEvent(application, 'cancelled');

const byArrival = (a, b) => a.arrivalDate.localeCompare(b.arrivalDate);

export default function MyCards({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow();
  const [tab, setTab] = useState('upcoming');
  const drafts = Object.values(useFocusedSelector((state) => state.drafts));
  const applications = Object.values(useFocusedSelector((state) => state.applications)).sort(
    byArrival,
  );
  const unreadable = useSelector((state) => state.session.unreadable > 0);
  const syncError = useSelector(({ session }) => session.online && session.syncError);
  const items =
    tab === 'past'
      ? applications.filter((one) => isPast(one, now)).reverse()
      : [
          ...drafts.sort((a, b) => b.updatedAt - a.updatedAt),
          ...applications.filter((one) => !isPast(one, now)),
        ];
  const refresh = () => dispatch(syncRequested({ everything: true }));
  return (
    <ListScreen>
      <FlatList
        data={items}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={list}
        renderItem={({ item }) =>
          item.status ? <ApplicationCard application={item} /> : <DraftCard draft={item} />
        }
        ListHeaderComponent={
          <Column>
            <ListTitle>{t('home.title')}</ListTitle>
            <Segments
              value={tab}
              onChange={setTab}
              options={['upcoming', 'past'].map((value) => ({ value, label: t(`home.${value}`) }))}
            />
            <StatusBanners />
            {unreadable && <Notice tone="warning" text={t('notice.unreadable')} />}
            <ErrorNotice error={syncError && { code: syncError }} onRetry={refresh} />
          </Column>
        }
        ListEmptyComponent={
          <Column $gap="lg">
            <EmptyState title={t(`home.${tab}Empty`)} text={t(`home.${tab}EmptyText`)} />
            {tab === 'upcoming' && <IndependenceNotice />}
          </Column>
        }
      />
      <Content style={{ paddingVertical: space.sm }}>
        <Button
          icon="add"
          label={t('home.new')}
          onPress={() => navigation.navigate('Wizard', { id: randomUUID() })}
        />
      </Content>
    </ListScreen>
  );
}
