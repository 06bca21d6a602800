import { inTransaction, type Context } from '../../context';
import { announce } from '../../database/signals';

interface Choice {
  only?: string;
  except?: string;
}

/** Ends an account's sessions, and with them their live feeds in every process. Answers how many there were. */
export const endSessions = (ctx: Context, userId: string, { only, except }: Choice = {}): Promise<number> =>
  inTransaction(ctx, async ({ db }) => {
    let sessions = db.deleteFrom('sessions').where('userId', '=', userId);
    if (only) sessions = sessions.where('id', '=', only);
    if (except) sessions = sessions.where('id', '<>', except);
    const ended = (await sessions.returning('id').execute()).map(({ id }) => id);
    await announce(db, 'sessions', ended);
    return ended.length;
  });
