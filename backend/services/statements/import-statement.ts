import type { BankLayout } from '@csm/contract/schemas/bank-layouts';
import type { BankCredit, ImportOutcome } from '@csm/contract/schemas/statements';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { digestOf } from '../../support/secrets';
import { inSlices } from '../slices';
import { matchCredits } from './match-credits';
import { readStatements } from './read/read-statements';
import type { Credit } from './read/statement';
import { recordCredits } from './record-credits';

type Known = Credit & { fingerprint: string };

/**
 * A credit is known by what it says, since overlapping downloads give one booking different statement ids. Identical
 * credits in one file are different transfers, and are numbered.
 */
function fingerprinter(promoterId: string): (credit: Credit) => Known {
  const seen = new Map<string, number>();
  return (credit) => {
    const { iban, bookedOn, amountCents, currency, payerIban, description, bankReference, endToEndId } =
      credit;
    const takenBack = credit.doubt === 'taken_back';
    const facts = [iban, bookedOn, amountCents, currency, payerIban, description, bankReference, endToEndId];
    const digest = digestOf(JSON.stringify([promoterId, ...facts, takenBack]));
    const copy = (seen.get(digest) ?? 0) + 1;
    seen.set(digest, copy);
    return { ...credit, fingerprint: `${digest} ${copy}` };
  };
}

/** Stores the credits that are new, pays their orders, and answers them. */
async function keepNew(tx: Context, promoterId: string, credits: Known[]): Promise<BankCredit[]> {
  // Two uploads of one file take turns, so the second finds what the first stored.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`statements ${promoterId}`}, 0))`.execute(tx.db);
  const stored = await tx.db
    .selectFrom('bankCredits')
    .select('fingerprint')
    .where('fingerprint', '=', sql<string>`any(${credits.map(({ fingerprint }) => fingerprint)})`)
    .execute();
  const repeated = new Set(stored.map(({ fingerprint }) => fingerprint));
  const fresh = credits.filter(({ fingerprint }) => !repeated.has(fingerprint));
  if (fresh.length === 0) return [];

  const rows = (await matchCredits(tx, promoterId, fresh)).map((credit) => ({
    promoterId,
    fingerprint: credit.fingerprint,
    bookedOn: credit.bookedOn,
    amountCents: credit.amountCents,
    currency: credit.currency,
    payerName: credit.payerName,
    payerIban: credit.payerIban,
    description: credit.description,
    orderId: credit.orderId,
    reason: credit.reason,
    state: credit.reason ? ('open' as const) : ('recorded' as const),
    createdAt: tx.clock.now(),
  }));
  const kept = await tx.db.insertInto('bankCredits').values(rows).returningAll().execute();
  await recordCredits(tx, kept);
  return kept;
}

/** The whole file is checked first. If the import is cut short after that, the same file finishes it. */
export async function importStatement(
  ctx: Context,
  promoterId: string,
  file: Buffer,
  layout?: BankLayout,
): Promise<ImportOutcome> {
  const statements = await readStatements(ctx, promoterId, file, layout);
  const credits = statements.flatMap((statement) => statement.credits);

  const outcome = { matched: 0, unmatched: 0, repeated: 0, takenBack: 0 };
  const reasons = await inSlices(ctx, credits.map(fingerprinter(promoterId)), async (tx, slice) =>
    (await keepNew(tx, promoterId, slice)).map(({ reason }) => reason),
  );
  for (const reason of reasons.flat()) {
    outcome[reason === 'taken_back' ? 'takenBack' : reason ? 'unmatched' : 'matched'] += 1;
  }
  const received = credits.filter(({ doubt }) => doubt !== 'taken_back').length;
  return { ...outcome, repeated: received - outcome.matched - outcome.unmatched };
}
