import { canChange } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ErrorNotice } from '../../components/CommonNotices';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import { useNow } from '../../hooks/useNow';
import useTask from '../../hooks/useTask';
import { formatDate, friendlyName } from '../../i18n/format';
import { deleteLocalData } from '../../store/sagas/settings';
import { ruleContext } from '../../store/selectors';

export default function DeleteDataDialog({ onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const { run, busy, error } = useTask(deleteLocalData);
  const active = [
    ...Object.values(useSelector((state) => state.applications)).filter((one) =>
      canChange(one, ruleContext(one, now)),
    ),
    ...Object.values(useSelector((state) => state.drafts)).filter((draft) => draft.paymentIntentId),
  ].map(({ reference, travellers, arrivalDate }) =>
    [reference, friendlyName(travellers[0]), formatDate(arrivalDate)].filter(Boolean).join(' · '),
  );

  async function confirm() {
    const outcome = await run();
    if (outcome && !outcome.error) onClose();
  }

  return (
    <Confirm
      title={t('settings.delete')}
      text={t('settings.deleteText')}
      label={t('common.delete')}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      {active.length > 0 && (
        <Notice tone="warning" text={[t('settings.unreachable'), ...active].join('\n')} />
      )}
      <ErrorNotice error={error} />
    </Confirm>
  );
}
