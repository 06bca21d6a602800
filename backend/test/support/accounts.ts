import { randomUUID } from 'node:crypto';

import type { Language, Role } from '@csm/contract/schemas/codes';

import { signIn } from '../../services/accounts/sign-in';
import { hashPassword } from '../../services/accounts/passwords';
import { digestOf } from '../../support/secrets';
import { OPERATOR } from './environment';
import type { TestServer } from './server';

export const PASSWORD = 'clinch-maple-orbit-77';
const passwordHash = hashPassword(PASSWORD);

export const newAddress = () => `${randomUUID().slice(0, 13)}@example.org`;

interface Traits {
  roles?: Role[];
  email?: string;
  language?: Language;
  verified?: boolean;
}

export type Person = Awaited<ReturnType<typeof makeAccount>>;

/** A signed-in account, made without the sign-up calls. Its token outlasts any move of the clock. */
export async function makeAccount(
  server: TestServer,
  { roles = [], email = newAddress(), language = 'en', verified = true }: Traits = {},
) {
  const { db } = server.ctx;
  const user = await db
    .insertInto('users')
    .values({
      email,
      language,
      roles,
      mainRole: roles[0],
      emailVerified: verified,
      passwordHash: await passwordHash,
      createdAt: server.clock.now(),
    })
    .onConflict((taken) => taken.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const { id } = user;
  const { accessToken } = await signIn(server.ctx, user, { network: '127.0.0.1', userAgent: '' });
  await db.updateTable('sessions').set({ refreshedAt: '2999-01-01' }).where('userId', '=', id).execute();
  await db
    .updateTable('accessTokens')
    .set({ expiresAt: '2999-01-01' })
    .where('digest', '=', digestOf(accessToken))
    .execute();
  return Object.assign(server.guest({ authorization: `Bearer ${accessToken}` }), { id, email });
}

export const makeOperator = (server: TestServer) => makeAccount(server, { email: OPERATOR });
