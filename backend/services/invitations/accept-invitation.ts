import { memberKinds } from '@csm/contract/rules/permissions';
import type { Account } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import { onViolation } from '../../database/violations';
import { mustBeVerified } from '../../policies/accounts';
import type { Actor } from '../../policies/actor';
import { conflict, invalid, type Refusal } from '../../support/refusal';
import { asAccount } from '../accounts/actor';
import { lockOwnAccount } from '../accounts/lock-account';
import { takeRole } from '../accounts/update-account';
import { newScannerCode } from '../promoters/promoter-profile';
import { readInvitation } from './read-invitation';
import { lockTeam, mustTakeMember } from './memberships';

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
    const { place, accountRole } = memberKinds[role];
    await lockTeam(tx, { place, placeId });
    await mustTakeMember(tx, { place, placeId }, inviteEmail);
    const account = await takeRole(tx, actor.id, accountRole);
    await tx.db
      .updateTable('memberships')
      .set({
        state: 'accepted',
        userId: actor.id,
        scannerCode: place === 'promoter' ? newScannerCode() : null,
      })
      .where('id', '=', membershipId)
      .where('state', '=', 'invited')
      .returning('id')
      .executeTakeFirstOrThrow(() => invalid('link_dead'))
      .catch(onViolation({ one_membership: alreadyMember }));
    return account;
  });
