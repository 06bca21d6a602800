import type { LinkEnding, Revocation } from '@csm/contract/schemas/accounts';
import type { Language, Role } from '@csm/contract/schemas/codes';
import type { Generated, Selectable } from 'kysely';

import type { Moment } from './columns';

/** `move` confirms a new address. */
export type TokenPurpose = 'verify' | 'reset' | 'move';

export type UserRow = Selectable<AccountTables['users']>;

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    emailVerified: Generated<boolean>;
    pendingEmail: string | null;
    passwordHash: string;
    displayName: Generated<string>;
    language: Language;
    roles: Generated<Role[]>;
    mainRole: Role | null;
    createdAt: Moment;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    device: string;
    familyDigest: string;
    refreshDigest: string;
    previousDigest: string | null;
    rotationSalt: string | null;
    refreshedAt: Moment;
    createdAt: Moment;
  };
  revokedSessions: { familyDigest: string; reason: Revocation; revokedAt: Moment };
  claimedOrders: { orderId: string };
  accessTokens: { digest: string; sessionId: string; expiresAt: Moment };
  mailedTokens: {
    digest: string;
    purpose: TokenPurpose;
    userId: string;
    sentTo: string;
    expiresAt: Moment;
    ending: LinkEnding | null;
  };
  wrongPasswords: {
    emailDigest: string;
    source: string;
    failures: number;
    waitUntil: Moment | null;
    lastAt: Moment;
  };
  knownNetworks: { userId: string; network: string; lastAt: Moment };
  uploads: { name: string; ownerId: string | null; public: boolean; createdAt: Moment };
}
