import { onlineManager, useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import type { ApiError } from '@/api/api-error';
import { i18n, type AppText } from '@/i18n/i18n';
import { haptics } from '@/platform/haptics';
import { queryClient } from '@/api/query-cache';
import { offlineError } from '@/api/transport';
import { useSession } from '@/session';

export type Write<Input = void, Reply = unknown> = UseMutationResult<Reply, ApiError, Input>;

interface Options<Input, Reply> {
  /** Reads whose key starts with one of these are fetched again. */
  invalidates?: readonly QueryKey[];
  /** The toast after a success. It is a key, so that it is translated when it shows. */
  done?: AppText;
  onSuccess?: (reply: Reply, input: Input) => unknown;
}

/** A change on the server. `mutate` shows a failure as a toast; `mutateAsync` throws it, for a form to show. */
export function useWrite<Input = void, Reply = unknown>(
  send: (input: Input) => Promise<Reply>,
  { invalidates = [], done, onSuccess }: Options<Input, Reply> = {},
): Write<Input, Reply> {
  const mutation = useMutation({
    mutationFn: (input: Input) => (onlineManager.isOnline() ? send(input) : Promise.reject(offlineError())),
    onMutate: () => useSession.getState().holderId,
    async onSuccess(reply, input, holderId) {
      // The account has left meanwhile, and its answer must not put a record back on the device.
      if (holderId && holderId !== useSession.getState().holderId) return;
      haptics.success();
      if (done) toast(i18n.t(done));
      await onSuccess?.(reply, input);
    },
    // A refusal often means that the screen is out of date, and a call that timed out may still have counted.
    onSettled: () => invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey })),
  });
  const mutate: typeof mutation.mutate = (...call) =>
    void mutation.mutateAsync(...call).catch((error: ApiError) => {
      haptics.error();
      toast(error);
    });
  return { ...mutation, mutate };
}
