import { dayInUtc } from '@csm/contract/rules/expiry';
import type { Ban } from '@csm/contract/schemas/fighters';
import { banInput, passportInput, type PassportInput } from '@csm/contract/schemas/registry';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Grid } from '@/components/common';
import { useFighterOptions } from '@/components/fighter/options';
import { PersonFields } from '@/components/fighter/PersonFields';
import { DateField, FormSheet, SelectField, TextField, useForm } from '@/components/forms';
import { useSaveBan, useSavePassport } from '@/hooks/operator';

interface SheetProps {
  licenceNumber: string;
  onClose: () => void;
}

export function PassportSheet({
  licenceNumber,
  saved,
  onClose,
}: SheetProps & { saved: PassportInput | null }): ReactNode {
  const { t } = useTranslation();
  const { medicals } = useFighterOptions();
  const { mutateAsync } = useSavePassport();
  const form = useForm({
    schema: passportInput,
    defaultValues: saved ?? {
      licenceNumber,
      firstName: '',
      lastName: '',
      birthDate: '',
      licenceValidUntil: '',
    },
    onSubmit: (input) => mutateAsync(input).then(onClose),
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t('operator.passport.sheet', { licenceNumber })}
      submit={{ label: t('common.save') }}
      onClose={onClose}
    >
      <PersonFields control={control} />
      <Grid gap="lg">
        <DateField control={control} name="licenceValidUntil" label={t('fighter.field.licenceValidUntil')} />
        <SelectField
          control={control}
          name="medicalStatus"
          label={t('fighter.field.medicalStatus')}
          options={medicals}
        />
      </Grid>
    </FormSheet>
  );
}

/** Corrects a ban, or without one adds it. */
export function BanSheet({ licenceNumber, saved, onClose }: SheetProps & { saved?: Ban }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useSaveBan(saved?.from);
  const form = useForm({
    schema: banInput,
    defaultValues: {
      licenceNumber,
      from: saved?.from ?? dayInUtc(new Date()),
      to: saved?.to ?? '',
      reason: saved?.reason ?? '',
    },
    onSubmit: (input) => mutateAsync(input).then(onClose),
  });
  // A phone's date picker cannot be emptied.
  const hasEnd = !!useWatch({ control: form.control, name: 'to' });
  const field = (name: 'from' | 'to' | 'reason') => ({
    control: form.control,
    name,
    label: t(`operator.ban.${name}`),
  });
  return (
    <FormSheet
      form={form}
      title={t(saved ? 'operator.ban.edit' : 'operator.ban.add')}
      submit={{ label: t('common.save') }}
      onClose={onClose}
    >
      <DateField {...field('from')} hint={saved ? undefined : t('operator.ban.fromHint')} />
      <DateField {...field('to')} hint={t('operator.ban.toHint')} />
      {hasEnd && (
        <Button
          small
          variant="quiet"
          label={t('operator.ban.noEnd')}
          onPress={() => form.setValue('to', '', { shouldDirty: true })}
        />
      )}
      <TextField {...field('reason')} hint={t('operator.ban.reasonHint')} />
    </FormSheet>
  );
}
