import type { BoxesSnapshot, TicketBox } from '@csm/contract/schemas/boxes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, type IconName, Row } from '@/components/common';
import { space, useLayout } from '@/components/theme';
import { useChangeBox } from '@/hooks/boxes';

import { CapacitySheet } from './CapacitySheet';

export function BoxControls({ box, gala }: { box: TicketBox; gala: BoxesSnapshot['gala'] }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeBox(gala.id, box.ticketTypeId);
  const [resizing, setResizing] = useState(false);
  const { desktop } = useLayout();

  function control(icon: IconName, label: string, onPress: () => void, busy?: boolean): ReactNode {
    const name = `${label}: ${box.name}`;
    return desktop ? (
      <Button small writes variant="quiet" {...{ icon, label, onPress, busy }} aria-label={name} />
    ) : (
      <IconButton writes variant="washed" tone="accent" {...{ icon, onPress }} label={name} disabled={busy} />
    );
  }

  return (
    <Row
      wrap
      gap={desktop ? 'none' : 'sm'}
      style={desktop && { marginHorizontal: -space.md, marginBottom: -space.sm }}
    >
      {/* A pause only stops online sales, which a started gala and a hidden type do not have. */}
      {!gala.past &&
        !box.hidden &&
        control(
          box.paused ? 'play-arrow' : 'pause',
          t(box.paused ? 'boxes.resume' : 'boxes.pause'),
          () => change.mutate({ paused: !box.paused }),
          change.isPending,
        )}
      {control('event-seat', t('boxes.seats'), () => setResizing(true))}
      {resizing && <CapacitySheet eventId={gala.id} box={box} onClose={() => setResizing(false)} />}
    </Row>
  );
}
