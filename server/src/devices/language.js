import { languageOf } from '../translations.js';

export async function deviceLanguage(db, device) {
  const { locale } = await db
    .selectFrom('devices')
    .select('locale')
    .where('serial', '=', device)
    .executeTakeFirstOrThrow();
  return languageOf(locale);
}
