import { isRightToLeft, matchLanguage } from '@arrival-card/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';
import loaders from '../generated/languages';
import english from '../generated/languages/en';
import { loadFonts } from '../styles/fonts';

const i18n = createInstance();
const loaded = { en: english };
const unchanged = (text) => text;

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: english.text } },
  interpolation: {
    // Isolates each value, so that a flight number or a name keeps its order inside Arabic or Hebrew.
    escape: (value) => (isRightToLeft(i18n.language) ? `\u2068${value}\u2069` : value),
  },
});

export const phoneLanguage = () =>
  getLocales()
    .map(({ languageTag }) => matchLanguage(languageTag))
    .find(Boolean) ?? 'en';

/** The chosen language's `{ momentLocale, countries }`. */
export const languageData = (code = i18n.language) => loaded[code];

export async function switchLanguage(code) {
  const [data] = await Promise.all([
    loaded[code] ?? loaders[code]().then((module) => module.default),
    loadFonts([code]),
  ]);
  loaded[code] = data;
  // Some locales rewrite digits. Ours stay 0 to 9, as on passports, tickets and the card.
  moment.updateLocale(data.momentLocale, { preparse: unchanged, postformat: unchanged });
  moment.locale('en');
  i18n.addResourceBundle(code, 'translation', data.text);
  await i18n.changeLanguage(code);
}

export default i18n;
