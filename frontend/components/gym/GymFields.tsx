import type { GymInput } from '@csm/contract/schemas/gyms';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common';
import { TextField } from '@/components/forms';

export function GymFields({ control }: { control: Control<GymInput, unknown, GymInput> }): ReactNode {
  const { t } = useTranslation();
  const field = (name: Exclude<keyof GymInput, 'logoUrl'>) => ({
    control,
    name,
    label: t(`gym.field.${name}`),
  });
  return (
    <>
      <TextField {...field('name')} autoCapitalize="words" />
      <TextField {...field('address')} multiline autoComplete="street-address" />
      <Grid minWidth={280} gap="lg">
        <TextField {...field('contactEmail')} kind="email" icon="mail-outline" />
        <TextField {...field('contactPhone')} kind="phone" icon="phone" />
      </Grid>
    </>
  );
}
