import type { GalaSummary } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FillBar, Picture, Row, Stack, Text } from '@/components/common';
import { Figure } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { AvailabilityBadge } from './AvailabilityBadge';
import { ShopBadge } from './ShopBadge';

export function GalaCard({ gala, onPress }: { gala: GalaSummary; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money, number, venueTime } = useFormat();
  const { sold, held, capacity } = gala;
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Row gap="md" align="start">
        <Picture uri={gala.posterUrl} icon="stadium" size={72} />
        <Stack gap="xs" grow>
          <Text variant="section">{gala.name}</Text>
          <Text
            variant="small"
            tone="muted"
          >{`${venueTime(gala.startsAtLocal)}\n${gala.venueName}, ${gala.city}`}</Text>
          <Row wrap gap="xs">
            <ShopBadge gala={gala} />
            {gala.status === 'published' && capacity > 0 && (
              <AvailabilityBadge stock={{ capacity, held, remaining: capacity - sold - held }} />
            )}
          </Row>
        </Stack>
      </Row>
      <Stack gap="sm">
        <Row wrap justify="between">
          <Figure caption={t('boxes.sold')} value={number(sold)} outOf={number(capacity)} />
          {gala.revenueCents !== undefined && (
            <Figure
              caption={t('boxes.revenue')}
              tone="accent"
              value={money(gala.revenueCents, gala.currency)}
            />
          )}
        </Row>
        <View aria-hidden>
          <FillBar label={t('boxes.soldOf', { sold, capacity })} value={sold} pending={held} max={capacity} />
        </View>
      </Stack>
    </Card>
  );
}
