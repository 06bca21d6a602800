import {
  hashKey,
  onlineManager,
  useMutation,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { toast } from '@/store/toast';
import { isUnanswered, type ApiError } from '@/api/api-error';
import { EarlierTryCounted, repeatCount } from '@/api/idempotency';
import { i18n, type AppText } from '@/i18n/i18n';
import { haptics } from '@/platform/haptics';
import { queryClient } from '@/api/query-cache';
import { offlineError } from '@/api/transport';
import { useSession } from '@/session';

export type Write<Input = void, Reply = unknown> = UseMutationResult<Reply, ApiError, Input>;

/** The same write within this time of its success is the second half of a double tap. */
const DOUBLE_TAP_MS = 1000;

interface Options<Input, Reply, Created> {
  /** Reads whose key starts with one of these are fetched again. */
  invalidates?: readonly QueryKey[];
  /** The toast after a success. It is a key, so that it is translated when it shows. */
  done?: AppText;
  /** The toast when it had gone through before, if the general one does not say enough. */
  repeated?: AppText;
  onSuccess?: (reply: Reply, input: Input) => unknown;
  /**
   * For a write that creates a record. If its reply is lost, and it is sent again with edits, this saves them on the
   * record that the first try made. Without it the person is told that the first try had gone through.
   */
  amend?: (created: Created, input: Input) => Promise<Reply>;
}

/** A change on the server. `mutate` shows a failure as a toast; `mutateAsync` throws it, for a form to show. */
export function useWrite<Input = void, Reply = unknown, Created = Reply>(
  send: (input: Input) => Promise<Reply>,
  {
    invalidates = [],
    done,
    repeated = 'common.wentThrough',
    onSuccess,
    amend,
  }: Options<Input, Reply, Created> = {},
): Write<Input, Reply> {
  const lost = useRef<{ created?: Created }>(undefined);
  const lastTap = useRef<{ input: string; countsUntil: number }>(undefined);

  async function sendOrAmend(input: Input): Promise<Reply> {
    if (amend && lost.current?.created) return amend(lost.current.created, input);
    try {
      return await send(input);
    } catch (error) {
      if (isUnanswered(error)) lost.current ??= {};
      // A try that another form lost has made a record that is not this one's to change.
      if (!(error instanceof EarlierTryCounted && error.reply && amend && lost.current)) throw error;
      lost.current.created = error.reply as Created;
      return sendOrAmend(input);
    }
  }

  const mutation = useMutation({
    mutationFn: (input: Input) =>
      onlineManager.isOnline() ? sendOrAmend(input) : Promise.reject(offlineError()),
    onMutate: () => ({ holderId: useSession.getState().holderId, repeats: repeatCount() }),
    async onSuccess(reply, input, { holderId, repeats }) {
      lost.current = undefined;
      // The account has left meanwhile, and its answer must not put a record back on the device.
      if (holderId && holderId !== useSession.getState().holderId) return;
      haptics.success();
      if (done) toast(i18n.t(done));
      await onSuccess?.(reply, input);
      // After the caller's own toast, which would hide it.
      if (repeatCount() > repeats) setTimeout(() => toast({ message: i18n.t(repeated), tone: 'info' }));
    },
    // A refusal often means that the screen is out of date, and a call that timed out may still have counted.
    onSettled: () => invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey })),
  });
  const mutate: typeof mutation.mutate = (...call) => {
    const tap = { input: hashKey([call[0]]), countsUntil: Infinity };
    if (lastTap.current?.input === tap.input && Date.now() < lastTap.current.countsUntil) return;
    lastTap.current = tap;
    mutation.mutateAsync(...call).then(
      () => (tap.countsUntil = Date.now() + DOUBLE_TAP_MS),
      (error: ApiError) => {
        tap.countsUntil = 0;
        haptics.error();
        toast(error);
      },
    );
  };
  return { ...mutation, mutate };
}
