import type { Page } from '@csm/contract/schemas/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

export type Paged<Item, Reply = Page<Item>> = UseInfiniteQueryResult<InfiniteData<Reply>> & { items: Item[] };

interface Options {
  refetchInterval?: number;
  /** Leaves the previous list on screen while the one for a new key loads, as a search does. */
  keepPrevious?: boolean;
  meta?: { stored: boolean };
}

/** Reads an `{items, next}` list page by page. */
export function usePaged<Reply extends Page<unknown>>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined) => Promise<Reply>,
  { keepPrevious, ...options }: Options = {},
): Paged<Reply['items'][number], Reply> {
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  return { ...query, items };
}

/** Reads on to the last page, for a list to choose from. */
export function useAllPages<Item>(query: Paged<Item>): Paged<Item> {
  const { hasNextPage, isFetching, error, fetchNextPage, dataUpdatedAt } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage, dataUpdatedAt]);
  return query;
}
