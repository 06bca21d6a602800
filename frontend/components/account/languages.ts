import { languages, type Language } from '@csm/contract/schemas/codes';

import type { Option } from '@/components/common';

/** Never translated, so that everyone finds their own. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
};

export const languageOptions: Option<Language>[] = languages.map((value) => ({
  value,
  label: languageNames[value],
}));
