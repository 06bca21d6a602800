import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';

import { Empty, type EmptyProps } from './Empty';
import { Loaded } from './Loaded';
import type { PagedQuery } from './PagedList';

interface ShortListProps<Item> {
  query: PagedQuery<Item>;
  /** Gives each row its `key`. */
  renderItem: (item: Item) => ReactNode;
  empty: EmptyProps;
}

/** A paged list inside something that scrolls by itself, such as a sheet. */
export function ShortList<Item>({ query, renderItem, empty }: ShortListProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <>
          {pages[0]?.items.length === 0 && <Empty {...empty} />}
          {pages.flatMap((page) => page.items).map(renderItem)}
          {query.hasNextPage && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
