import { LANGUAGES } from '@arrival-card/core';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ErrorNotice, IndependenceNotice, StatusBanners } from '../../components/CommonNotices';
import Icon from '../../components/Icon';
import ListPicker from '../../components/ListPicker';
import ListRow from '../../components/ListRow';
import { ListScreen, ListTitle } from '../../components/ListScreen';
import Notice from '../../components/Notice';
import Scroller from '../../components/Scroller';
import Text from '../../components/Text';
import useTask from '../../hooks/useTask';
import { chooseLanguage, switchAlerts } from '../../store/sagas/settings';
import { loadFonts } from '../../styles/fonts';
import { Card } from '../../styles/layout';
import { colors } from '../../styles/theme';
import DeleteDataDialog from './DeleteDataDialog';

const languageOptions = () =>
  Object.entries(LANGUAGES).map(([value, title]) => ({
    value,
    title,
    language: value,
    terms: [value],
  }));

function AlertSwitch({ name, icon }) {
  const { t } = useTranslation();
  const enabled = useSelector((state) => state.settings[name]);
  const { run } = useTask(switchAlerts);
  const [blocked, setBlocked] = useState(false);
  return (
    <>
      <ListRow
        role="switch"
        aria-checked={enabled}
        icon={icon}
        title={t(`settings.${name}`)}
        subtitle={t(`settings.${name}Text`)}
        end={
          <Icon
            name={enabled ? 'toggle-on' : 'toggle-off'}
            size={48}
            color={enabled ? colors.accent : colors.ahead}
          />
        }
        onPress={async () => setBlocked((await run(name, !enabled))?.value === false)}
      />
      {blocked && <Notice tone="warning" text={t('settings.blocked')} />}
    </>
  );
}

export default function Settings({ navigation }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(null);
  const language = useTask(chooseLanguage);
  const close = () => setOpen(null);

  async function openLanguages() {
    await loadFonts(Object.keys(LANGUAGES));
    setOpen('language');
  }

  return (
    <ListScreen>
      <Scroller>
        <ListTitle>{t('settings.title')}</ListTitle>
        <StatusBanners />
        <Card $gap="xs">
          <ListRow
            testID="language"
            icon="translate"
            title={t('settings.language')}
            subtitle={LANGUAGES[i18n.language]}
            onPress={openLanguages}
          />
          <ErrorNotice error={language.error && { code: 'offline' }} />
          <AlertSwitch name="notifications" icon="notifications-none" />
          <AlertSwitch name="expiryAlerts" icon="badge" />
        </Card>
        <Card $gap="xs">
          <ListRow
            icon="lock-outline"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="delete-outline"
            title={t('settings.delete')}
            onPress={() => setOpen('delete')}
          />
        </Card>
        <IndependenceNotice />
        <Text variant="small" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Scroller>
      {open === 'language' && (
        <ListPicker
          title={t('settings.language')}
          getOptions={languageOptions}
          chosen={[i18n.language]}
          onClose={close}
          onPick={(code) => language.run(code).then(close)}
        />
      )}
      {open === 'delete' && <DeleteDataDialog onClose={close} />}
    </ListScreen>
  );
}
