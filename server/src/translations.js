// Travellers read the app's own wording. Its locale files are data here, each read when first needed.
import { existsSync, readFileSync } from 'node:fs';
import i18next from 'i18next';
import { matchLanguage } from '#core';

const fileOf = (language) => new URL(`../../app/src/locales/${language}.json`, import.meta.url);

const i18n = i18next.createInstance({
  resources: {},
  fallbackLng: 'en',
  load: 'currentOnly',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
i18n.init();

export const languageOf = (locale) => matchLanguage(locale) ?? 'en';

/** Gives `t(key, values)` for one of our languages. English stands in for whatever it lacks. */
export function translator(language) {
  if (!i18n.hasResourceBundle(language, 'translation') && existsSync(fileOf(language))) {
    const { errors, fieldErrors, notice, email, replies } = JSON.parse(
      readFileSync(fileOf(language), 'utf8'),
    );
    i18n.addResourceBundle(language, 'translation', {
      errors,
      fieldErrors,
      notice,
      email,
      replies,
    });
  }
  const t = i18n.getFixedT(language);
  return (key, values) => t(key, { replace: values ?? {} });
}

export const english = translator('en');

export function readyReplies(language) {
  const t = translator(language);
  return Object.entries(i18n.getResource('en', 'translation', 'replies')).map(([key, text]) => ({
    key,
    english: text,
    body: t(`replies.${key}`),
  }));
}
