import type { EventDetail as Detail } from '@csm/contract/schemas/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Grid, Heading, Panel, Picture, SlideIn, Row, Stack, Text } from '@/components/common';
import { EventSkeleton } from '@/components/events/EventCard';
import {
  CategoryBadges,
  FromPrice,
  isForSale,
  POSTER_RATIO,
  SaleBadge,
} from '@/components/events/EventParts';
import { PromoterCard } from '@/components/events/PromoterCard';
import { TicketTypes } from '@/components/events/TicketTypes';
import { ListRow, Loaded, Notice, Page } from '@/components/shared';
import { radius, useLayout } from '@/components/theme';
import { useEvent, useIsKnownLinkCode } from '@/hooks/events';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

function Facts({ event }: { event: Detail }): ReactNode {
  const { t } = useTranslation();
  const { venueTime, country } = useFormat();
  return (
    <Card>
      <SaleBadge event={event} />
      <Heading variant="banner">{event.name}</Heading>
      <CategoryBadges event={event} />
      <Panel gap="md">
        <ListRow
          icon="event"
          title={venueTime(event.startsAtLocal)}
          subtitle={t('events.localTime', { city: event.city })}
        />
        <ListRow icon="place" title={event.venueName} subtitle={`${event.city}, ${country(event.country)}`} />
      </Panel>
    </Card>
  );
}

export function EventDetail({ route, navigation }: ScreenProps<'EventDetail'>): ReactNode {
  const { eventId, code } = route.params;
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const query = useEvent(eventId);
  const known = useIsKnownLinkCode(eventId, code);

  const offer = query.data && isForSale(query.data) && (
    <Row wrap justify="between">
      <FromPrice event={query.data} />
      <Button
        icon="confirmation-number"
        label={t('events.buy')}
        onPress={() => navigation.navigate('Checkout', { eventId, code: known === false ? undefined : code })}
      />
    </Row>
  );

  return (
    <Page
      width="browse"
      title={t('events.detail')}
      documentTitle={query.data?.name}
      onRefresh={query.refetch}
      foot={!desktop && offer}
    >
      <Loaded query={query} skeleton={<EventSkeleton />}>
        {(event) => (
          <SlideIn>
            <Grid minWidth={340} gap="lg">
              <Stack gap="lg">
                <Picture
                  uri={event.posterUrl}
                  label={t('events.poster', { name: event.name })}
                  icon="sports-mma"
                  fit="framed"
                  aspectRatio={POSTER_RATIO}
                  style={{ borderRadius: radius.sheet }}
                />
                {desktop && <PromoterCard promoter={event.promoter} />}
              </Stack>
              <Stack gap="lg">
                <Facts event={event} />
                {event.status === 'cancelled' ? (
                  <Notice tone="danger" title={t('events.cancelled')} message={t('events.cancelledHint')} />
                ) : (
                  <Card title={t('events.tickets')} icon="confirmation-number">
                    {known && <Notice icon="sports-mma" message={t('events.linked', { code })} />}
                    {known === false && <Notice tone="warning" message={t('events.unknownCode', { code })} />}
                    {desktop && offer && <Panel>{offer}</Panel>}
                    <TicketTypes types={event.ticketTypes} />
                    {!isForSale(event) && (
                      <Text variant="small" tone="muted">
                        {t(
                          event.past
                            ? 'events.salesEnded'
                            : event.soldOut
                              ? 'events.noneLeft'
                              : 'events.notOnSale',
                        )}
                      </Text>
                    )}
                  </Card>
                )}
                {!desktop && <PromoterCard promoter={event.promoter} />}
              </Stack>
            </Grid>
          </SlideIn>
        )}
      </Loaded>
    </Page>
  );
}
