import type { WantedMailReceipt } from '@csm/contract/schemas/board';

import { atomically, type Context } from '../../context';
import { conflict } from '../../support/refusal';
import { inviteGymsToGala } from '../invitations/invite-gyms';
import { returnsAt, spend, type Allowance } from '../throttle/spend';
import { lockForEntries } from './gala-guards';

const onceAWeek = (eventId: string): Allowance => ({
  key: `fighters wanted ${eventId}`,
  limit: 1,
  perSeconds: 7 * 86_400,
  code: 'wanted_mail_sent',
});

export const nextWantedMailAt = (ctx: Context, eventId: string): Promise<string | null> =>
  returnsAt(ctx, onceAWeek(eventId));

export const mailFightersWanted = (ctx: Context, eventId: string): Promise<WantedMailReceipt> =>
  atomically(ctx, async (tx) => {
    await lockForEntries(tx, eventId, () => conflict('gala_not_published'));
    await spend(tx, onceAWeek(eventId));
    return { recipients: await inviteGymsToGala(tx, 'fightersWanted', eventId) };
  });
