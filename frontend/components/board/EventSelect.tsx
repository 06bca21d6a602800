import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/forms';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useEvents } from '@/hooks/events';
import { useFormat } from '@/i18n/use-format';
import { useAllPages } from '@/hooks/shared/use-paged';

interface EventSelectProps {
  value: string | undefined;
  onChange: (eventId: string | undefined) => void;
  /** Offers "All events" too. */
  optional?: boolean;
}

/** A choice of the coming galas. */
export function EventSelect({ value, onChange, optional }: EventSelectProps): ReactNode {
  const { t } = useTranslation();
  const { shortDay } = useFormat();
  const { items, error } = useAllPages(useEvents());
  const failure = useFailureText(error);
  return (
    <Select
      icon="event"
      label={t('board.event')}
      none={optional ? t('board.allEvents') : undefined}
      options={items.map(({ id, name, startsAtLocal }) => ({
        value: id,
        label: `${name} · ${shortDay(startsAtLocal)}`,
      }))}
      value={value}
      error={items.length === 0 ? failure : undefined}
      onChange={(eventId) => onChange(eventId ?? undefined)}
    />
  );
}
