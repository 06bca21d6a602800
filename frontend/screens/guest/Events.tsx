import { categories } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, Heading, Row, Stack, Text } from '@/components/common';
import { useCategoryOptions } from '@/components/events/categories';
import { EventCard, EventSkeleton } from '@/components/events/EventCard';
import { Page, PagedList, RefreshButton } from '@/components/shared';
import { space, useLayout } from '@/components/theme';
import { useEvents } from '@/hooks/events';
import type { ScreenProps } from '@/routing/types';

export function Events({ route, navigation }: ScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const { columns, phone } = useLayout();
  const category = categories.find((known) => known === route.params?.category);
  const events = useEvents(category);
  const options = [{ value: undefined, label: t('common.all') }, ...useCategoryOptions()];

  const header = (
    <Stack style={{ paddingTop: phone ? space.none : space.md }}>
      <Row>
        <Stack gap="xs" grow>
          <Heading level={1} variant={phone ? 'page' : 'hero'}>
            {t('events.title')}
          </Heading>
          <Text variant={phone ? 'small' : 'body'} tone="muted">
            {t('events.subtitle')}
          </Text>
        </Stack>
        <RefreshButton onRefresh={() => events.refetch()} />
      </Row>
      <ChipRow
        label={t('events.category')}
        options={options}
        value={category}
        onChange={(chosen) => navigation.setParams({ category: chosen })}
      />
    </Stack>
  );

  return (
    <Page bare scroll={false} width="browse" title={t('events.title')}>
      <PagedList
        query={events}
        header={header}
        columns={columns}
        gap="lg"
        keyOf={(event) => event.id}
        renderItem={(event) => (
          <EventCard event={event} onBuy={() => navigation.navigate('Checkout', { eventId: event.id })} />
        )}
        skeleton={[0, 1].map((row) => (
          <Row key={row} gap="lg">
            {Array.from({ length: columns }, (_, place) => (
              <EventSkeleton key={place} />
            ))}
          </Row>
        ))}
        empty={{
          icon: 'event-busy',
          title: t('events.empty.title'),
          message: t(category ? 'events.empty.inCategory' : 'events.empty.message'),
          action: category && {
            label: t('events.empty.showAll'),
            onPress: () => navigation.setParams({ category: undefined }),
          },
        }}
      />
    </Page>
  );
}
