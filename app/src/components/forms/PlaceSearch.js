import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSearch from '../../hooks/useSearch';
import PlacesMap from '../../services/PlacesMap';
import Picker from '../Picker';

const toOption = (place) => ({
  key: `${place.id}`,
  value: place,
  icon: place.kind === 'hotel' ? 'hotel' : 'place',
  title: place.name,
  subtitle: [
    ...new Set([place.address, place.subDistrict, place.district, place.province, place.postcode]),
  ]
    .filter(Boolean)
    .join(', '),
});

export default function PlaceSearch({ onPick, onFail, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const blank = !query.trim();
  const { items, loading, failed } = useSearch('/places', query, { skip: blank });
  useEffect(() => {
    if (failed) onFail();
  }, [failed, onFail]);
  return (
    <Picker
      {...{ query, loading, onPick, onClose }}
      title={t('stay.search')}
      options={items.map(toOption)}
      empty={t(blank ? 'stay.searchHint' : 'stay.noPlaces')}
      above={<PlacesMap places={items} onSelect={onPick} />}
      onQuery={setQuery}
    />
  );
}
