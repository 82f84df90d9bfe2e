// Writes one module a language, so that the app loads only the chosen one. Hermes cannot name
// countries, so their names are taken from Node here.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { COUNTRY_REGIONS, LANGUAGES } from '#core';

const source = new URL('../app/src/', import.meta.url);
const folder = new URL('generated/languages/', source);
const MOMENT_LOCALES = { en: 'en-gb', pt: 'pt-br', 'zh-Hans': 'zh-cn', 'zh-Hant': 'zh-tw' };

function languageModule(code) {
  const names = new Intl.DisplayNames(code, { type: 'region' });
  const countries = Object.fromEntries(
    Object.entries(COUNTRY_REGIONS).map(([country, region]) => [country, names.of(region)]),
  );
  const momentLocale = MOMENT_LOCALES[code] ?? code;
  return `import 'moment/locale/${momentLocale}';
import text from '../../locales/${code}.json';
export default { text, momentLocale: '${momentLocale}', countries: ${JSON.stringify(countries)} };
`;
}

export function buildLanguages() {
  mkdirSync(folder, { recursive: true });
  const codes = Object.keys(LANGUAGES).filter((code) =>
    existsSync(new URL(`locales/${code}.json`, source)),
  );
  for (const code of codes) writeFileSync(new URL(`${code}.js`, folder), languageModule(code));
  const loaders = codes
    .filter((code) => code !== 'en')
    .map((code) => `  '${code}': () => import('./${code}'),\n`);
  writeFileSync(new URL('index.js', folder), `export default {\n${loaders.join('')}};\n`);
}
