import type { Context } from '../../../context';
import { invalid } from '../../../support/refusal';
import type { Statement } from './statement';

/** Every IBAN that is or was in the promoter's profile. */
export async function ibansOf(ctx: Context, promoterId: string): Promise<string[]> {
  const saved = await ctx.db
    .selectFrom('promoterIbans')
    .select('iban')
    .where('promoterId', '=', promoterId)
    .execute();
  return saved.map(({ iban }) => iban);
}

/** An IBAN holds its domestic number, though not always at its end. */
function names(account: string, iban: string): boolean {
  const [, domestic] = /^0*(\d{5,})$/.exec(account) ?? [];
  return domestic ? iban.includes(domestic, 4) : account.startsWith(iban);
}

/** Refuses a statement of someone else's account, and gives each credit the IBAN that its account stands for. */
export function claimAccounts({ accounts, credits }: Statement, ibans: string[]): void {
  const own = new Map<string, string>();
  for (const account of accounts) {
    const iban = ibans.find((candidate) => names(account, candidate));
    if (!iban) throw invalid('statement_other_account', { values: { iban: account } });
    own.set(account, iban);
  }
  for (const credit of credits) credit.iban = own.get(credit.iban) ?? '';
}
