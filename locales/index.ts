import ar from './ar/translation.json';
import de from './de/translation.json';
import en from './en/translation.json';

export const LANGUAGES = ['en', 'de', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** German and Arabic are machine-made translations of the English. */
export const translations = { en, de, ar };
