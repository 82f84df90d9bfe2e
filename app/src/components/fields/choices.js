// The lists that fields choose from. `terms` are other words that find an option.
import { COUNTRIES, COUNTRY_REGIONS, NATIONALITIES, PROVINCES, PURPOSES } from '@arrival-card/core';
import i18n from '../../i18n';
import { countryName } from '../../i18n/format';

const EVERYDAY_NAMES = {
  ARE: ['UAE', 'Dubai'],
  CZE: ['Czech Republic'],
  DEU: ['D'],
  GBR: ['UK', 'Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NLD: ['Holland'],
  TUR: ['Turkey'],
  USA: ['America'],
};

function countries(codes) {
  const { compare } = new Intl.Collator(i18n.language);
  return codes
    .map((code) => ({
      value: code,
      title: countryName(code),
      terms: [
        code,
        COUNTRY_REGIONS[code] ?? code,
        countryName(code, 'en'),
        ...(EVERYDAY_NAMES[code] ?? []),
      ],
    }))
    .sort((a, b) => compare(a.title, b.title));
}

const country = { icon: 'public', getOptions: () => countries(COUNTRIES) };

export const CHOICES = {
  boardedCountry: country,
  residenceCountry: country,
  visitedCountries: { ...country, several: true },
  nationality: { icon: 'public', getOptions: () => countries(NATIONALITIES) },
  purpose: {
    getOptions: () => PURPOSES.map((value) => ({ value, title: i18n.t(`purposes.${value}`) })),
  },
  province: {
    icon: 'place',
    getOptions: () =>
      PROVINCES.map(({ name, thai, aliases }) => ({
        value: name,
        title: name,
        subtitle: aliases.slice(0, 4).join(', '),
        terms: [thai, ...aliases],
      })),
  },
};
