import type { Revocation } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import { announce } from '../../database/signals';

/** How long a device can still learn why its session was ended. */
export const REVOCATION_DAYS = 365;

interface Ending {
  only?: string;
  except?: string;
  /** What the devices are told, which then drop the account's tickets. With null they take it for an expiry. */
  reason: Revocation | null;
}

/** Ends an account's sessions, and with them their live feeds in every process. Answers how many there were. */
export const endSessions = (
  ctx: Context,
  userId: string,
  { only, except, reason }: Ending,
): Promise<number> =>
  inTransaction(ctx, async ({ db, clock }) => {
    let sessions = db.deleteFrom('sessions').where('userId', '=', userId);
    if (only) sessions = sessions.where('id', '=', only);
    if (except) sessions = sessions.where('id', '<>', except);
    const ended = await sessions.returning(['id', 'familyDigest']).execute();
    if (reason && ended.length > 0) {
      await db
        .insertInto('revokedSessions')
        .values(ended.map(({ familyDigest }) => ({ familyDigest, reason, revokedAt: clock.now() })))
        .execute();
    }
    await announce(
      db,
      'sessions',
      ended.map(({ id }) => id),
    );
    return ended.length;
  });
