import type { BanInput, PassportInput, ResultInput } from '@csm/contract/schemas/registry';

import { inTransaction, type Context } from '../../context';
import { invalid, notFound } from '../../support/refusal';
import { firstUnknown } from './first-unknown';
import { banKey, passportKey, resultKey } from './registry-files';
import { lockRegistry } from './registry-lock';
import {
  deleteBan,
  deleteResult,
  replaceBan,
  replaceResult,
  saveBans,
  savePassports,
} from './write-registry';

/** A change by hand is newer than a file that is still being written, so that file's rows for it are dropped. */
const byHand = (ctx: Context, keys: string[], change: (tx: Context) => Promise<void>): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await change(tx);
    await tx.db
      .deleteFrom('registryImportRows')
      .where('key', 'in', keys)
      .where(
        'importId',
        'in',
        tx.db.selectFrom('registryImports').select('id').where('state', '=', 'accepted'),
      )
      .execute();
  });

export const enterPassport = (ctx: Context, passport: PassportInput): Promise<void> =>
  byHand(ctx, [passportKey(passport)], (tx) => savePassports(tx, [passport]));

export async function enterBan(ctx: Context, ban: BanInput): Promise<void> {
  if (await firstUnknown(ctx, [ban.licenceNumber]))
    throw invalid('licence_unknown', { field: 'licenceNumber' });
  await byHand(ctx, [banKey(ban)], (tx) => saveBans(tx, [ban]));
}

export const correctBan = (ctx: Context, formerFrom: string, ban: BanInput): Promise<void> =>
  byHand(ctx, [banKey({ ...ban, from: formerFrom }), banKey(ban)], (tx) => replaceBan(tx, formerFrom, ban));

export const liftBan = (ctx: Context, licenceNumber: string, from: string): Promise<void> =>
  byHand(ctx, [banKey({ licenceNumber, from })], (tx) => deleteBan(tx, licenceNumber, from));

/** Locks the registry, and answers what a file knows this result by. */
async function keyOfResult(tx: Context, licenceNumber: string, id: string): Promise<string> {
  await lockRegistry(tx);
  const saved = await tx.db
    .selectFrom('officialResults')
    .select(['licenceNumber', 'date', 'opponentName as opponent'])
    .where((eb) => eb.and({ licenceNumber, id }))
    .executeTakeFirstOrThrow(notFound);
  return resultKey(saved);
}

export const correctResult = (ctx: Context, id: string, result: ResultInput): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const keys = [await keyOfResult(tx, result.licenceNumber, id), resultKey(result)];
    await byHand(tx, keys, () => replaceResult(tx, id, result));
  });

export const removeResult = (ctx: Context, licenceNumber: string, id: string): Promise<void> =>
  inTransaction(ctx, async (tx) =>
    byHand(tx, [await keyOfResult(tx, licenceNumber, id)], () => deleteResult(tx, licenceNumber, id)),
  );
