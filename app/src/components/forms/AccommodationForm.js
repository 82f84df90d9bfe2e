import { ACCOMMODATION_TYPES, sameValue } from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ChipsField from '../fields/ChipsField';
import SelectField from '../fields/SelectField';
import TextField from '../fields/TextField';
import Notice from '../Notice';
import Text, { Heading } from '../Text';
import PlaceSearch from './PlaceSearch';

const NOWHERE = {
  district: null,
  subDistrict: null,
  postcode: null,
  lat: null,
  lng: null,
  mapPlaceId: null,
};

/** Another hotel must not keep the last one's street address. */
function valuesFrom(place, current) {
  const { province, district, subDistrict, postcode, lat, lng } = place;
  const area = { province, district, subDistrict, postcode, lat, lng, mapPlaceId: `${place.id}` };
  if (place.kind !== 'hotel') return area;
  return {
    ...area,
    name: place.name,
    address: place.address ?? (sameValue(place.name, current.name) ? current.address : ''),
  };
}

export default function AccommodationForm({ form }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('idle');
  const { values } = form;
  const setProvince = ({ province }) =>
    form.set(
      values.province && province !== values.province ? { ...NOWHERE, province } : { province },
    );
  return (
    <>
      <Heading>{t('stay.title')}</Heading>
      <ChipsField {...form.bind('type')} options={ACCOMMODATION_TYPES} names="stayTypes" />
      <Button
        kind="plain"
        icon="search"
        label={t('stay.search')}
        onPress={() => setSearch('open')}
      />
      {search === 'open' && (
        <PlaceSearch
          onClose={() => setSearch('idle')}
          onFail={() => setSearch('failed')}
          onPick={(place) => {
            form.set(valuesFrom(place, values));
            setSearch('picked');
          }}
        />
      )}
      {search === 'failed' && <Notice tone="warning" text={t('stay.searchFailed')} />}
      {search === 'picked' && <Notice tone="success" text={t('stay.checkBooking')} />}
      <TextField
        {...form.bind('name')}
        hint={values.type === 'friends_family' ? t('stay.hostHint') : undefined}
      />
      <TextField {...form.bind('address')} hint={t('stay.addressHint')} />
      <SelectField {...form.bind('province')} onSet={setProvince} />
      <TextField {...form.bind('district')} optional />
      <TextField {...form.bind('subDistrict')} optional />
      <TextField {...form.bind('postcode')} optional inputMode="numeric" />
      {values.type !== 'hotel' && <Text variant="small">{t('stay.areaNeeded')}</Text>}
    </>
  );
}
