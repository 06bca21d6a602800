import type { Account } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';

import { beginSession } from '@/session';

export const anAccount = (roles: Role[] = [], changes: Partial<Account> = {}): Account => ({
  id: '6b1f0c1e-7d55-4c0b-9a57-0c9d1a2b3c4d',
  email: 'lotte@example.com',
  displayName: 'Lotte Verhaar',
  language: 'en',
  roles,
  mainRole: roles[0] ?? null,
  emailVerified: true,
  pendingEmail: null,
  operator: false,
  createdAt: '2027-01-04T10:00:00Z',
  ...changes,
});

export const signIn = (user = anAccount()) =>
  beginSession({ user, accessToken: 'access-1', refreshToken: 'refresh-1' });
