import type { Account } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import { onViolation } from '../../database/violations';
import { mustBeVerified } from '../../policies/accounts';
import type { Actor } from '../../policies/actor';
import { conflict, invalid, type Refusal } from '../../support/refusal';
import { asAccount } from '../accounts/actor';
import { lockOwnAccount } from '../accounts/lock-account';
import { takeRole } from '../accounts/update-account';
import { readInvitation } from './read-invitation';
import { membershipTables, mustTakeMembers } from './memberships';

const alreadyMember = (): Refusal => conflict('already_seated');

/** Accepting it again changes nothing. */
export const acceptInvitation = (ctx: Context, actor: Actor, token: string): Promise<Account> =>
  inTransaction(ctx, async (tx) => {
    // Of two at once, the second then sees what the first did.
    const user = await lockOwnAccount(tx, actor);
    const { role, placeId, membershipId, inviteEmail, accepted } = await readInvitation(tx, actor.id, token);
    if (accepted) return asAccount(tx, user);
    if (inviteEmail !== actor.email) throw invalid('link_for_other_account');
    mustBeVerified(actor);
    await mustTakeMembers(tx, { role, placeId });
    const account = await takeRole(tx, actor.id, role);
    await tx.db
      .updateTable(membershipTables[role].table)
      .set({ state: 'accepted', userId: actor.id })
      .where('id', '=', membershipId)
      .where('state', '=', 'invited')
      .returning('id')
      .executeTakeFirstOrThrow(() => invalid('link_dead'))
      .catch(
        onViolation({ one_manager_membership: alreadyMember, one_matchmaker_membership: alreadyMember }),
      );
    return account;
  });
