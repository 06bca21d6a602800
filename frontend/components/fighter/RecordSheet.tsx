import { recordInput, type FightRecord, type RecordInput } from '@csm/contract/schemas/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField, DateField, FormSheet, TextField, useForm } from '@/components/forms';
import { useSaveRecord } from '@/hooks/fighter';

import { useFighterOptions } from './options';

/** Changes an own record, or without one adds it. */
export function RecordSheet({ record, onClose }: { record?: FightRecord; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { results } = useFighterOptions();
  const { mutateAsync } = useSaveRecord(record?.id);
  const form = useForm({
    schema: recordInput,
    defaultValues: record ?? { date: '', opponentName: '', eventName: '', method: '' },
    onSubmit: (input) => mutateAsync(input).then(onClose),
  });
  const field = (name: keyof RecordInput) => ({
    control: form.control,
    name,
    label: t(`fighter.field.${name}`),
  });
  return (
    <FormSheet
      form={form}
      title={t(record ? 'fighter.records.edit' : 'fighter.records.add')}
      submit={{ label: t('common.save') }}
      onClose={onClose}
    >
      <DateField {...field('date')} />
      <TextField {...field('opponentName')} kind="name" autoComplete="off" />
      <TextField {...field('eventName')} />
      <ChipsField {...field('result')} single options={results} />
      <TextField {...field('method')} hint={t('fighter.records.methodHint')} />
    </FormSheet>
  );
}
