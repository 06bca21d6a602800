import type { StoredPicture } from '@csm/contract/schemas/uploads';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import type { PickedFile } from '@/lib/pick-file';
import { queryClient } from '@/lib/query-cache';
import { uploadPicture } from '@/services/uploads';

const mutationKey = ['picture'];

export const usePictureUpload = (
  mutationFn = uploadPicture,
): UseMutationResult<StoredPicture, ApiError, PickedFile> => useMutation({ mutationKey, mutationFn });

/** A form saved now would miss the picture. */
export const isUploadingPicture = (): boolean => queryClient.isMutating({ mutationKey }) > 0;
