import { resultTerms, type OfficialResult, type RegistryEntry } from '@csm/contract/schemas/registry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row } from '@/components/common';
import { useFighterOptions } from '@/components/fighter/options';
import { ChipsField, DateField, FormSheet, TextField, useForm } from '@/components/forms';
import { confirm, ListRow } from '@/components/shared';
import { useCorrectResult, useDeleteResult } from '@/hooks/operator';
import { useFormat } from '@/i18n/use-format';

interface ResultProps {
  licenceNumber: string;
  saved: OfficialResult;
}

function ResultSheet({ licenceNumber, saved, onClose }: ResultProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { results } = useFighterOptions();
  const { mutateAsync } = useCorrectResult(licenceNumber, saved.id);
  const form = useForm({
    schema: resultTerms,
    defaultValues: saved,
    onSubmit: (input) => mutateAsync(input).then(onClose),
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t('operator.result.edit')}
      submit={{ label: t('common.save') }}
      onClose={onClose}
    >
      <DateField control={control} name="date" label={t('fighter.field.date')} />
      <TextField
        control={control}
        name="opponent"
        kind="name"
        autoComplete="off"
        label={t('fighter.field.opponentName')}
      />
      <TextField control={control} name="event" label={t('fighter.field.eventName')} />
      <ChipsField
        control={control}
        name="result"
        single
        options={results}
        label={t('fighter.field.result')}
      />
      <TextField
        control={control}
        name="method"
        label={t('fighter.field.method')}
        hint={t('fighter.records.methodHint')}
      />
    </FormSheet>
  );
}

function ResultRow({ licenceNumber, saved }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const remove = useDeleteResult(licenceNumber);
  const [editing, setEditing] = useState(false);
  const name = `${saved.opponent}, ${day(saved.date)}`;
  const outcome = [t(`codes.result.${saved.result}`), saved.method].filter(Boolean).join(' · ');
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}`, small: true, writes: true });

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('operator.result.deleteTitle'),
      message: `${name}\n${t('operator.result.deleteMessage')}`,
      confirmLabel: t('fighter.records.delete'),
    };
    if (await confirm({ ...question, icon: 'delete-outline', danger: true })) remove.mutate(saved.id);
  }

  return (
    <>
      <ListRow
        title={saved.opponent}
        subtitle={`${day(saved.date)} · ${saved.event}\n${outcome}`}
        trailing={
          <Row>
            <Button {...named(t('common.edit'))} variant="outline" onPress={() => setEditing(true)} />
            <Button
              {...named(t('fighter.records.delete'))}
              variant="danger"
              busy={remove.isPending}
              onPress={askToDelete}
            />
          </Row>
        }
      />
      {editing && <ResultSheet {...{ licenceNumber, saved }} onClose={() => setEditing(false)} />}
    </>
  );
}

export function OfficialResults({ entry }: { entry: RegistryEntry }): ReactNode {
  const { t } = useTranslation();
  if (entry.results.length === 0) return null;
  return (
    <Card icon="emoji-events" title={t('operator.result.title')} gap="lg">
      {entry.results.map((saved) => (
        <ResultRow key={saved.id} licenceNumber={entry.licenceNumber} saved={saved} />
      ))}
    </Card>
  );
}
