import {
  fightClasses,
  fightResults,
  fightStyles,
  genders,
  medicalStatuses,
} from '@csm/contract/schemas/codes';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/common';

type Lists = 'genders' | 'classes' | 'styles' | 'results' | 'medicals';

export function useFighterOptions(): Record<Lists, Option<string>[]> {
  const { t } = useTranslation();
  return {
    genders: genders.map((value) => ({ value, label: t(`codes.gender.${value}`) })),
    classes: fightClasses.map((value) => ({ value, label: t(`codes.class.${value}`) })),
    styles: fightStyles.map((value) => ({ value, label: t(`codes.style.${value}`) })),
    results: fightResults.map((value) => ({ value, label: t(`codes.result.${value}`) })),
    medicals: medicalStatuses.map((value) => ({ value, label: t(`codes.medical.${value}`) })),
  };
}
