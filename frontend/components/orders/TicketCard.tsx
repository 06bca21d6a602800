import { currentTickets } from '@csm/contract/rules/order-history';
import type { Order, Ticket } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Heading, Picture, QrCode, Row, Stack, Text } from '@/components/common';
import { radius, space, themed, useTheme } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';

const NOTCH = 20;

function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.perforation}>
      <View style={styles.notch} />
      <Row grow justify="between" gap="none">
        {Array.from({ length: 22 }, (_, place) => (
          <View key={place} style={styles.dash} />
        ))}
      </Row>
      <View style={styles.notch} />
    </Row>
  );
}

export function TicketCard({
  order,
  ticket,
  place,
}: {
  order: Order;
  ticket: Ticket;
  place: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { venueTime, clock } = useFormat();
  const styles = useStyles();
  const { event, promoter } = order;
  const title = t('checkout.ticket.title', { place: place + 1, total: currentTickets(order).length });
  const ink = ticket.void ? colors.text : colors.onBanner;
  return (
    <Card flush role="article" aria-label={title} style={styles.ticket}>
      <Row gap="md" style={[styles.head, ticket.void && styles.voidHead]}>
        <Stack gap="none" grow>
          <Text variant="caption" color={ink}>
            {title}
          </Text>
          <Heading variant="banner" color={ink}>
            {ticket.typeName}
          </Heading>
        </Stack>
        {promoter.ticketLogoUrl && (
          <Picture uri={promoter.ticketLogoUrl} label={promoter.name} size={48} fit="contain" />
        )}
      </Row>
      <Stack align="center" gap="sm" style={styles.code}>
        {ticket.void ? (
          <Badge tone="danger" icon="block" label={t('checkout.ticket.void')} />
        ) : (
          <>
            <QrCode value={ticket.code} label={t('checkout.ticket.qr', { place: place + 1 })} />
            <Text selectable variant="code" align="center">
              {ticket.shortCode.replace(/^.{5}/, '$& ')}
            </Text>
            {ticket.scannedAt && (
              <Badge
                tone="info"
                icon="done-all"
                label={t('checkout.ticket.scanned', { time: clock(ticket.scannedAt) })}
              />
            )}
          </>
        )}
      </Stack>
      <Perforation />
      <Stack gap="none" style={styles.stub}>
        <Text variant="card">{event.name}</Text>
        <Text variant="small" tone="muted">
          {`${venueTime(event.startsAtLocal)}\n${event.venueName}, ${event.city}`}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = themed(({ colors }) => ({
  // The notches are cut from the edge, which a border or shadow would close again.
  ticket: { borderWidth: 0, borderRadius: radius.sheet, boxShadow: 'none' },
  head: { paddingVertical: space.lg, paddingHorizontal: space.page, backgroundColor: colors.banner },
  voidHead: { backgroundColor: colors.hairline },
  code: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.lg },
  perforation: { marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill, backgroundColor: colors.page },
  dash: { width: 7, height: 2, backgroundColor: colors.hairline },
  stub: { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.lg },
}));
