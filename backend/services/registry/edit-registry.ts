import type { BanInput, PassportInput } from '@csm/contract/schemas/registry';

import { inTransaction, type Context } from '../../context';
import { invalid } from '../../support/refusal';
import { firstUnknown } from './first-unknown';
import { banKey, passportKey } from './registry-files';
import { deleteBan, saveBans, savePassports } from './write-registry';

/** A change by hand is newer than a file that is still being written, so that file's row for it is dropped. */
const byHand = (ctx: Context, key: string, change: (tx: Context) => Promise<void>): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await change(tx);
    await tx.db
      .deleteFrom('registryImportRows')
      .where('key', '=', key)
      .where(
        'importId',
        'in',
        tx.db.selectFrom('registryImports').select('id').where('state', '=', 'accepted'),
      )
      .execute();
  });

export const enterPassport = (ctx: Context, passport: PassportInput): Promise<void> =>
  byHand(ctx, passportKey(passport), (tx) => savePassports(tx, [passport]));

export async function enterBan(ctx: Context, ban: BanInput): Promise<void> {
  if (await firstUnknown(ctx, [ban.licenceNumber]))
    throw invalid('licence_unknown', { field: 'licenceNumber' });
  await byHand(ctx, banKey(ban), (tx) => saveBans(tx, [ban]));
}

export const liftBan = (ctx: Context, licenceNumber: string, from: string): Promise<void> =>
  byHand(ctx, banKey({ licenceNumber, from }), (tx) => deleteBan(tx, licenceNumber, from));
