import { useQuery } from '@tanstack/react-query';

import { readHealth } from '@/services/server';

export function useIsDemo(): boolean {
  const { data } = useQuery({ queryKey: ['server'], queryFn: readHealth, staleTime: 60 * 60 * 1000 });
  return data?.mode === 'demo';
}
