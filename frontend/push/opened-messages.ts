import type { Notification } from '@csm/contract/schemas/notifications';
import pLimit from 'p-limit';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';
import { currentSignIn } from '@/session';

import { withAlertLog, type OpenedMessage } from './alert-log';
import type { Tap } from './system-alerts';

/** A phone can give a reminder before the server has written it. After this long, it never will. */
const AWAITED_MS = 24 * 60 * 60 * 1000;
const inTurn = pLimit(1);

/** Whether a tap was on this message. One on a reminder that the phone scheduled knows only its tag. */
export const isOpenedBy = ({ seq, tag }: Pick<Tap, 'seq' | 'tag'>, message: Notification): boolean =>
  seq === undefined ? tag !== undefined && tag === message.tag : seq === message.seq;

export const noteOpened = ({ seq, tag }: Tap): Promise<void> =>
  withAlertLog((log) => void (log.opened = [...(log.opened ?? []), { seq, tag, at: Date.now() }]));

const forget = (done: OpenedMessage): Promise<void> =>
  withAlertLog((log) => {
    log.opened = log.opened?.filter(({ seq, tag }) => seq !== done.seq || tag !== done.tag);
  });

function ignoreAbsent(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

/** Marks as read what was opened on this device, and answers if there was any. After a failure, the rest waits. */
export const reportOpened = (): Promise<boolean> =>
  inTurn(async () => {
    const signIn = await currentSignIn();
    const opened = (signIn && (await withAlertLog((log) => log.opened))) ?? [];
    const newest = opened.some(({ seq }) => seq === undefined)
      ? (await call('GET /notifications', { query: { limit: 200 } })).items
      : [];
    let reported = false;
    for (const entry of opened) {
      // The next account numbers its messages from 1 too.
      if (signIn !== (await currentSignIn())) break;
      const seq = entry.seq ?? newest.find((message) => isOpenedBy(entry, message))?.seq;
      if (seq !== undefined) {
        await call('POST /notifications/:seq/read', { params: { seq }, keyless: true }).catch(ignoreAbsent);
        reported = true;
      }
      if (seq !== undefined || Date.now() - entry.at > AWAITED_MS) await forget(entry);
    }
    return reported;
  });
