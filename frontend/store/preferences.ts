import type { Language } from '@csm/contract/schemas/codes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceLanguage } from '@/i18n/i18n';

interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: Language;
}

/** What this device remembers for anyone who uses it. Change it with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: deviceLanguage() }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    // Someone who never chose another language keeps following the device.
    partialize: ({ theme, language }) => (language === deviceLanguage() ? { theme } : { theme, language }),
  }),
);
