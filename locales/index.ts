import en_translation from './en/translation.json';
import en_timegrapher from './en/timegrapher.json';
import en_membership from './en/membership.json';
import en_sync from './en/sync.json';
import en_backup from './en/backup.json';
import en_documents from './en/documents.json';
import en_plain from './en/plain.json';
import de_translation from './de/translation.json';
import de_timegrapher from './de/timegrapher.json';
import de_membership from './de/membership.json';
import de_sync from './de/sync.json';
import de_backup from './de/backup.json';
import de_documents from './de/documents.json';
import de_plain from './de/plain.json';
import ar_translation from './ar/translation.json';
import ar_timegrapher from './ar/timegrapher.json';
import ar_membership from './ar/membership.json';
import ar_sync from './ar/sync.json';
import ar_backup from './ar/backup.json';
import ar_documents from './ar/documents.json';
import ar_plain from './ar/plain.json';

export const LANGUAGES = ['en', 'de', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const translations = {
  en: {
    ...en_translation,
    ...en_timegrapher,
    ...en_membership,
    ...en_sync,
    ...en_backup,
    ...en_documents,
    ...en_plain,
  },
  de: {
    ...de_translation,
    ...de_timegrapher,
    ...de_membership,
    ...de_sync,
    ...de_backup,
    ...de_documents,
    ...de_plain,
  },
  ar: {
    ...ar_translation,
    ...ar_timegrapher,
    ...ar_membership,
    ...ar_sync,
    ...ar_backup,
    ...ar_documents,
    ...ar_plain,
  },
};
