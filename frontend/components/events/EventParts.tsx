import type { EventFacts, EventSummary } from '@csm/contract/schemas/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, breakable, Icon, type IconName, Picture, Row, Stack, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';

import { categoryIcons } from './categories';

export const POSTER_RATIO = 16 / 10;

export const isForSale = (event: EventSummary): boolean =>
  event.ticketsOnSale && event.fromPriceCents !== null;

export function usePrice(): (cents: number, currency: string) => string {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (cents, currency) => (cents === 0 ? t('events.free') : money(cents, currency));
}

export function SaleBadge({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation();
  if (event.status === 'cancelled')
    return <Badge tone="danger" icon="block" label={t('codes.galaStatus.cancelled')} />;
  if (isForSale(event)) return <Badge tone="accent" icon="confirmation-number" label={t('events.onSale')} />;
  return event.soldOut && <Badge tone="danger" icon="event-busy" label={t('events.soldOut')} />;
}

export function CategoryBadges({ event }: { event: EventFacts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {event.categories.map((category) => (
        <Badge
          key={category}
          tone="neutral"
          icon={categoryIcons[category]}
          label={t(`codes.category.${category}`)}
        />
      ))}
    </Row>
  );
}

export function FromPrice({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation();
  const price = usePrice();
  return (
    <Stack gap="none">
      <Text variant="tiny" tone="muted">
        {t('events.from')}
      </Text>
      <Text variant="section" tone="accent">
        {price(event.fromPriceCents ?? 0, event.currency)}
      </Text>
    </Stack>
  );
}

function Line({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size="small" tone="accent" />
      <Text variant="small" tone="muted" style={breakable}>
        {text}
      </Text>
    </Row>
  );
}

type EventPlace = Pick<EventFacts, 'startsAtLocal' | 'venueName' | 'city' | 'country'>;

export function WhenAndWhere({ event, brief }: { event: EventPlace; brief?: boolean }): ReactNode {
  const { venueTime, country } = useFormat();
  return (
    <Stack gap="xs">
      <Line icon="event" text={venueTime(event.startsAtLocal)} />
      <Line
        icon="place"
        text={`${event.venueName}, ${event.city}${brief ? '' : `, ${country(event.country)}`}`}
      />
    </Stack>
  );
}

/** Names a gala on a screen that is about something else, such as an order. */
export function EventStrip({
  event,
}: {
  event: EventPlace & Pick<EventFacts, 'name' | 'posterUrl'>;
}): ReactNode {
  return (
    <Row gap="md">
      <Picture uri={event.posterUrl} icon="sports-mma" size={72} />
      <Stack gap="xs" grow>
        <Text variant="card">{event.name}</Text>
        <WhenAndWhere brief event={event} />
      </Stack>
    </Row>
  );
}
