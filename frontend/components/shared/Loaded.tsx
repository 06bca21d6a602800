import { useIsRestoring, type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton, Stack } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { useOnline } from '@/api/use-online';
import { isWithheld } from '@/api/api-error';

import { Empty } from './Empty';
import { Notice } from './Notice';
import { useFailureText } from './use-failure-text';
import { type Refetchable, useRefetchOnReturn } from './use-refetch-on-return';

export type QueryState = Refetchable & Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'>;

export function NotOnDevice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty icon="cloud-off" tone="warning" title={t('common.offline')} message={t('common.offlineHint')} />
  );
}

/** What stands in for data that has not come: a skeleton, the offline view, or the failure with a retry. */
export function NotLoaded({ query, skeleton }: { query: QueryState; skeleton?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const failure = useFailureText(query.error);
  if (!online) return <NotOnDevice />;
  if (query.error && !query.isFetching) {
    return (
      <Empty
        icon="error-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={failure}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      {skeleton ?? [0, 1, 2].map((place) => <CardSkeleton key={place} />)}
    </Stack>
  );
}

/** Says how old the data on screen is, when it could not be renewed. */
export function StaleNotice({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const failure = useFailureText(query.error);
  const time = useFormat().clock(query.dataUpdatedAt);
  if (!online) return <Notice tone="warning" icon="cloud-off" message={t('common.offlineSince', { time })} />;
  if (!failure) return null;
  return (
    <Notice
      tone="warning"
      title={t('common.lastUpdated', { time })}
      message={failure}
      action={{ label: t('common.retry'), busy: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}

export interface LoadedProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  /** Waits for the server's answer even when there is a cached one, so that a form starts from it. */
  fresh?: boolean;
  children: (data: Data) => ReactNode;
}

/** The data that may be shown, if any. */
export function useShownData<Data>(query: LoadedProps<Data>['query'], fresh = false): Data | undefined {
  const [waiting, setWaiting] = useState(fresh);
  // No read starts before the device's copy is back, and that copy is no answer.
  const restoring = useIsRestoring();
  if (waiting && !restoring && !query.isFetching) setWaiting(false);
  return waiting || isWithheld(query.error) ? undefined : query.data;
}

export function Loaded<Data>({ query, skeleton, fresh, children }: LoadedProps<Data>): ReactNode {
  const data = useShownData(query, fresh);
  useRefetchOnReturn(query);
  if (data === undefined) return <NotLoaded query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}
