import type { BankLayout } from '@csm/contract/schemas/bank-layouts';

import type { Context } from '../../../context';
import { invalid } from '../../../support/refusal';
import { readCamt } from './read-camt';
import type { Statement } from './statement';

/** The statements in an upload, checked as a whole and known to be of the promoter's own accounts. */
export async function readStatements(
  ctx: Context,
  promoterId: string,
  file: Buffer,
  _layout?: BankLayout,
): Promise<Statement[]> {
  const statement = await readCamt(file);
  const saved = await ctx.db
    .selectFrom('promoterIbans')
    .select('iban')
    .where('promoterId', '=', promoterId)
    .execute();
  const iban = [...statement.accounts].find((named) => !saved.some((own) => own.iban === named));
  if (iban) throw invalid('statement_other_account', { values: { iban } });
  return [statement];
}
