import type { BankLayout } from '@csm/contract/schemas/bank-layouts';

import type { Context } from '../../../context';
import { invalid } from '../../../support/refusal';
import { openUpload } from './open-upload';
import { claimAccounts, ibansOf } from './own-accounts';
import { readRows } from './read-rows';
import { knownLayout, rememberLayout } from './remembered-layouts';
import type { Statement } from './statement';

/**
 * The statements in an upload, checked as a whole and known to be of the promoter's own accounts. A `given` layout that
 * reads its table is remembered for the next one.
 */
export async function readStatements(
  ctx: Context,
  promoterId: string,
  file: Buffer,
  given?: BankLayout,
): Promise<Statement[]> {
  const opened = await openUpload(file);
  const ibans = await ibansOf(ctx, promoterId);
  if (Array.isArray(opened)) {
    for (const statement of opened) claimAccounts(statement, ibans);
    return opened;
  }

  const layout = given ?? (await knownLayout(ctx, promoterId, opened));
  if (!layout) throw invalid('statement_layout_unknown');
  const statement = await readRows(opened, layout);
  claimAccounts(statement, ibans);
  if (given) await rememberLayout(ctx, promoterId, opened, given);
  return [statement];
}
