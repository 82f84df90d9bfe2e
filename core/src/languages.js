/** Each language by its code and its own name. */
export const LANGUAGES = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  fil: 'Filipino',
  my: 'မြန်မာ',
  km: 'ខ្មែរ',
  lo: 'ລາວ',
  hi: 'हिन्दी',
  ar: 'العربية',
  he: 'עברית',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  pl: 'Polski',
  cs: 'Čeština',
  de: 'Deutsch',
  nl: 'Nederlands',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  it: 'Italiano',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk bokmål',
  fi: 'Suomi',
  ro: 'Română',
  el: 'Ελληνικά',
};

const OTHER_CODES = { no: 'nb', nn: 'nb', tl: 'fil', iw: 'he', in: 'id' };

export const isRightToLeft = (language) => language === 'ar' || language === 'he';

/** Our language for a tag such as 'de-AT' or 'zh-TW', or undefined. */
export function matchLanguage(tag) {
  const [base, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (base === 'zh') return ['hant', 'tw', 'hk', 'mo'].includes(rest[0]) ? 'zh-Hant' : 'zh-Hans';
  return Object.keys(LANGUAGES).find((code) => code === base || code === OTHER_CODES[base]);
}
