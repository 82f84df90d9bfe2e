import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSearch from '../../hooks/useSearch';
import { countryName, formatDate, formatThaiTime } from '../../i18n/format';
import { filterOptions } from '../../i18n/search';
import { useSearchQuery } from '../../store/lookups';
import Picker from '../Picker';
import Segments from '../Segments';

const SOURCES = {
  airline: { url: '/airlines', icon: 'airlines', describe: ({ code }) => code },
  origin: {
    url: '/airports',
    icon: 'flight-takeoff',
    describe: ({ code, city, country }) =>
      [code, city, countryName(country)].filter(Boolean).join(' · '),
  },
};

/** First an airline or an airport, then one of its flights. */
export default function FlightSearch({ date, onPick, onFail, onClose }) {
  const { t } = useTranslation();
  const [by, setBy] = useState('airline');
  const [source, setSource] = useState(null);
  const [query, setQuery] = useState('');
  const sources = useSearch(SOURCES[by].url, query, { skip: Boolean(source) });
  const flights = useSearchQuery({ url: '/flights', date, [by]: source?.code }, { skip: !source });
  const failed = sources.failed || flights.isError;
  useEffect(() => {
    if (failed) onFail();
  }, [failed, onFail]);

  function choose(next) {
    setSource(next);
    setQuery('');
  }

  const tabs = Object.keys(SOURCES).map((value) => ({ value, label: t(`flights.by.${value}`) }));
  const stage = source
    ? {
        title: `${source.name} · ${formatDate(date)}`,
        icon: 'flight-land',
        loading: flights.isFetching,
        empty: t('flights.noFlights'),
        options: filterOptions(
          (flights.currentData ?? []).map((flight, index) => ({
            key: `${index}`,
            value: flight,
            title: `${flight.flightNumber} · ${flight.origin}–${flight.destination}`,
            subtitle: flight.scheduledArrival
              ? formatThaiTime(flight.scheduledArrival)
              : t('flights.checkTime'),
          })),
          query,
        ),
        onPick,
        onClose: () => choose(null),
      }
    : {
        title: t('flights.search'),
        icon: SOURCES[by].icon,
        loading: sources.loading,
        controls: <Segments options={tabs} value={by} onChange={setBy} />,
        options: sources.items.map((item) => ({
          key: item.code,
          value: item,
          title: item.name,
          subtitle: SOURCES[by].describe(item),
        })),
        onPick: choose,
        onClose,
      };
  return <Picker query={query} onQuery={setQuery} {...stage} />;
}
