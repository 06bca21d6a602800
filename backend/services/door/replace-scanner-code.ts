import type { PromoterProfile } from '@csm/contract/schemas/promoters';

import { inTransaction, type Context } from '../../context';
import { asProfile, newScannerCode } from '../promoters/promoter-profile';

/** Every door that uses the old code is signed out by this. */
export const replaceScannerCode = (ctx: Context, promoterId: string): Promise<PromoterProfile> =>
  inTransaction(ctx, (tx) =>
    tx.db
      .updateTable('promoters')
      .set({ scannerCode: newScannerCode() })
      .where('id', '=', promoterId)
      .returningAll()
      .executeTakeFirstOrThrow()
      .then(asProfile),
  );
