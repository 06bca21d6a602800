import { type WantedFilters, wantedFilters } from '@csm/contract/schemas/board';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common';
import { useFighterOptions } from '@/components/fighter/options';
import { FormSheet, NumberField, SelectField, useForm } from '@/components/forms';

const ranges = [
  ['minWeightKg', 'maxWeightKg'],
  ['minAge', 'maxAge'],
] as const;

interface WantedFilterSheetProps {
  filters: WantedFilters;
  onApply: (filters: WantedFilters) => void;
  onClose: () => void;
}

export function WantedFilterSheet({ filters, onApply, onClose }: WantedFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ schema: wantedFilters, defaultValues: filters, onSubmit: onApply });
  const { classes, genders } = useFighterOptions();
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t('board.wanted.filters')}
      submit={{ label: t('board.wanted.apply') }}
      onClose={onClose}
    >
      <Grid minWidth={120}>
        <SelectField
          control={control}
          name="class"
          label={t('board.class')}
          none={t('common.all')}
          options={classes}
        />
        <SelectField
          control={control}
          name="gender"
          label={t('board.wanted.gender')}
          none={t('common.all')}
          options={genders}
        />
      </Grid>
      {ranges.map((range) => (
        <Grid key={range[0]} minWidth={120}>
          {range.map((name) => (
            <NumberField key={name} control={control} name={name} label={t(`board.wanted.${name}`)} />
          ))}
        </Grid>
      ))}
    </FormSheet>
  );
}
