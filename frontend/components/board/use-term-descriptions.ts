import type { Category, FightClass } from '@csm/contract/schemas/codes';
import type { EntryTerms } from '@csm/contract/schemas/registrations';
import { useTranslation } from 'react-i18next';

import type { FieldDescription } from '@/components/forms/editing';
import { useFormat } from '@/i18n/use-format';

/** The fields of `TermFields`, for a `ChangesSheet`. */
export function useTermDescriptions(): Record<keyof EntryTerms, FieldDescription> {
  const { t } = useTranslation();
  const { weight } = useFormat();
  return {
    category: { label: t('board.category'), inWords: (code: Category) => t(`codes.category.${code}`) },
    class: { label: t('board.class'), inWords: (code: FightClass) => t(`codes.class.${code}`) },
    weightKg: { label: t('board.weight'), inWords: weight },
  };
}
