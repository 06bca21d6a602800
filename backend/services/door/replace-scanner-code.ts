import { inTransaction, type Context } from '../../context';
import { newScannerCode } from '../promoters/promoter-profile';

/** Replaces the team's codes too, so every door of the promoter is signed out by this. */
export const replaceScannerCodes = (ctx: Context, promoterId: string): Promise<void> =>
  inTransaction(ctx, async ({ db }) => {
    await db
      .updateTable('promoters')
      .set({ scannerCode: newScannerCode() })
      .where('id', '=', promoterId)
      .execute();
    const members = await db
      .selectFrom('memberships')
      .select('id')
      .where((eb) => eb.and({ promoterId, state: 'accepted' }))
      .execute();
    for (const { id } of members)
      await db
        .updateTable('memberships')
        .set({ scannerCode: newScannerCode() })
        .where('id', '=', id)
        .execute();
  });
