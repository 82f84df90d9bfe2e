import { createContext } from 'react';

/** The language on screen. Lighter than useTranslation, for the pieces that every screen repeats. */
export const LanguageContext = createContext('en');
