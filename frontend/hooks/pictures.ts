import type { StoredPicture } from '@csm/contract/schemas/uploads';
import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/api/api-error';
import { fetchFile } from '@/api/files';
import type { PickedFile } from '@/platform/pick-file';
import { queryClient } from '@/api/query-cache';
import { uploadPicture } from '@/services/uploads';

const mutationKey = ['picture'];

export const usePictureUpload = (
  mutationFn = uploadPicture,
): UseMutationResult<StoredPicture, ApiError, PickedFile> => useMutation({ mutationKey, mutationFn });

/** A form saved now would miss the picture. */
export const isUploadingPicture = (): boolean => queryClient.isMutating({ mutationKey }) > 0;

/** A URI to show for a picture that needs the bearer token, once it has arrived. */
export function usePrivatePicture(path: string | null | undefined): string | undefined {
  return useQuery({
    queryKey: ['private-picture', path],
    queryFn: path ? () => fetchFile(path.replace(/^\/api\//, '/'), 'picture') : skipToken,
    staleTime: 'static',
    meta: { stored: false },
  }).data;
}
