import { cleanCode, hasErrors, MAX_TRAVELLERS } from '@arrival-card/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Text, { Heading } from '../../components/Text';
import { friendlyName } from '../../i18n/format';
import { isStepComplete, travellerErrors } from '../../store/draft';
import StepBody from './StepBody';

export default function TravellersStep({ draft, today, next, back }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tried, setTried] = useState(false);
  const { travellers } = draft;
  const complete = isStepComplete(draft, 'travellers', today);
  const full = travellers.length >= MAX_TRAVELLERS;
  const open = (travellerId) => navigation.navigate('Traveller', { id: draft.id, travellerId });
  return (
    <StepBody draft={draft} back={back} onContinue={() => (complete ? next() : setTried(true))}>
      <Heading>{t('traveller.title')}</Heading>
      {travellers.map((traveller, index) => (
        <ListRow
          key={traveller.id}
          icon="person"
          title={friendlyName(traveller) || t('traveller.numbered', { number: index + 1 })}
          subtitle={cleanCode(traveller.passportNo ?? '')}
          problem={hasErrors(travellerErrors(draft, traveller, today)) && t('traveller.incomplete')}
          onPress={() => open(traveller.id)}
        />
      ))}
      <Button
        kind="plain"
        icon="person-add"
        label={t('traveller.add')}
        disabled={full}
        onPress={() => open(randomUUID())}
      />
      <Text variant="small">
        {t(full ? 'traveller.maximum' : 'traveller.onePrice', { max: MAX_TRAVELLERS })}
      </Text>
      {tried && !complete && (
        <Notice
          tone="error"
          text={t(travellers.length ? 'traveller.finishAll' : 'traveller.addOne')}
        />
      )}
    </StepBody>
  );
}
