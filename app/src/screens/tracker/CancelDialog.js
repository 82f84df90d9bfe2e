import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button, { TextButton } from '../../components/Button';
import { ErrorNotice } from '../../components/CommonNotices';
import Dialog from '../../components/Dialog';
import Rows from '../../components/Rows';
import Text from '../../components/Text';
import useTask from '../../hooks/useTask';
import { formatBothTimes, formatPrice } from '../../i18n/format';
import { cancelApplication } from '../../store/sagas/applications';

export default function CancelDialog({ application, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, busy, run } = useTask(cancelApplication);
  const { id } = application;
  const tooLate =
    error?.code === 'filing_started' || !['paid', 'scheduled'].includes(application.status);
  const leaveFor = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, { id, ...params });
  };
  return (
    <Dialog title={t('cancel.title')} onClose={onClose}>
      {tooLate ? (
        <>
          <ErrorNotice error={{ code: 'filing_started' }} />
          <Button label={t('support.title')} onPress={leaveFor('Support')} />
        </>
      ) : (
        <>
          <Text>{t('cancel.text')}</Text>
          <Rows
            rows={[
              { label: t('cancel.refund'), value: formatPrice(application) },
              { label: t('cancel.until'), value: formatBothTimes(application.filingOpensAt) },
            ]}
          />
          <ErrorNotice error={error?.code === 'offline' ? { code: 'cancel_offline' } : error} />
          <Button label={t('cancel.confirm')} busy={busy} onPress={() => run(id)} />
        </>
      )}
      <Button
        kind="plain"
        label={t('cancel.changeDates')}
        onPress={leaveFor('ChangeForm', { kind: 'dates' })}
      />
      <TextButton label={t(tooLate ? 'common.close' : 'common.keep')} onPress={onClose} />
    </Dialog>
  );
}
