import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/forms';
import { useGalas } from '@/hooks/galas';
import { useFormat } from '@/i18n/use-format';

interface GalaFilterProps {
  eventId: string | undefined;
  onChange: (eventId: string | undefined) => void;
}

export function GalaFilter({ eventId, onChange }: GalaFilterProps): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { items, hasNextPage, fetchNextPage } = useGalas();
  // A select cannot ask for more as it scrolls.
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, items.length]);
  return (
    <Select
      label={t('orders.gala')}
      icon="stadium"
      none={t('orders.allGalas')}
      options={items.map((gala) => ({ value: gala.id, label: `${gala.name} · ${day(gala.startsAtLocal)}` }))}
      value={eventId}
      onChange={(chosen) => onChange(chosen ?? undefined)}
    />
  );
}
