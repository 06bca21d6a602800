import type { Language, Role } from '@csm/contract/schemas/codes';
import type { Generated } from 'kysely';

import type { Moment } from './columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    emailVerified: Generated<boolean>;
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
    accessDigest: string;
    accessExpiresAt: Moment;
    createdAt: Moment;
  };
  uploads: { name: string; ownerId: string | null; public: boolean; createdAt: Moment };
}
