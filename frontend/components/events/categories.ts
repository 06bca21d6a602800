import { categories, type Category } from '@csm/contract/schemas/codes';
import { useTranslation } from 'react-i18next';

import type { IconName, Option } from '@/components/common';

export const categoryIcons: Record<Category, IconName> = {
  kickboxing: 'sports-martial-arts',
  muay_thai: 'local-fire-department',
  mma: 'hexagon',
  boxing: 'sports-mma',
  grappling: 'sports-kabaddi',
};

export function useCategoryOptions(): Option<Category>[] {
  const { t } = useTranslation();
  return categories.map((value) => ({
    value,
    label: t(`codes.category.${value}`),
    icon: categoryIcons[value],
  }));
}
