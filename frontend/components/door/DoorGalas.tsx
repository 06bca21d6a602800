import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';
import { ListRow, ShortList } from '@/components/shared';
import { useDoorGalas } from '@/hooks/door';
import { useFormat } from '@/i18n/use-format';
import { useDoorPost } from '@/store/door';

export function DoorGalas({ scannerCode }: { scannerCode: string }): ReactNode {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  return (
    <Card title={t('door.galas.title')}>
      <ShortList
        query={useDoorGalas(scannerCode)}
        empty={{ icon: 'event-busy', title: t('door.galas.none'), message: t('door.galas.noneHint') }}
        renderItem={({ id, name, startsAtLocal, venueName }) => (
          <ListRow
            key={id}
            icon="event"
            title={name}
            subtitle={`${venueTime(startsAtLocal)} · ${venueName}`}
            onPress={() => useDoorPost.setState({ gala: { id, name } })}
          />
        )}
      />
    </Card>
  );
}
