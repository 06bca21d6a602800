import type { InvitedRole } from '@csm/contract/rules/permissions';
import type { Generated } from 'kysely';

import type { Moment } from './columns';

export interface MembershipTables {
  memberships: {
    id: Generated<string>;
    role: InvitedRole;
    /** Exactly one of these three is set, as the role says. */
    gymId: string | null;
    eventId: string | null;
    promoterId: string | null;
    userId: string | null;
    inviteEmail: string;
    state: 'invited' | 'accepted' | 'revoked';
    mailNewGala: Generated<boolean>;
    mailFightersWanted: Generated<boolean>;
    scannerCode: string | null;
    createdAt: Moment;
  };
  invitationTokens: { digest: string; membershipId: string; expiresAt: Moment };
}
