import {
  canChange,
  entryFlightNumber,
  hasIssuedCards,
  isActive,
  MAX_TRAVELLERS,
} from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TextButton } from '../../components/Button';
import Dialog from '../../components/Dialog';
import FlowScreen from '../../components/FlowScreen';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Text, { Heading } from '../../components/Text';
import withApplication from '../../components/withApplication';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { useNow } from '../../hooks/useNow';
import { formatDate, friendlyName } from '../../i18n/format';
import { ruleContext, selectExpected } from '../../store/selectors';
import { Card } from '../../styles/layout';
import { editKey } from './useChangeRequest';

const ICONS = {
  dates: 'event',
  traveller: 'person',
  passport: 'badge',
  flight: 'flight-land',
  accommodation: 'hotel',
  contact: 'mail-outline',
};
const ABOUT_ONE_TRAVELLER = ['traveller', 'passport'];

const currentValues = (details) => ({
  dates: [details.arrivalDate, details.departureDate]
    .filter(Boolean)
    .map((date) => formatDate(date))
    .join(' – '),
  traveller: details.travellers.map(friendlyName).join(', '),
  passport: details.travellers.map(({ passportNo }) => passportNo).join(', '),
  flight: entryFlightNumber(details.flightLegs),
  accommodation: `${details.accommodation.name}, ${details.accommodation.province}`,
  contact: details.email,
});

export function ChangesClosed({ application, navigation }) {
  const { t } = useTranslation();
  const support = {
    label: t('support.title'),
    onPress: () => navigation.navigate('Support', { id: application.id }),
  };
  return (
    <Notice
      text={t(isActive(application) ? 'errors.changes_closed' : 'errors.not_active')}
      actions={[support]}
    />
  );
}

function Changes({ application, navigation }) {
  const { t } = useTranslation();
  const { id } = application;
  const expected = useSelector((state) => selectExpected(state, id));
  const halfMade = Object.keys(useFocusedSelector((state) => state.edits));
  const [asking, setAsking] = useState(null);
  const open = canChange(expected, ruleContext(expected, useNow()));
  const { travellers } = expected;
  const values = currentValues(expected);
  const isUnfinished = (target, candidates) =>
    candidates.some((travellerId) => halfMade.includes(editKey({ id, ...target, travellerId }))) &&
    t('changes.unfinished');

  function edit(target) {
    setAsking(null);
    navigation.navigate('ChangeForm', { id, ...target });
  }

  function choose(target) {
    if (!ABOUT_ONE_TRAVELLER.includes(target.kind)) edit(target);
    else if (travellers.length === 1) edit({ ...target, travellerId: travellers[0].id });
    else setAsking(target);
  }

  return (
    <FlowScreen title={t('changes.title')}>
      {!open && <ChangesClosed application={application} navigation={navigation} />}
      {open && (
        <Card $gap="xs">
          <Heading>{t('changes.choose')}</Heading>
          <Text variant="small">{t('changes.allFree')}</Text>
          {Object.keys(ICONS).map((kind) => (
            <ListRow
              key={kind}
              icon={ICONS[kind]}
              title={t(`changes.kinds.${kind}`)}
              subtitle={values[kind] ?? t('common.none')}
              problem={isUnfinished({ kind }, [undefined, ...travellers.map((one) => one.id)])}
              onPress={() => choose({ kind })}
            />
          ))}
        </Card>
      )}
      {open && !hasIssuedCards(expected) && (
        <Card $gap="xs">
          {travellers.length < MAX_TRAVELLERS && (
            <ListRow
              icon="person-add"
              title={t('traveller.add')}
              problem={isUnfinished({ kind: 'traveller', mode: 'add' }, [undefined])}
              onPress={() => edit({ kind: 'traveller', mode: 'add' })}
            />
          )}
          {travellers.length > 1 && (
            <ListRow
              icon="person-remove"
              title={t('traveller.remove')}
              onPress={() => choose({ kind: 'traveller', mode: 'remove' })}
            />
          )}
        </Card>
      )}
      {asking && (
        <Dialog sheet title={t('changes.who')} onClose={() => setAsking(null)}>
          {travellers.map((one) => (
            <ListRow
              key={one.id}
              icon="person"
              title={friendlyName(one)}
              subtitle={one.passportNo}
              problem={isUnfinished(asking, [one.id])}
              onPress={() => edit({ ...asking, travellerId: one.id })}
            />
          ))}
          <TextButton label={t('common.close')} onPress={() => setAsking(null)} />
        </Dialog>
      )}
    </FlowScreen>
  );
}

export default withApplication(Changes);
