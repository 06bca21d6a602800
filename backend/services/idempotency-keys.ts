import { subHours } from 'date-fns/subHours';

import type { Context } from '../context';

export async function purgeIdempotencyKeys({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subHours(clock.now(), 24).toISOString())
    .execute();
}

export async function eraseIdempotencyKeys({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
}
