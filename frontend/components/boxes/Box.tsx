import { availabilityOf } from '@csm/contract/rules/box-state';
import type { BoxesSnapshot, TicketBox } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Heading, Row, Stack, Text } from '@/components/common';
import { space, useTheme } from '@/components/theme';
import { useFormat } from '@/hooks/useFormat';

import { AvailabilityBadge, availabilityLooks } from './AvailabilityBadge';
import { BoxControls } from './BoxControls';
import { LiveFigure } from './LiveFigure';
import { SeatFigures } from './SeatFigures';
import { SoldFigure } from './SoldFigure';
import { useFigureScale } from './use-figure-scale';

/** One ticket type. */
export function Box({ box, gala }: { box: TicketBox; gala: BoxesSnapshot['gala'] }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { tones } = useTheme();
  const scale = useFigureScale();
  const availability = availabilityOf(box);
  // A ring is seen from further away than a badge.
  const ring = availability !== 'available' && tones[availabilityLooks[availability].tone].text;
  const Foot = scale.far ? Stack : Row;

  return (
    <Card
      role="group"
      aria-label={box.name}
      style={[{ flexGrow: 1 }, !!ring && { borderColor: ring, boxShadow: `0 0 0 1px ${ring}` }]}
    >
      <Stack gap="none" style={{ flexGrow: 1 }}>
        <Heading variant={scale.name}>{box.name}</Heading>
        <Row wrap gap="xs" style={{ minHeight: space.xl }}>
          <Text variant="small" tone="muted" style={{ flexGrow: 1 }}>
            {money(box.priceCents, gala.currency)}
          </Text>
          {box.hidden && <Badge tone="neutral" icon="visibility-off" label={t('boxes.state.hidden')} />}
          {box.paused && <Badge tone="info" icon="pause" label={t('boxes.state.paused')} />}
          <AvailabilityBadge stock={box} />
        </Row>
      </Stack>
      <SoldFigure stock={box} size={scale.lead} />
      <SeatFigures stock={box} />
      <Divider />
      <Foot gap="xs" justify="between" style={!scale.far && { flexWrap: 'wrap' }}>
        <LiveFigure
          size={scale.side}
          tone="accent"
          caption={t('boxes.revenue')}
          value={box.revenueCents}
          currency={gala.currency}
        />
        {(gala.status === 'draft' || gala.status === 'published') && <BoxControls box={box} gala={gala} />}
      </Foot>
    </Card>
  );
}
