import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common';
import { DateField, SelectField, TextField } from '@/components/forms';

import { useFighterOptions } from './options';

type Name = 'firstName' | 'lastName' | 'birthDate' | 'gender';

/** Who a profile or a passport is about. */
export function PersonFields<Values extends Record<Name, string>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const { genders } = useFighterOptions();
  const field = (name: Name) => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`fighter.field.${name}`),
  });
  return (
    <>
      <Grid gap="lg">
        <TextField {...field('firstName')} kind="name" autoComplete="given-name" />
        <TextField {...field('lastName')} kind="name" autoComplete="family-name" />
      </Grid>
      <Grid gap="lg">
        <DateField {...field('birthDate')} />
        <SelectField {...field('gender')} options={genders} />
      </Grid>
    </>
  );
}
