import { getCalendars, getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { defineSetting } from '../db/settings';
import { LANGUAGES } from '../locales';
import { createLocale, type Conventions, type Locale } from '../utils/formats';
import { getSetting, useStoredSettings } from './settings';

/** Each is null to follow the device. */
export const languageSetting = defineSetting('language', z.enum(LANGUAGES).nullable(), null);
export const dateOrderSetting = defineSetting('dateOrder', z.enum(['dmy', 'mdy', 'ymd']).nullable(), null);
export const hour12Setting = defineSetting('hour12', z.boolean().nullable(), null);

function conventions(): Conventions {
  const spoken = getLocales();
  const understood = spoken.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = getSetting(languageSetting) ?? understood[0] ?? 'en';
  const { regionCode } = spoken[0];
  return {
    language,
    tag: regionCode ? `${language}-${regionCode}` : language,
    dateOrder: getSetting(dateOrderSetting),
    hour12: getSetting(hour12Setting) ?? getCalendars()[0].uses24hourClock === false,
  };
}

let applied = conventions();

/** `const { t, format, rtl } = useLocale()`, or `useLocale.getState()` outside a component. */
export const useLocale = create<Locale>(() => createLocale(applied));

useStoredSettings.subscribe(() => {
  const wanted = conventions();
  if (JSON.stringify(wanted) === JSON.stringify(applied)) return;
  applied = wanted;
  useLocale.setState(createLocale(wanted));
});

/** The currency that a new amount starts with. */
export const deviceCurrency = (): string => getLocales()[0].currencyCode ?? '';
