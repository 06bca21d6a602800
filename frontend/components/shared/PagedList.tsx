import type { Page } from '@csm/contract/schemas/common';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type KeyboardEvent, type ReactNode, use, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button, Stack } from '@/components/common';
import { ListShiftContext, useListShift } from '@/components/common/list-shift';
import { type Space, space } from '@/components/theme';
import { isWithheld } from '@/api/api-error';

import { Empty, type EmptyProps } from './Empty';
import { ListScroller } from './ListScroller';
import { NotLoaded, type QueryState, StaleNotice } from './Loaded';
import { column, PageFrameContext } from './page-frame';
import { PullToRefresh } from './Refresh';
import { useRefetchOnReturn } from './use-refetch-on-return';

const WHOLE_LIST = 1_000_000;

export interface PagedQuery<Item>
  extends QueryState, Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage'> {
  data: { pages: Page<Item>[] } | undefined;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  /** A read that comes whole also gives `items`. */
  query: PagedQuery<Item> | (QueryState & { data: unknown });
  /** Replaces the query's own items, for a list that is merged or grouped on the device. */
  items?: Item[];
  keyOf: (item: Item, place: number) => string;
  /** Keeps rows of unlike shapes from being recycled into each other. */
  kindOf?: (item: Item) => string;
  /** Rows are recycled, so keep a row's state in the screen. */
  renderItem: (item: Item) => ReactNode;
  empty: EmptyProps;
  /** Scrolls with the list and stays while it loads: filters, a search box, totals. */
  header?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  gap?: Space;
}

/** Goes in a `Page` with `scroll={false}`. */
export function PagedList<Item>({
  query,
  items,
  keyOf,
  kindOf,
  renderItem,
  empty,
  header,
  skeleton,
  columns = 1,
  gap = 'md',
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { width, offerRefresh } = use(PageFrameContext);
  const { refetch } = query;
  const paged = 'fetchNextPage' in query ? query : undefined;
  const shown = isWithheld(query.error)
    ? undefined
    : (items ?? paged?.data?.pages.flatMap((page) => page.items));
  const shifted = useListShift(shown?.map(keyOf) ?? []);
  const gutter = space[gap] / 2;
  // A recycled row keeps its old place in a browser's page, where Tab would pass it by. So Tab ends the recycling.
  const [tabbed, setTabbed] = useState(false);
  const keys = { onKeyDown: ({ key }: KeyboardEvent) => key === 'Tab' && setTabbed(true) };

  const focused = useIsFocused();
  useRefetchOnReturn(query);
  useEffect(() => {
    offerRefresh?.({ refresh: refetch });
    return () => offerRefresh?.(undefined);
  }, [offerRefresh, refetch]);

  const list = (
    <FlashList
      key={columns}
      tabIndex={0}
      {...keys}
      drawDistance={tabbed ? WHOLE_LIST : undefined}
      renderScrollComponent={ListScroller}
      data={shown}
      numColumns={columns}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => (
        <View style={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom: space[gap] }}>
          <ListShiftContext value={shifted}>{renderItem(item)}</ListShiftContext>
        </View>
      )}
      ListHeaderComponent={
        <Stack style={{ paddingHorizontal: gutter, paddingTop: space.lg }}>
          {header}
          {shown && query.dataUpdatedAt > 0 && <StaleNotice query={query} />}
          <View />
        </Stack>
      }
      ListEmptyComponent={
        <View style={{ paddingHorizontal: gutter }}>
          {shown ? <Empty {...empty} /> : <NotLoaded query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: space.page }}>
          {paged?.hasNextPage && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              busy={paged.isFetchingNextPage}
              onPress={() => paged.fetchNextPage()}
            />
          )}
        </View>
      }
      onEndReached={() => {
        if (paged?.hasNextPage && !query.isFetching && !query.error) void paged.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...column(width), paddingHorizontal: space.page - gutter }}
    />
  );
  // A browser gives a covered screen no size. A list that measured its rows then would shrink, and lose its place.
  return <Freeze freeze={!focused && Platform.OS === 'web'}>{list}</Freeze>;
}
