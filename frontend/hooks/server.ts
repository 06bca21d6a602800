import type { Health } from '@csm/contract/schemas/server';
import { useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';

const useServer = (): Health | undefined =>
  useQuery({
    queryKey: ['server'],
    queryFn: () => call('GET /health'),
    meta: { stored: true },
    staleTime: 60 * 60 * 1000,
  }).data;

export const useIsDemo = (): boolean => useServer()?.mode === 'demo';

export const usePrivacyUrl = (): string | undefined => useServer()?.privacyUrl;
