import type { FightResult } from '@csm/contract/schemas/codes';
import type { FightRecord } from '@csm/contract/schemas/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';
import { RecordSheet } from '@/components/fighter/RecordSheet';
import { confirm, Page, PagedList, RecordCard } from '@/components/shared';
import { useDeleteRecord, useFighter, useRecords } from '@/hooks/fighter';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

const resultLooks: Record<FightResult, BadgeLook> = {
  win: { tone: 'accent', icon: 'emoji-events' },
  loss: { tone: 'danger', icon: 'trending-down' },
  draw: { tone: 'neutral', icon: 'drag-handle' },
  nc: { tone: 'neutral', icon: 'remove-circle-outline' },
};

function FightCard({ record, onEdit }: { record: FightRecord; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { mutate } = useDeleteRecord();
  const own = record.source === 'self';
  const named = (label: string) => ({
    label,
    'aria-label': `${label}: ${record.opponentName}`,
    writes: true,
  });

  async function remove(): Promise<void> {
    const question = {
      title: t('fighter.records.deleteTitle'),
      message: `${record.opponentName}, ${day(record.date)}`,
    };
    if (
      await confirm({
        ...question,
        icon: 'delete-outline',
        danger: true,
        confirmLabel: t('fighter.records.delete'),
      })
    )
      mutate(record.id);
  }

  return (
    <RecordCard
      {...resultLooks[record.result]}
      title={record.opponentName}
      subtitle={`${record.eventName}\n${day(record.date)}`}
      trailing={
        own ? (
          <Badge tone="neutral" icon="edit" label={t('fighter.records.self')} />
        ) : (
          <Badge tone="info" icon="verified" label={t('fighter.records.official')} />
        )
      }
      facts={[
        { caption: t('fighter.field.result'), value: t(`codes.result.${record.result}`) },
        !!record.method && { caption: t('fighter.field.method'), value: record.method },
      ]}
      actions={[
        own && { ...named(t('common.edit')), variant: 'outline', onPress: onEdit },
        own && { ...named(t('fighter.records.delete')), variant: 'danger', onPress: remove },
      ]}
    />
  );
}

export function Records({ navigation }: ScreenProps<'Records'>): ReactNode {
  const { t } = useTranslation();
  const query = useRecords();
  const needsProfile = useFighter().data === null;
  const [open, setOpen] = useState<{ record?: FightRecord }>();
  const add = {
    label: t('fighter.records.add'),
    icon: 'add',
    writes: true,
    onPress: () => setOpen({}),
  } as const;
  return (
    <Page title={t('common.nav.records')} scroll={false} actions={[query.items.length > 0 && add]}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(record) => <FightCard record={record} onEdit={() => setOpen({ record })} />}
        empty={{
          icon: 'emoji-events',
          title: t('fighter.records.none'),
          message: t(needsProfile ? 'fighter.records.needsProfile' : 'fighter.records.noneHint'),
          action: needsProfile
            ? { label: t('fighter.openProfile'), onPress: () => navigation.navigate('FighterProfile') }
            : add,
        }}
      />
      {open && <RecordSheet record={open.record} onClose={() => setOpen(undefined)} />}
    </Page>
  );
}
