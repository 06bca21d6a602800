import type { Context } from '../../context';
import type { UserRow } from '../../database/tables/accounts';
import { digestOf } from '../../support/secrets';
import { hitRateLimit } from '../rate-limits/rate-limit';

/** An unconfirmed address may be a stranger's, whom signing up and deleting over and over must not flood. */
export const mayBeMailed = async (
  tx: Context,
  { email, emailVerified }: Pick<UserRow, 'email' | 'emailVerified'>,
): Promise<boolean> =>
  emailVerified ||
  (await hitRateLimit(tx, { key: `unconfirmed ${digestOf(email)}`, limit: 10, perSeconds: 86_400 })) === 0;
