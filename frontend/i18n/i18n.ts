import './intl-polyfills';

import type { TextKey } from '@csm/contract/locales/text-key';
import { languages, type Language } from '@csm/contract/schemas/codes';
import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { firstTexts, startsWithBackOffice } from './first-texts';

/** The key of any text of the app, for tables that name a text before it is translated. */
export type AppText = TextKey<typeof firstTexts>;

declare module 'i18next' {
  // One flat union of keys spares the compiler a walk through the whole tree at every call of `t`.
  interface CustomTypeOptions {
    resources: { translation: Record<AppText, string> };
    keySeparator: false;
  }
}

const fetchLanguage: Record<Language, () => Promise<[{ default: object }, Locale]>> = {
  en: () => Promise.all([import('@csm/contract/locales/en/app'), enGB]),
  nl: () =>
    Promise.all([import('@csm/contract/locales/nl/app'), import('date-fns/locale/nl').then((m) => m.nl)]),
  de: () =>
    Promise.all([import('@csm/contract/locales/de/app'), import('date-fns/locale/de').then((m) => m.de)]),
  fr: () =>
    Promise.all([import('@csm/contract/locales/fr/app'), import('date-fns/locale/fr').then((m) => m.fr)]),
  it: () =>
    Promise.all([import('@csm/contract/locales/it/app'), import('date-fns/locale/it').then((m) => m.it)]),
};

const fetchBackOffice: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('@csm/contract/locales/en/back-office'),
  nl: () => import('@csm/contract/locales/nl/back-office'),
  de: () => import('@csm/contract/locales/de/back-office'),
  fr: () => import('@csm/contract/locales/fr/back-office'),
  it: () => import('@csm/contract/locales/it/back-office'),
};

const calendars = new Map<Language, Locale>();

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: firstTexts } },
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;

export const calendarOf = (language: Language): Locale => calendars.get(language) ?? enGB;

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales()
    .flatMap(({ languageCode }) => languages.filter((language) => language === languageCode))
    .at(0) ?? 'en';

let wanted: Language = 'en';

let needsBackOffice = startsWithBackOffice;

async function addBackOffice(language: Language): Promise<void> {
  i18n.addResourceBundle(language, 'translation', (await fetchBackOffice[language]()).default);
}

/** The texts that only lazy screens show. From now on they come with every language. */
export async function loadBackOfficeTexts(): Promise<void> {
  needsBackOffice = true;
  await Promise.all([wanted, currentLanguage()].map(addBackOffice));
}

export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  const [[texts, calendar]] = await Promise.all([
    fetchLanguage[language](),
    needsBackOffice && addBackOffice(language),
  ]);
  i18n.addResourceBundle(language, 'translation', texts.default);
  calendars.set(language, calendar);
  // A slow download must not overrule a later choice.
  if (wanted === language) await i18n.changeLanguage(language);
}
