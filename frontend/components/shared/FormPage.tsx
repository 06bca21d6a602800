import type { ReactNode } from 'react';

import { type LoadedProps, NotLoaded, StaleNotice, useShownData } from './Loaded';
import { Page, type PageProps } from './Page';
import { PageNoticeContext } from './page-frame';
import { useRefetchOnReturn } from './use-refetch-on-return';

type FormPageProps<Data> = Omit<PageProps, 'children'> & Pick<LoadedProps<Data>, 'query' | 'children'>;

/** For a form with its Save in the foot bar: a page of its own while the record loads, then the child's. */
export function FormPage<Data>({ query, children, ...page }: FormPageProps<Data>): ReactNode {
  const data = useShownData(query, true);
  useRefetchOnReturn(query);
  if (data !== undefined) {
    return <PageNoticeContext value={<StaleNotice query={query} />}>{children(data)}</PageNoticeContext>;
  }
  return (
    <Page {...page}>
      <NotLoaded query={query} />
    </Page>
  );
}
