import { useTranslation } from 'react-i18next';
import FlowScreen from './FlowScreen';
import Notice from './Notice';

/** For a link or a notification whose application is not on this phone. */
export default function MissingScreen() {
  const { t } = useTranslation();
  return (
    <FlowScreen title={t('home.title')}>
      <Notice text={t('errors.not_found')} />
    </FlowScreen>
  );
}
