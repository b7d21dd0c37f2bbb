import { I18n, useMakePlural as withPluralRules } from 'i18n-js';
import { ar } from 'make-plural';
import { translations, type Language } from '../locales';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = Paths<typeof translations.en>;
/** `count` chooses the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

/** `formatCount` writes `%{count}` in the reader's digits. */
export function createTranslate(
  language: Language,
  formatCount: (count: number) => string = String,
): Translate {
  const i18n = new I18n(translations, { locale: language, defaultLocale: 'en', enableFallback: true });
  i18n.pluralization.register('ar', withPluralRules({ pluralizer: ar, includeZero: false }));
  // One pass over the sentence, so that a watch named "%{count}" or "$&" stays as typed.
  i18n.interpolate = (_, sentence, values) =>
    sentence.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? formatCount(value) : String(value ?? placeholder);
    });
  return (key, values) => i18n.t(key, values);
}
