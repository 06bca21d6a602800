import { hash } from 'node:crypto';

import { sumOf } from '@csm/contract/rules/split';
import type { BankLayout } from '@csm/contract/schemas/bank-layouts';
import type { ImportOutcome } from '@csm/contract/schemas/statements';

import type { Context } from '../../context';
import { byId } from '../orders/ledger';
import { inSlice } from '../slices';
import { bookCredits, leaveForReview } from './book-credits';
import { mayBeTakenBack } from './find-original';
import type { NamingCredit } from './named-orders';
import { addUpEffects, type OrderEffect } from './order-effects';
import { planImport, type Plan } from './plan-import';
import { readStatements } from './read/read-statements';
import type { Credit, Statement } from './read/statement';
import { creditsById, insertCredits, isDebit, lastPosition, lockCredits } from './store-credits';
import { takeBack, type TakeBack } from './take-back';

/** The work of one transaction, in rows that are only stored. Paying an order is as much work as this many of them. */
const SLICE_ROWS = 1800;
const ROWS_PER_ORDER = 5;

interface SliceOutcome {
  /** How many of the upload's credits it dealt with. */
  size: number;
  matched: number;
  unmatched: number;
  takenBack: number;
  /** The new debits that it left for review, and the debits whose credit it found. */
  openDebitIds: string[];
  pairedDebitIds: string[];
  effects: OrderEffect[];
}

const takesBack = ({ doubt }: Credit): boolean => doubt === 'taken_back';

/** Debits first, and then file by file and day by day, also where a file has its newest row on top. */
function inBookingOrder(statements: Statement[]): Credit[] {
  const dayOf = ({ bookedOn }: Credit): string => bookedOn ?? '';
  const all = statements.flatMap(({ credits }) =>
    credits.toSorted((a, b) => Number(dayOf(a) > dayOf(b)) - Number(dayOf(a) < dayOf(b))),
  );
  return [...all.filter(takesBack), ...all.filter((credit) => !takesBack(credit))];
}

/** A slice holds either debits or credits, since each kind takes its galas' locks in one go. */
function nextSlice(credits: Credit[], start: number, plan: Plan): { size: number; rows: NamingCredit[] } {
  const rows: NamingCredit[] = [];
  let [end, work] = [start, 0];
  for (let credit = credits[end]; credit && work < SLICE_ROWS; credit = credits[++end]) {
    const [row, first] = [plan.rows.get(credit), rows[0]];
    if (!row) continue;
    if (first && isDebit(first) !== isDebit(row)) break;
    rows.push(row);
    const orders = Math.max(row.orders.length, plan.takeBacks.has(row.id) ? 2 : 0);
    work += row.state === 'duplicate' || orders === 0 ? 1 : orders * ROWS_PER_ORDER;
  }
  return { size: end - start, rows };
}

/** Those of the planned pairs that no review has changed since. */
async function takeBacksIn(tx: Context, rows: NamingCredit[], plan: Plan): Promise<TakeBack[]> {
  const planned = rows.flatMap(({ id }) => plan.takeBacks.get(id) ?? []);
  if (planned.length === 0) return [];
  const stored = await creditsById(
    tx,
    planned.flatMap(({ debitId, creditId }) => [debitId, creditId]),
  );
  const present = byId([...stored, ...rows]);
  return planned.flatMap(({ debitId, creditId }) => {
    const [debit, credit] = [present.get(debitId), present.get(creditId)];
    return debit?.state === 'open' && credit && mayBeTakenBack(credit) ? { debit, credit } : [];
  });
}

/** Answers null if another import has come in between, so that the plan is out of date. */
async function importSlice(
  tx: Context,
  promoterId: string,
  credits: Credit[],
  start: number,
  plan: Plan,
): Promise<SliceOutcome | null> {
  await lockCredits(tx, promoterId);
  if ((await lastPosition(tx, promoterId)) !== plan.lastPosition) return null;
  const { size, rows } = nextSlice(credits, start, plan);
  for (const row of rows) row.position = ++plan.lastPosition;

  const takeBacks = await takeBacksIn(tx, rows, plan);
  const gone = new Set(takeBacks.map(({ credit }) => credit.id));
  const fresh = rows.filter(({ state }) => state !== 'duplicate');
  for (const row of fresh) leaveForReview(tx, row, row.reason ?? row.doubt ?? 'no_reference');
  const bookable = fresh.filter(({ relatedId }) => !relatedId);
  const effects = [
    ...(await bookCredits(tx, bookable, () => insertCredits(tx, rows), gone)),
    ...(await takeBack(tx, takeBacks)),
  ];

  if (start + size === credits.length) {
    const imported = { promoterId, importedAt: tx.clock.now() };
    await tx.db
      .insertInto('lastStatements')
      .values(imported)
      .onConflict((taken) => taken.column('promoterId').doUpdateSet(imported))
      .execute();
  }
  const [debits, received] = [fresh.filter(isDebit), fresh.filter((row) => !isDebit(row))];
  const unmatched = received.filter(({ state }) => state === 'open').length;
  return {
    size,
    matched: received.length - unmatched,
    unmatched,
    takenBack: debits.length,
    openDebitIds: debits.filter(({ state }) => state === 'open').map(({ id }) => id),
    pairedDebitIds: takeBacks.map(({ debit }) => debit.id),
    effects,
  };
}

function outcomeOf(credits: Credit[], slices: SliceOutcome[]): ImportOutcome {
  const [matched, unmatched] = [sumOf(slices, 'matched'), sumOf(slices, 'unmatched')];
  const paired = new Set(slices.flatMap(({ pairedDebitIds }) => pairedDebitIds));
  const openDebits = slices.flatMap(({ openDebitIds }) => openDebitIds).filter((id) => !paired.has(id));
  return {
    matched,
    unmatched,
    repeated: credits.filter((credit) => !takesBack(credit)).length - matched - unmatched,
    takenBack: sumOf(slices, 'takenBack'),
    toReview: unmatched + openDebits.length,
    ...addUpEffects(slices.flatMap(({ effects }) => effects)),
  };
}

/** The whole file is checked first. If the import is cut short after that, the same file finishes it. */
export async function importStatement(
  ctx: Context,
  promoterId: string,
  file: Buffer,
  layout?: BankLayout,
): Promise<ImportOutcome> {
  const statements = await readStatements(ctx, promoterId, file, layout);
  const upload = { promoterId, digest: hash('sha256', file), statements };
  const credits = inBookingOrder(statements);

  const slices: SliceOutcome[] = [];
  let plan = await planImport(ctx, upload);
  for (let start = 0; start < credits.length || slices.length === 0;) {
    const slice = await inSlice(ctx, (tx) => importSlice(tx, promoterId, credits, start, plan));
    if (slice) slices.push(slice);
    else plan = await planImport(ctx, upload);
    start += slice?.size ?? 0;
  }
  return outcomeOf(credits, slices);
}
