import { onlineManager, useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { toast } from '@/store/toast';
import { ApiError } from '@/api/api-error';
import { EarlierTryCounted, repeatCount } from '@/api/idempotency';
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
  /**
   * For a write that creates a record. If its reply is lost, and it is sent again with edits, this saves them on the
   * record that the first try made. Without it the person is told that the first try had gone through.
   */
  amend?: (created: Reply, input: Input) => Promise<Reply>;
}

/** A change on the server. `mutate` shows a failure as a toast; `mutateAsync` throws it, for a form to show. */
export function useWrite<Input = void, Reply = unknown>(
  send: (input: Input) => Promise<Reply>,
  { invalidates = [], done, onSuccess, amend }: Options<Input, Reply> = {},
): Write<Input, Reply> {
  const unanswered = useRef(false);

  async function attempt(input: Input): Promise<Reply> {
    if (!onlineManager.isOnline()) throw offlineError();
    try {
      const reply = await send(input);
      unanswered.current = false;
      return reply;
    } catch (error) {
      // The lost try may also be another form's, whose record is not this one's to change.
      if (error instanceof EarlierTryCounted && error.reply && amend && unanswered.current) {
        return amend(error.reply as Reply, input);
      }
      unanswered.current ||= error instanceof ApiError && (error.status === 0 || error.status >= 500);
      throw error;
    }
  }

  const mutation = useMutation({
    mutationFn: attempt,
    onMutate: () => ({ holderId: useSession.getState().holderId, repeats: repeatCount() }),
    async onSuccess(reply, input, { holderId, repeats }) {
      // The account has left meanwhile, and its answer must not put a record back on the device.
      if (holderId && holderId !== useSession.getState().holderId) return;
      haptics.success();
      if (done) toast(i18n.t(done));
      const outcome = onSuccess?.(reply, input);
      // After `onSuccess`, whose own toast would hide it.
      if (repeatCount() > repeats) toast({ message: i18n.t('common.wentThrough'), tone: 'info' });
      await outcome;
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
