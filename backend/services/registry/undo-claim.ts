import { sql } from 'kysely';

import type { Context } from '../../context';
import { conflict } from '../../support/refusal';
import { movePhotosAndRecords } from '../fighters/claim-passport';
import { putOnRoster } from '../roster/gym-members';
import { copyFromRegistry } from '../roster/refresh-roster';
import { changeRegistry } from './registry-lock';

const NO_LICENCE = { passport: null, namedLicence: '', licenceNumber: '', vaNumber: '' };

/**
 * Takes a passport from the account that claimed it, for good. An imported profile goes back to its gym with its
 * entries, and the account keeps what it added itself on a new one.
 */
export const undoClaim = (ctx: Context, licence: string): Promise<void> =>
  changeRegistry(ctx, [licence], async (tx) => {
    const holder = await tx.db
      .selectFrom('fighters')
      .selectAll()
      .where('passport', '=', licence)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!holder?.userId) throw conflict('not_claimed');
    await tx.db
      .insertInto('undoneClaims')
      .values({ userId: holder.userId, licenceNumber: licence })
      .execute();

    const { id, importedBy, ...profile } = holder;
    const thatProfile = tx.db.updateTable('fighters').where('id', '=', id);
    if (!importedBy) return thatProfile.set(NO_LICENCE).execute();

    await thatProfile
      .set({
        userId: null,
        weightTenths: null,
        class: null,
        style: null,
        licenceNumber: licence,
        vaNumber: '',
      })
      .execute();
    await copyFromRegistry(tx, sql`fighters.id = ${id}`);
    const fresh = await tx.db
      .insertInto('fighters')
      .values({ ...profile, ...NO_LICENCE })
      .returning('id')
      .executeTakeFirstOrThrow();
    await movePhotosAndRecords(tx, id, fresh.id);
    return putOnRoster(tx, importedBy, id, 'active');
  });
