import { useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';

export function useIsDemo(): boolean {
  const { data } = useQuery({
    queryKey: ['server'],
    queryFn: () => call('GET /health'),
    meta: { stored: true },
    staleTime: 60 * 60 * 1000,
  });
  return data?.mode === 'demo';
}
