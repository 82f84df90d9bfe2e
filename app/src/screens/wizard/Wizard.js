import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FlowScreen from '../../components/FlowScreen';
import useDraft from '../../hooks/useDraft';
import { useToday } from '../../hooks/useNow';
import showTracker from '../../navigation/showTracker';
import { incompleteSteps, STEPS } from '../../store/draft';
import ConfirmingPayment from './ConfirmingPayment';
import { AccommodationStep, ContactStep, FlightsStep, TripStep } from './formSteps';
import ReviewStep from './ReviewStep';
import Stepper from './Stepper';
import TravellersStep from './TravellersStep';

const SCREENS = {
  trip: TripStep,
  travellers: TravellersStep,
  accommodation: AccommodationStep,
  flights: FlightsStep,
  contact: ContactStep,
  review: ReviewStep,
};

export default function Wizard({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [draft, update] = useDraft(id);
  const today = useToday();
  const paid = useSelector((state) => id in state.applications);
  useEffect(() => {
    if (paid) showTracker(navigation, id);
  }, [paid, navigation, id]);
  if (paid || draft.paymentIntentId) return <ConfirmingPayment />;

  const index = draft.currentStep - 1;
  const step = STEPS[index];
  const Step = SCREENS[step];
  const goTo = (target, values) => update({ currentStep: STEPS.indexOf(target) + 1, ...values });
  // After an Edit link, Continue returns to Review, by way of anything that the edit has broken.
  const next = (values) =>
    goTo(
      draft.returnsToReview
        ? (incompleteSteps({ ...draft, ...values }, today)[0] ?? 'review')
        : STEPS[index + 1],
      values,
    );
  const back =
    index > 0 ? () => goTo(STEPS[index - 1], { returnsToReview: false }) : navigation.goBack;
  return (
    <FlowScreen title={t(`steps.${step}`)} page={step}>
      <Stepper
        current={index}
        onGoBack={(target) => goTo(target, { returnsToReview: step === 'review' })}
      />
      <Step {...{ draft, update, today, next, back, goTo }} />
    </FlowScreen>
  );
}
