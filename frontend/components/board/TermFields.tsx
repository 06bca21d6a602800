import type { Category } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common';
import { useCategoryOptions } from '@/components/events/categories';
import { useFighterOptions } from '@/components/fighter/options';
import { NumberField, SelectField } from '@/components/forms';

interface TermFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The categories that can be chosen. */
  offered: Category[];
  /** The path of the terms in the form, with its closing dot. */
  under?: string;
  /** Adds the fighter's own weight. */
  weight?: boolean;
}

/** Category and class, of a registration or of a bout. */
export function TermFields<Values extends FieldValues, Output>({
  control,
  offered,
  under = '',
  weight,
}: TermFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const categories = useCategoryOptions().filter(({ value }) => offered.includes(value));
  const { classes } = useFighterOptions();
  const field = (name: string) => ({ control, name: `${under}${name}` as FieldPath<Values> });
  return (
    <Grid minWidth={150}>
      <SelectField {...field('category')} label={t('board.category')} options={categories} />
      <SelectField {...field('class')} label={t('board.class')} options={classes} />
      {weight && <NumberField {...field('weightKg')} digits={1} unit="kg" label={t('board.weight')} />}
    </Grid>
  );
}
