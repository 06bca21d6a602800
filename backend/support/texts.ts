import de from '@csm/contract/locales/de/server';
import en from '@csm/contract/locales/en/server';
import fr from '@csm/contract/locales/fr/server';
import it from '@csm/contract/locales/it/server';
import nl from '@csm/contract/locales/nl/server';
import type { TextKey, TextValues } from '@csm/contract/locales/text-key';
import type { Language } from '@csm/contract/schemas/codes';
import { createInstance } from 'i18next';

import type { Refusal } from './refusal';

type ServerText = TextKey<typeof en>;
export type Translate = (key: ServerText, values?: TextValues) => string;

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries({ en, nl, de, fr, it }).map(([language, translation]) => [language, { translation }]),
  ),
  // Texts are plain. The mail layout escapes them where it writes HTML.
  interpolation: { escapeValue: false },
});

export const textsIn =
  (language: Language): Translate =>
  (key, values) =>
    i18n.t(key, { lng: language, replace: values, count: values?.count as number | undefined });

export const refusalText = ({ code, details: { values } }: Refusal, language: Language): string =>
  textsIn(language)(`errors.${code}`, typeof values === 'function' ? values(language) : values);
