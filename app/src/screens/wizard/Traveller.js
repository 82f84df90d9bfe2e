import { readTraveller } from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { TravellerWarnings } from '../../components/CommonNotices';
import Confirm from '../../components/Confirm';
import FlowScreen from '../../components/FlowScreen';
import { PassportFields, PersonalFields } from '../../components/forms/TravellerForm';
import ScanButton from '../../components/scan/ScanButton';
import useDraft from '../../hooks/useDraft';
import useForm from '../../hooks/useForm';
import { useToday } from '../../hooks/useNow';
import { newTraveller } from '../../store/draft';
import { colors } from '../../styles/theme';
import StepBody from './StepBody';

/** One traveller of a draft. A new one joins the list at the first thing typed. */
export default function Traveller({ navigation, route }) {
  const { t } = useTranslation();
  const { id, travellerId } = route.params;
  const [draft, update] = useDraft(id);
  const [removing, setRemoving] = useState(false);
  const { travellers, arrivalDate } = draft;
  const stored = travellers.find((one) => one.id === travellerId);
  const position = stored ? travellers.indexOf(stored) : travellers.length;
  const values = stored ?? newTraveller(travellerId, travellers[0]);
  const { value, errors } = readTraveller(values, { today: useToday(), arrivalDate });
  const replaceWith = (...replacement) =>
    update({
      travellers: [
        ...travellers.slice(0, position),
        ...replacement,
        ...travellers.slice(position + 1),
      ],
    });
  const form = useForm({
    values,
    errors,
    onChange: (patch) => replaceWith({ ...values, ...patch }),
  });

  function remove() {
    setRemoving(false);
    replaceWith();
    navigation.goBack();
  }

  return (
    <FlowScreen title={t('traveller.numbered', { number: position + 1 })}>
      <StepBody
        draft={draft}
        back={navigation.goBack}
        continueLabel={t('common.done')}
        onContinue={() => form.validate() && navigation.goBack()}
      >
        <ScanButton onScanned={form.set} />
        <PassportFields form={form} />
        {!errors.passportExpiry && (
          <TravellerWarnings travellers={[value]} arrivalDate={arrivalDate} />
        )}
        <PersonalFields form={form} />
      </StepBody>
      {stored && (
        <TextButton
          underline
          color={colors.white}
          label={t('traveller.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <Confirm
          title={t('traveller.remove')}
          text={t('common.cannotUndo')}
          label={t('common.remove')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </FlowScreen>
  );
}
