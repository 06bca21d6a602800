import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import type { Actor } from '../../policies/actor';
import { fighterOf } from '../../policies/fighters';
import { withdrawFighter } from '../board/take-off-board';
import { eraseFighter } from '../fighters/erase-fighter';
import { leaveGyms } from '../gyms/leave-gyms';
import { eraseIdempotencyKeys } from '../idempotency-keys';
import { retirePromoter } from '../promoters/retire-promoter';
import { discardUploads } from '../uploads/discard-uploads';
import { endSessions } from './end-sessions';
import { lockOwnAccount } from './lock-account';
import { mayBeMailed } from './may-be-mailed';
import { confirmPassword } from './passwords';

/** All or nothing: a refusal by any subject leaves the account as it was. Orders and invoices stay, detached. */
export async function deleteAccount(ctx: Context, actor: Actor, password: string): Promise<void> {
  await confirmPassword(ctx, actor, password);
  const files = await inTransaction(ctx, async (tx) => {
    const user = await lockOwnAccount(tx, actor);
    const { id, email, language } = user;
    await retirePromoter(tx, actor);
    const fighter = await fighterOf(tx, actor);
    const songs = fighter ? await withdrawFighter(tx, fighter.id) : [];
    const photos = await eraseFighter(tx, id);
    await leaveGyms(tx, id);

    await endSessions(tx, id, { reason: 'account_deleted' });
    await eraseIdempotencyKeys(tx, id);
    await tx.db.deleteFrom('users').where('id', '=', id).execute();
    if (await mayBeMailed(tx, user)) {
      await queueMail(tx, 'accountDeleted', [{ to: email, language }]);
    }
    return [...songs, ...photos];
  });
  await discardUploads(ctx, files);
}
