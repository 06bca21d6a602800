import type { InvitedRole } from '@csm/contract/rules/permissions';
import type { Role } from '@csm/contract/schemas/codes';

import { newScannerCode } from '../../services/promoters/promoter-profile';
import { makeAccount } from './accounts';
import type { TestServer } from './server';

/** An account in a promoter's team, as if it had accepted its invitation. */
export async function makeMember(
  server: TestServer,
  promoterId: string,
  role: Extract<InvitedRole, 'manager' | 'cashier'>,
  roles: Role[] = ['promoter'],
) {
  const member = await makeAccount(server, { roles });
  const { id: membershipId } = await server.ctx.db
    .insertInto('memberships')
    .values({
      role,
      promoterId,
      userId: member.id,
      inviteEmail: member.email,
      state: 'accepted',
      scannerCode: newScannerCode(),
      createdAt: server.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return Object.assign(member, { membershipId });
}
