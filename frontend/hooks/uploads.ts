import type { StoredPicture } from '@csm/contract/schemas/uploads';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/api/api-error';
import type { PickedFile } from '@/platform/pick-file';
import { queryClient } from '@/api/query-cache';
import { uploadPicture } from '@/services/uploads';

const mutationKey = ['picture'];

export const usePictureUpload = (
  mutationFn = uploadPicture,
): UseMutationResult<StoredPicture, ApiError, PickedFile> => useMutation({ mutationKey, mutationFn });

/** A form saved now would miss the picture. */
export const isUploadingPicture = (): boolean => queryClient.isMutating({ mutationKey }) > 0;
