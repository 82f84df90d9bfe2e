import { fullName } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { describeValue, SPELT_FIELDS } from '../i18n/describe';
import { Card, Spread } from '../styles/layout';
import { TextButton } from './Button';
import Rows from './Rows';
import { Heading } from './Text';

const FIELDS = {
  trip: ['arrivalDate', 'departureDate', 'purpose', 'purposeOther', 'boardedCountry'],
  travellers: [
    'surname',
    'givenNames',
    'sex',
    'birthDate',
    'nationality',
    'passportNo',
    'passportExpiry',
    'occupation',
    'residenceCountry',
    'residenceCity',
    'visitedCountries',
  ],
  accommodation: ['type', 'name', 'address', 'province', 'district', 'subDistrict', 'postcode'],
  flights: ['flightLegs'],
  contact: ['email', 'phone'],
};

/** Every entry as it will be filed, a card a step. `onEdit` takes the step and any traveller. */
export default function DetailGroups({ details, onEdit }) {
  const { t } = useTranslation();
  const groups = [
    { step: 'trip', values: details },
    ...details.travellers.map((values) => ({
      step: 'travellers',
      values,
      title: fullName(values),
      travellerId: values.id,
    })),
    { step: 'accommodation', values: details.accommodation },
    { step: 'flights', values: details },
    { step: 'contact', values: details },
  ];
  return groups.map(({ step, values, title = t(`steps.${step}`), travellerId }) => (
    <Card key={travellerId ?? step} $gap="xs">
      <Spread>
        <Heading>{title}</Heading>
        {onEdit && (
          <TextButton
            icon="edit"
            label={t('common.edit')}
            name={t('common.editItem', { item: title })}
            onPress={() => onEdit(step, travellerId)}
          />
        )}
      </Spread>
      <Rows
        rows={FIELDS[step].map(
          (field) =>
            values[field] && {
              label: t(`fields.${field}`),
              value: describeValue(field, values[field]),
              spelt: SPELT_FIELDS.includes(field),
            },
        )}
      />
    </Card>
  ));
}
