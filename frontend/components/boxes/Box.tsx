import { availabilityOf } from '@csm/contract/rules/box-state';
import type { BoxesSnapshot, TicketBox } from '@csm/contract/schemas/boxes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Heading, Row, Stack, Text } from '@/components/common';
import { space, useLayout, useTheme } from '@/components/theme';
import { useFormat } from '@/i18n/use-format';

import { AvailabilityBadge } from './AvailabilityBadge';
import { BoxControls } from './BoxControls';
import { LiveFigure } from './LiveFigure';
import { SeatFigures } from './SeatFigures';
import { SoldFigure } from './SoldFigure';
import { useFigureScale } from './use-figure-scale';

const NARROW = 440;

/** One ticket type: tall where many stand side by side, and otherwise low, so that more fit the screen. */
export function Box({ box, gala }: { box: TicketBox; gala: BoxesSnapshot['gala'] }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { colors, tones } = useTheme();
  const { desktop } = useLayout();
  const scale = useFigureScale();
  const availability = availabilityOf(box);
  // A ring is seen from further away than a badge.
  const ring =
    availability !== 'available' && (availability === 'soldOut' ? tones.danger.text : colors.amber);
  const [width, setWidth] = useState(0);
  const tall = desktop && (scale.far || width < NARROW);
  const large = scale.far;
  const controls = (gala.status === 'draft' || gala.status === 'published') && (
    <BoxControls box={box} gala={gala} />
  );
  const revenue = (
    <LiveFigure
      size={scale.period}
      tone="accent"
      caption={t('boxes.revenue')}
      value={box.revenueCents}
      currency={gala.currency}
    />
  );

  return (
    <Card
      role="group"
      aria-label={box.name}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      style={[{ flexGrow: 1 }, !!ring && { borderColor: ring, boxShadow: `0 0 0 1px ${ring}` }]}
    >
      <Row align="start" style={{ flexGrow: 1 }}>
        <Stack gap="none" grow>
          <Heading variant={scale.name}>{box.name}</Heading>
          <Row wrap style={{ minHeight: space.xl, rowGap: space.xs }}>
            <Text variant={large ? 'section' : 'small'} tone="muted">
              {money(box.priceCents, gala.currency)}
            </Text>
            {box.hidden && (
              <Badge large={large} tone="neutral" icon="visibility-off" label={t('boxes.state.hidden')} />
            )}
            {box.paused && <Badge large={large} tone="info" icon="pause" label={t('boxes.state.paused')} />}
            <AvailabilityBadge large={large} stock={box} />
          </Row>
        </Stack>
        {!tall && controls}
      </Row>
      <Row wrap justify="between" align="start">
        <SoldFigure stock={box} size={scale.lead} />
        {!tall && revenue}
      </Row>
      <SeatFigures size={scale.side} stock={box} />
      {tall && (
        <>
          <Divider />
          <Stack gap="none">
            {revenue}
            {controls}
          </Stack>
        </>
      )}
    </Card>
  );
}
