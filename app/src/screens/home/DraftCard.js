import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TextButton } from '../../components/Button';
import Confirm from '../../components/Confirm';
import { STEPS } from '../../store/draft';
import { drafts } from '../../store/slices';
import TripCard from './TripCard';

export default function DraftCard({ draft }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [deleting, setDeleting] = useState(false);
  const open = () => navigation.navigate('Wizard', { id: draft.id });
  const progress = {
    label: t('wizard.step', { number: draft.currentStep, total: STEPS.length }),
    value: t(`steps.${STEPS[draft.currentStep - 1]}`),
  };
  return (
    <>
      <TripCard
        details={draft}
        icon="edit-note"
        status={draft.paymentIntentId ? 'paying' : 'draft'}
        rows={[progress]}
        onPress={open}
      >
        {!draft.paymentIntentId && (
          <TextButton
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
        <TextButton icon="edit" label={t('common.continue')} onPress={open} />
      </TripCard>
      {deleting && (
        <Confirm
          title={t('home.deleteDraft')}
          text={t('common.cannotUndo')}
          label={t('common.delete')}
          onClose={() => setDeleting(false)}
          onConfirm={() => dispatch(drafts.remove(draft.id))}
        />
      )}
    </>
  );
}
