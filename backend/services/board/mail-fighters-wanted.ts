import type { WantedMailReceipt } from '@csm/contract/schemas/board';

import { atomically, type Context } from '../../context';
import { readersOfWantedMail } from '../../mail/letters/board';
import { queueMail } from '../../mail/queue-mail';
import { conflict } from '../../support/refusal';
import { returnsAt, spend, type Allowance } from '../throttle/spend';
import { lockBoard, lockForEntries } from './gala-guards';

const onceAWeek = (eventId: string): Allowance => ({
  key: `fighters wanted ${eventId}`,
  limit: 1,
  perSeconds: 7 * 86_400,
  code: 'wanted_mail_sent',
});

export const nextWantedMailAt = (ctx: Context, eventId: string): Promise<string | null> =>
  returnsAt(ctx, onceAWeek(eventId));

/** One mail per person, however many gyms they manage. */
export const mailFightersWanted = (ctx: Context, eventId: string): Promise<WantedMailReceipt> =>
  atomically(ctx, async (tx) => {
    if ((await lockBoard(tx, eventId)).status === 'draft') throw conflict('gala_not_published');
    await lockForEntries(tx, eventId);
    await spend(tx, onceAWeek(eventId));
    const readers = await readersOfWantedMail(tx);
    await queueMail(
      tx,
      'fightersWanted',
      readers.map(({ id }) => ({ userId: id, eventId })),
    );
    return { recipients: readers.length };
  });
