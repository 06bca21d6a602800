import type { StoredPicture } from '@csm/contract/schemas/uploads';
import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/api/api-error';
import { fetchFile, upload } from '@/api/files';
import type { PickedFile } from '@/platform/pick-file';
import { queryClient } from '@/api/query-cache';

const mutationKey = ['picture'];

export const usePictureUpload = (
  endpoint: 'POST /pictures' | 'POST /fighter/photos' = 'POST /pictures',
): UseMutationResult<StoredPicture, ApiError, PickedFile> =>
  useMutation({ mutationKey, mutationFn: (file) => upload(endpoint, { file }) });

/** A form saved now would miss the picture. */
export const isUploadingPicture = (): boolean => queryClient.isMutating({ mutationKey }) > 0;

/** A URI to show for a picture that needs the bearer token, once it has arrived. */
export function usePrivatePicture(path: string | null | undefined): string | undefined {
  return useQuery({
    queryKey: ['private-picture', path],
    queryFn: path
      ? () =>
          fetchFile('GET /photos/:name', {
            params: { name: path.slice(path.lastIndexOf('/') + 1) },
            fileName: 'picture',
          })
      : skipToken,
    staleTime: 'static',
  }).data;
}
