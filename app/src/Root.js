import { isRightToLeft } from '@arrival-card/core';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorNotice } from './components/CommonNotices';
import { directionProps } from './hooks/useDirection';
import { LanguageContext } from './i18n/LanguageContext';
import Navigation from './navigation/Navigation';
import { session } from './store/slices';
import { Content, Page } from './styles/layout';

/** Waits for the phone's records, then lays the app out in its language's direction. */
export default function Root() {
  const { language } = useTranslation().i18n;
  const dispatch = useDispatch();
  const ready = useSelector((state) => state.session.ready);
  const startFailed = useSelector((state) => state.session.startFailed);
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  useEffect(() => {
    if (ready || startFailed) hide();
  }, [ready, startFailed]);
  useEffect(() => {
    if (Platform.OS === 'web')
      Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);
  return (
    <LanguageContext value={language}>
      <Page {...directionProps(direction)}>
        {startFailed ? (
          <Content style={{ marginVertical: 'auto' }}>
            <ErrorNotice
              error={{ code: 'storage_failed' }}
              onRetry={() => dispatch(session.set({ startFailed: false }))}
            />
          </Content>
        ) : (
          ready && <Navigation />
        )}
      </Page>
    </LanguageContext>
  );
}
