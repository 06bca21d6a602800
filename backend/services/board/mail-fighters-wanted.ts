import type { WantedMailReceipt } from '@csm/contract/schemas/board';

import { inTransaction, type Context } from '../../context';
import { conflict } from '../../support/refusal';
import { inviteGymsToGala } from '../invitations/invite-gyms';
import { rateLimitResetsAt, enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import { lockForEntries } from './gala-guards';

const onceAWeek = (eventId: string): RateLimit => ({
  key: `fighters wanted ${eventId}`,
  limit: 1,
  perSeconds: 7 * 86_400,
  code: 'wanted_mail_sent',
});

export const nextWantedMailAt = (ctx: Context, eventId: string): Promise<string | null> =>
  rateLimitResetsAt(ctx, onceAWeek(eventId));

export const mailFightersWanted = (ctx: Context, eventId: string): Promise<WantedMailReceipt> =>
  inTransaction(ctx, async (tx) => {
    await lockForEntries(tx, eventId, () => conflict('gala_not_published'));
    await enforceRateLimit(tx, onceAWeek(eventId));
    return { recipients: await inviteGymsToGala(tx, 'fightersWanted', eventId) };
  });
