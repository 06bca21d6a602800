import type { Language } from '@csm/contract/schemas/codes';

import { deviceLanguage } from '@/i18n/i18n';

import { persistedStore } from './persisted';

interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: Language;
}

/** What this device remembers for anyone who uses it. Change it with `usePreferences.setState`. */
export const usePreferences = persistedStore<Preferences>(
  'preferences',
  { theme: 'system', language: deviceLanguage() },
  {
    // Someone who never chose another language keeps following the device.
    partialize: ({ theme, language }) => (language === deviceLanguage() ? { theme } : { theme, language }),
  },
);
