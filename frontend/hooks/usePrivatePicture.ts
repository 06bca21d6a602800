import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchFile } from '@/api/files';

/** A URI to show for a picture that needs the bearer token, once it has arrived. */
export function usePrivatePicture(path: string | null | undefined): string | undefined {
  return useQuery({
    queryKey: ['private-picture', path],
    queryFn: path ? () => fetchFile(path.replace(/^\/api\//, '/'), 'picture') : skipToken,
    staleTime: 'static',
    meta: { stored: false },
  }).data;
}
