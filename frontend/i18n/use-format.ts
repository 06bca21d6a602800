import type { Language } from '@csm/contract/schemas/codes';
import { useTranslation } from 'react-i18next';

import { formatsFor, type Formats } from '@/i18n/format';

/** Money, weights, dates and countries in the language on screen. */
export function useFormat(): Formats {
  const { i18n } = useTranslation();
  return formatsFor(i18n.language as Language);
}
