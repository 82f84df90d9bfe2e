import { missingDetails } from '@arrival-card/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { Heading } from '../../components/Text';
import { friendlyName } from '../../i18n/format';
import { Card } from '../../styles/layout';

const PARTS = { traveller: 'personal' };

/** What the government form still lacks, a row for each form that supplies it. */
export default function StillNeeded({ details }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forms = new Map();
  for (const { field, kind, travellerId } of missingDetails(details)) {
    const key = travellerId ?? kind;
    forms.set(key, {
      kind,
      travellerId,
      fields: [...(forms.get(key)?.fields ?? []), t(`fields.${field}`)],
    });
  }
  if (forms.size === 0) return null;
  const nameOf = (travellerId) =>
    friendlyName(details.travellers.find(({ id }) => id === travellerId));
  return (
    <Card $gap="xs">
      <Heading>{t('tracker.stillNeeded')}</Heading>
      {[...forms].map(([key, { kind, travellerId, fields }]) => (
        <ListRow
          key={key}
          icon="add"
          title={travellerId ? nameOf(travellerId) : fields[0]}
          subtitle={fields.slice(travellerId ? 0 : 1).join('\n')}
          onPress={() =>
            navigation.navigate('ChangeForm', {
              id: details.id,
              kind,
              travellerId,
              part: PARTS[kind],
            })
          }
        />
      ))}
    </Card>
  );
}
