import type { BoxesSnapshot, TicketBox } from '@csm/contract/schemas/boxes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Divider, Heading, Row, Stack, Text } from '@/components/common';
import { useChangeBox } from '@/hooks/boxes';
import { useFormat } from '@/hooks/useFormat';

import { AvailabilityBadge } from './AvailabilityBadge';
import { CapacitySheet } from './CapacitySheet';
import { LiveFigure } from './LiveFigure';
import { SeatFigures } from './SeatFigures';
import { SoldFigure } from './SoldFigure';
import { useFigureScale } from './use-figure-scale';

/** One ticket type. */
export function Box({ box, gala }: { box: TicketBox; gala: BoxesSnapshot['gala'] }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const scale = useFigureScale();
  const change = useChangeBox(gala.id, box.ticketTypeId);
  const [resizing, setResizing] = useState(false);
  const pauseLabel = t(box.paused ? 'boxes.resume' : 'boxes.pause');

  return (
    <Card role="group" aria-label={box.name} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Row wrap justify="between" align="start">
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Heading variant={scale.name}>{box.name}</Heading>
          <Text variant="small" tone="muted">
            {money(box.priceCents, gala.currency)}
          </Text>
        </Stack>
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          {box.hidden && <Badge tone="neutral" icon="visibility-off" label={t('boxes.state.hidden')} />}
          {box.paused && <Badge tone="info" icon="pause" label={t('boxes.state.paused')} />}
          <AvailabilityBadge stock={box} />
        </Row>
      </Row>
      <Stack>
        <SoldFigure stock={box} />
        <SeatFigures stock={box} />
        <Divider />
        <Row wrap justify="between">
          <LiveFigure
            size={scale.side}
            tone="accent"
            caption={t('boxes.revenue')}
            value={box.revenueCents}
            currency={gala.currency}
          />
          {gala.status !== 'cancelled' && gala.status !== 'finished' && (
            <Row wrap gap="none" style={{ flexShrink: 1 }}>
              {!gala.past && !box.hidden && (
                <Button
                  small
                  writes
                  variant="quiet"
                  icon={box.paused ? 'play-arrow' : 'pause'}
                  label={pauseLabel}
                  aria-label={`${pauseLabel}: ${box.name}`}
                  busy={change.isPending}
                  onPress={() => change.mutate({ paused: !box.paused })}
                />
              )}
              <Button
                small
                writes
                variant="quiet"
                icon="add"
                label={t('boxes.seats')}
                aria-label={`${t('boxes.seats')}: ${box.name}`}
                onPress={() => setResizing(true)}
              />
            </Row>
          )}
        </Row>
      </Stack>
      {resizing && <CapacitySheet eventId={gala.id} box={box} onClose={() => setResizing(false)} />}
    </Card>
  );
}
