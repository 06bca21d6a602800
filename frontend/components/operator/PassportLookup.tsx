import type { Ban } from '@csm/contract/schemas/fighters';
import { licenceParams, type RegistryEntry } from '@csm/contract/schemas/registry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Stack } from '@/components/common';
import { BanNotice } from '@/components/fighter/Standing';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { confirm, Loaded, Notice, RecordCard } from '@/components/shared';
import { useLiftBan, useRegistryEntry, useUndoClaim } from '@/hooks/operator';
import { useFormat } from '@/i18n/use-format';

import { OfficialResults } from './OfficialResults';
import { BanSheet, PassportSheet } from './RegistrySheets';

type Open = { sheet: 'passport' } | { sheet: 'ban'; saved?: Ban };

function EntryCard({ entry, open }: { entry: RegistryEntry; open: (sheet: Open) => void }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { licenceNumber, claimedBy } = entry;
  const lift = useLiftBan(licenceNumber);
  const undo = useUndoClaim();
  const name = `${entry.firstName} ${entry.lastName}`;

  async function askToLift(from: string): Promise<void> {
    const question = { title: t('operator.ban.liftTitle', { name }), message: t('operator.ban.liftMessage') };
    if (await confirm({ ...question, icon: 'gavel', confirmLabel: t('operator.ban.lift') }))
      lift.mutate(from);
  }

  async function askToUndo(): Promise<void> {
    const question = {
      title: t('operator.claim.title'),
      message: t('operator.claim.message', { email: claimedBy }),
    };
    if (
      await confirm({ ...question, icon: 'link-off', danger: true, confirmLabel: t('operator.claim.undo') })
    )
      undo.mutate(licenceNumber);
  }

  return (
    <RecordCard
      icon="badge"
      title={name}
      subtitle={`${licenceNumber} · ${claimedBy ?? t('gym.roster.noAccount')}`}
      facts={[
        { caption: t('fighter.field.birthDate'), value: day(entry.birthDate) },
        { caption: t('fighter.field.gender'), value: t(`codes.gender.${entry.gender}`) },
        { caption: t('fighter.expiry.validUntil'), value: day(entry.licenceValidUntil) },
        { caption: t('fighter.field.medicalStatus'), value: t(`codes.medical.${entry.medicalStatus}`) },
      ]}
      actions={[
        {
          label: t('common.edit'),
          variant: 'outline',
          writes: true,
          onPress: () => open({ sheet: 'passport' }),
        },
        {
          label: t('operator.ban.add'),
          variant: 'outline',
          writes: true,
          onPress: () => open({ sheet: 'ban' }),
        },
        !!claimedBy && {
          label: t('operator.claim.undo'),
          variant: 'danger',
          writes: true,
          onPress: askToUndo,
        },
      ]}
    >
      {entry.bans.map((ban) => (
        <Stack key={ban.from} gap="sm">
          <BanNotice ban={ban} />
          <Row wrap justify="end">
            <Button
              small
              writes
              variant="quiet"
              label={t('operator.ban.edit')}
              onPress={() => open({ sheet: 'ban', saved: ban })}
            />
            <Button
              small
              writes
              variant="quiet"
              label={t('operator.ban.lift')}
              onPress={() => askToLift(ban.from)}
            />
          </Row>
        </Stack>
      ))}
    </RecordCard>
  );
}

function Entry({ licenceNumber }: { licenceNumber: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRegistryEntry(licenceNumber);
  const [open, setOpen] = useState<Open>();
  const sheet = { licenceNumber, onClose: () => setOpen(undefined) };
  return (
    <Loaded query={query}>
      {(entry) => (
        <>
          {entry ? (
            <EntryCard entry={entry} open={setOpen} />
          ) : (
            <Notice
              message={t('operator.passport.unknown', { licenceNumber })}
              action={{
                label: t('operator.passport.add'),
                writes: true,
                onPress: () => setOpen({ sheet: 'passport' }),
              }}
            />
          )}
          {entry && <OfficialResults entry={entry} />}
          {open?.sheet === 'passport' && <PassportSheet {...sheet} saved={entry} />}
          {open?.sheet === 'ban' && <BanSheet {...sheet} saved={open.saved} />}
        </>
      )}
    </Loaded>
  );
}

/** A passport is looked up before it is entered, so that a new one never overwrites another unseen. */
export function PassportLookup(): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<{ licenceNumber: string }>();
  const form = useForm({ schema: licenceParams, defaultValues: { licenceNumber: '' }, onSubmit: setAsked });
  return (
    <>
      <Card icon="manage-search" title={t('operator.passport.title')} subtitle={t('operator.passport.hint')}>
        <Form form={form}>
          <TextField
            control={form.control}
            name="licenceNumber"
            kind="code"
            label={t('fighter.field.licenceNumber')}
          />
          <SubmitButton form={form} icon="search" label={t('operator.passport.lookUp')} />
        </Form>
      </Card>
      {asked && <Entry key={asked.licenceNumber} licenceNumber={asked.licenceNumber} />}
    </>
  );
}
