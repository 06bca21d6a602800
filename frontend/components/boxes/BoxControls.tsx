import type { BoxesSnapshot, TicketBox } from '@csm/contract/schemas/boxes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/common';
import { space } from '@/components/theme';
import { useChangeBox } from '@/hooks/boxes';

import { CapacitySheet } from './CapacitySheet';

export function BoxControls({ box, gala }: { box: TicketBox; gala: BoxesSnapshot['gala'] }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeBox(gala.id, box.ticketTypeId);
  const [resizing, setResizing] = useState(false);
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${box.name}` });
  return (
    <Row wrap gap="none" style={{ flexShrink: 1, marginHorizontal: -space.md }}>
      {/* A pause only stops online sales, which a started gala and a hidden type do not have. */}
      {!gala.past && !box.hidden && (
        <Button
          small
          writes
          variant="quiet"
          icon={box.paused ? 'play-arrow' : 'pause'}
          {...named(t(box.paused ? 'boxes.resume' : 'boxes.pause'))}
          busy={change.isPending}
          onPress={() => change.mutate({ paused: !box.paused })}
        />
      )}
      <Button
        small
        writes
        variant="quiet"
        icon="add"
        {...named(t('boxes.seats'))}
        onPress={() => setResizing(true)}
      />
      {resizing && <CapacitySheet eventId={gala.id} box={box} onClose={() => setResizing(false)} />}
    </Row>
  );
}
