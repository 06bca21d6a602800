import type { Workplace } from '@csm/contract/schemas/promoters';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { call } from '@/api/client';
import { useLiveFeed } from '@/api/live-feed';
import { queryClient, wipeCache } from '@/api/query-cache';
import { i18n } from '@/i18n/i18n';
import { useAccount } from '@/session';
import { forgetScannerCode } from '@/store/scanner-code';
import { toast } from '@/store/toast';
import { useWorkplace } from '@/store/workplace';

import { useWrite, type Write } from './shared/use-write';

const workplacesKey = ['workplaces'] as const;

export const useWorkplaces = (): UseQueryResult<Workplace[]> =>
  useQuery({
    queryKey: workplacesKey,
    queryFn: async () => (await call('GET /me/promoters')).items,
    enabled: useAccount()?.roles.includes('promoter') ?? false,
  });

/** What was read for one promoter must not show under another, or stay with someone who has left its team. */
export function switchWorkplace(next: Workplace): void {
  useWorkplace.setState({ current: next });
  forgetScannerCode();
  void wipeCache();
}

/** Follows the server's list. A removal from a team closes the live feed, so each new connection reads it again. */
export function useWorkplaceSync(): void {
  const { data } = useWorkplaces();
  const connected = useLiveFeed(({ open }) => open);
  const inTeam = useWorkplace(({ current }) => !!current && current.role !== 'owner');

  useEffect(() => {
    if (connected && inTeam) void queryClient.invalidateQueries({ queryKey: workplacesKey });
  }, [connected, inTeam]);

  useEffect(() => {
    const { current } = useWorkplace.getState();
    const same = data?.find(({ id }) => id === current?.id);
    const next = same ?? data?.[0];
    if (!next) return;
    if (!current || same?.role === current.role) return void useWorkplace.setState({ current: next });
    if (!same) toast({ tone: 'info', message: i18n.t('account.team.left', { name: current.name }) });
    switchWorkplace(next);
  }, [data]);
}

export const useLeaveTeam = (): Write<string, void> =>
  useWrite((id) => call('DELETE /me/promoters/:id', { params: { id } }), { invalidates: [workplacesKey] });
