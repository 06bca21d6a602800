import type { WantedFilters } from '@csm/contract/schemas/board';
import type { Category } from '@csm/contract/schemas/codes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSelect } from '@/components/board/EventSelect';
import { useBoardLabels } from '@/components/board/use-board-labels';
import { WantedFilterSheet } from '@/components/board/WantedFilterSheet';
import { Button, ChipRow, Row, Text } from '@/components/common';
import { categoryIcons, useCategoryOptions } from '@/components/events/categories';
import { Page, PagedList, RecordCard } from '@/components/shared';
import { useFightersWanted } from '@/hooks/board';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

export function FightersWanted({ route, navigation }: ScreenProps<'FightersWanted'>): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const words = useBoardLabels();
  const categories = useCategoryOptions();
  const eventId = route.params?.eventId;
  const [category, setCategory] = useState<Category>();
  const [filters, setFilters] = useState<WantedFilters>({});
  const [filtering, setFiltering] = useState(false);
  const query = useFightersWanted({ ...filters, eventId, category });
  const count = Object.values(filters).filter((value) => value !== undefined).length;

  return (
    <Page banner scroll={false} title={t('common.nav.wanted')} subtitle={t('board.wanted.subtitle')}>
      <PagedList
        query={query}
        // The rows have no id of their own, since that could lead to a person.
        keyOf={(_, place) => String(place)}
        gap="sm"
        header={
          <>
            <EventSelect
              optional
              value={eventId}
              onChange={(chosen) => navigation.setParams({ eventId: chosen })}
            />
            <ChipRow
              label={t('board.category')}
              options={[{ value: undefined, label: t('common.all') }, ...categories]}
              value={category}
              onChange={setCategory}
            />
            <Row wrap>
              <Button
                small
                variant="outline"
                icon="tune"
                label={
                  count > 0 ? t('board.wanted.filtersSet', { number: count }) : t('board.wanted.filters')
                }
                onPress={() => setFiltering(true)}
              />
              {count > 0 && (
                <Button small variant="quiet" label={t('common.clear')} onPress={() => setFilters({})} />
              )}
            </Row>
          </>
        }
        empty={{
          icon: 'person-search',
          title: t('board.wanted.empty'),
          message: t('board.wanted.emptyHint'),
        }}
        renderItem={(fighter) => (
          <RecordCard
            icon={categoryIcons[fighter.category]}
            title={words.build(fighter)}
            subtitle={words.division(fighter)}
          >
            <Row justify="between">
              <Text variant="small" tone="muted">
                {`${fighter.event.name}\n${day(fighter.event.startsAtLocal)}`}
              </Text>
              <Button
                small
                variant="outline"
                label={t('board.wanted.offer')}
                onPress={() => navigation.navigate('EnterFighters', { eventId: fighter.eventId })}
              />
            </Row>
          </RecordCard>
        )}
      />
      {filtering && (
        <WantedFilterSheet
          filters={filters}
          onClose={() => setFiltering(false)}
          onApply={(chosen) => {
            setFilters(chosen);
            setFiltering(false);
          }}
        />
      )}
    </Page>
  );
}
