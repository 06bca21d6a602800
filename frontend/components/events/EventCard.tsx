import type { EventSummary } from '@csm/contract/schemas/events';
import { useLinkProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Picture, Row, Skeleton, Stack, Text, Touchable } from '@/components/common';
import { sizes, space } from '@/components/theme';

import { CategoryBadges, FromPrice, isForSale, POSTER_RATIO, SaleBadge, WhenAndWhere } from './EventParts';

interface EventCardProps {
  event: EventSummary;
  onBuy: () => void;
}

export function EventCard({ event, onBuy }: EventCardProps): ReactNode {
  const { t } = useTranslation();
  const link = useLinkProps({ screen: 'EventDetail', params: { eventId: event.id } });
  return (
    <Card flush role="article" aria-label={event.name} style={styles.grow}>
      <Touchable {...link} style={styles.grow}>
        <Picture
          uri={event.posterUrl}
          icon="sports-mma"
          fit="framed"
          aspectRatio={POSTER_RATIO}
          style={styles.poster}
        />
        <Stack gap="sm" style={styles.facts}>
          <Text variant="section">{event.name}</Text>
          <WhenAndWhere event={event} />
          <CategoryBadges event={event} />
        </Stack>
        <View style={styles.badge}>
          <SaleBadge event={event} />
        </View>
      </Touchable>
      <Stack style={styles.foot}>
        <Divider />
        <Row wrap justify="between" style={styles.offer}>
          {isForSale(event) ? (
            <>
              <FromPrice event={event} />
              <Button
                small
                label={t('events.buy')}
                aria-label={`${t('events.buy')}: ${event.name}`}
                onPress={onBuy}
              />
            </>
          ) : (
            <Text variant="small" tone="muted">
              {t(event.soldOut ? 'events.noneLeft' : 'events.notOnSale')}
            </Text>
          )}
        </Row>
      </Stack>
    </Card>
  );
}

export function EventSkeleton(): ReactNode {
  return (
    <Card style={styles.skeleton}>
      <Skeleton height={170} />
      <Skeleton width="70%" height={20} />
      <Skeleton width="45%" />
      <Skeleton width="60%" />
      <Skeleton height={sizes.target} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  skeleton: { flexGrow: 1, flexBasis: 0, minHeight: 340 },
  poster: { borderRadius: 0 },
  badge: { position: 'absolute', top: space.md, left: space.md, right: space.md },
  facts: { padding: space.lg, paddingBottom: space.md },
  foot: { paddingHorizontal: space.lg, paddingBottom: space.md },
  offer: { minHeight: sizes.target },
});
