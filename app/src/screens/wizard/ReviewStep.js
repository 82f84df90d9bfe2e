import { readDetails } from '@arrival-card/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LandingNotice, TravellerWarnings } from '../../components/CommonNotices';
import DetailGroups from '../../components/DetailGroups';
import Notice from '../../components/Notice';
import { incompleteSteps } from '../../store/draft';
import PaymentCard from './PaymentCard';

export default function ReviewStep({ draft, update, today, back, goTo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = readDetails(draft, { today }).value;
  const incomplete = incompleteSteps(draft, today);
  const edit = (step, travellerId) =>
    travellerId
      ? navigation.navigate('Traveller', { id: draft.id, travellerId })
      : goTo(step, { returnsToReview: true });
  const fixes = incomplete.map((step) => ({
    label: t(`steps.${step}`),
    onPress: () => edit(step),
  }));
  return (
    <>
      <Notice text={t('review.check')} />
      <DetailGroups details={details} onEdit={edit} />
      <LandingNotice details={details} onFix={(arrivalDate) => update({ arrivalDate })} />
      <TravellerWarnings travellers={details.travellers} arrivalDate={details.arrivalDate} />
      {incomplete.length > 0 && <Notice tone="error" text={t('errors.invalid')} actions={fixes} />}
      <PaymentCard {...{ draft, details, update, back }} ready={incomplete.length === 0} />
    </>
  );
}
