import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { DAYS_APART } from './compare-credits';
import { findDuplicates } from './find-duplicates';
import { findOriginal } from './find-original';
import { fingerprinter, fingerprintInFile, firstFingerprinter } from './fingerprints';
import { amountKey, KnownTransfers, type KnownTransfer } from './known-transfers';
import { findNamedOrders, naming, type NamingCredit } from './named-orders';
import { coverageOf, Overlap, provesRepeat, type Coverage } from './overlap';
import type { Credit, Statement } from './read/statement';
import { isDebit, lastPosition, setState } from './store-credits';

const ROWS_AT_A_TIME = 1000;
const FILE_KEY_LENGTH = 16;

export interface Upload {
  promoterId: string;
  digest: string;
  statements: Statement[];
}

/** What an upload adds. It holds for as long as no other import has stored a row after `lastPosition`. */
export interface Plan {
  lastPosition: number;
  /** Without the credits that are surely stored already. A row that is `open` without a reason is still to be booked. */
  rows: Map<Credit, NamingCredit>;
  /** Under the id of whichever of the two is stored last. */
  takeBacks: Map<string, { debitId: string; creditId: string }>;
}

/** The stored rows that these credits could repeat, take back or be taken back by. */
async function readStored(
  ctx: Context,
  promoterId: string,
  credits: Credit[],
  last: number,
): Promise<NamingCredit[]> {
  const amounts = [...new Set(credits.map(({ amountCents }) => amountCents))];
  const days = new Set(
    credits.map(({ bookedOn, doubt }) => (doubt === 'taken_back' ? '' : (bookedOn ?? ''))),
  );
  const [first] = [...days].sort();
  const since = first
    ? subDays(first, DAYS_APART + 1)
        .toISOString()
        .slice(0, 10)
    : '0001-01-01';
  const rows: NamingCredit[] = [];
  for (let after = 0; after < last; after += ROWS_AT_A_TIME) {
    const page = await ctx.db
      .selectFrom('bankCredits')
      .selectAll()
      .where('promoterId', '=', promoterId)
      .where((eb) => eb.between('position', after + 1, Math.min(last, after + ROWS_AT_A_TIME)))
      .where('amountCents', '=', sql<number>`any(${amounts})`)
      .where((eb) => eb('bookedOn', 'is', null).or('bookedOn', '>=', since))
      .orderBy('position')
      .execute();
    rows.push(...page.map(naming));
  }
  return rows;
}

const newRow = (
  credit: Credit,
  origin: Pick<NamingCredit, 'promoterId' | 'format' | 'fileKey' | 'createdAt'>,
  { fromDayStart, toDayEnd }: Coverage,
  fingerprint: string,
): NamingCredit => ({
  id: randomUUID(),
  promoterId: origin.promoterId,
  position: 0,
  fingerprint,
  format: origin.format,
  iban: credit.iban,
  bookedOn: credit.bookedOn,
  amountCents: credit.amountCents,
  currency: credit.currency,
  payerName: credit.payerName,
  payerIban: credit.payerIban,
  description: credit.description,
  bankReference: credit.bankReference,
  endToEndId: credit.endToEndId,
  balanceCents: credit.balanceCents,
  fileKey: origin.fileKey,
  fromDayStart,
  toDayEnd,
  doubt: credit.doubt ?? null,
  state: 'open',
  reason: null,
  orderId: null,
  relatedId: null,
  markedIds: [],
  createdAt: origin.createdAt,
  settledAt: null,
  orders: [],
});

const relate = (ctx: Context, row: NamingCredit, { id }: KnownTransfer, sure: boolean): void =>
  setState(ctx, row, sure ? 'duplicate' : 'open', {
    relatedId: id,
    reason: sure ? null : 'possible_duplicate',
  });

/** Debits are stored before credits, so a new credit that the bank has already taken back never pays. */
async function pairTakeBacks(
  stored: NamingCredit[],
  fresh: NamingCredit[],
  known: KnownTransfers,
): Promise<Plan['takeBacks']> {
  const isFresh = new Set(fresh);
  const debits = [
    ...stored.filter(
      (row) => fresh.length > 0 && row.state === 'open' && row.reason === 'taken_back' && !row.relatedId,
    ),
    ...fresh.filter((row) => isDebit(row) && !row.relatedId),
  ];
  const pairs: Plan['takeBacks'] = new Map();
  const taken = new Set<string>();
  for (const debit of debits) {
    await nextTurn();
    const transfers = known.byAmount.get(amountKey(debit, false)) ?? [];
    const credit = findOriginal(
      debit,
      transfers.filter(({ id }) => !taken.has(id)),
    );
    if (!credit) continue;
    taken.add(credit.id);
    pairs.set(isFresh.has(credit) ? credit.id : debit.id, { debitId: debit.id, creditId: credit.id });
  }
  return pairs;
}

/** Reads and compares outside any transaction, so that nobody waits for it. */
export async function planImport(ctx: Context, { promoterId, digest, statements }: Upload): Promise<Plan> {
  const last = await lastPosition(ctx, promoterId);
  const stored = await readStored(
    ctx,
    promoterId,
    statements.flatMap(({ credits }) => credits),
    last,
  );
  const known = new KnownTransfers();
  for (const row of stored) known.add(row);
  const hasFirstRows = stored.some(({ bankReference }) => bankReference === null);
  const createdAt = ctx.clock.now().toISOString();
  const rows: Plan['rows'] = new Map();
  let unnamed = stored;

  for (const [index, statement] of statements.entries()) {
    const fileKey = `${digest.slice(0, FILE_KEY_LENGTH)} ${index}`;
    const fingerprintOf = fingerprinter(promoterId, statement, fileKey);
    const firstFingerprintOf = firstFingerprinter(promoterId);
    const origin = { promoterId, format: statement.format, fileKey, createdAt };
    const coverageOn = coverageOf(statement);
    const [shown, overlap] = [new Set<KnownTransfer>(), new Overlap()];
    const fresh: NamingCredit[] = [];
    const unproven: { credit: Credit; row: NamingCredit; transfer: KnownTransfer }[] = [];
    for (const [place, credit] of statement.credits.entries()) {
      if (place % ROWS_AT_A_TIME === 0) await nextTurn();
      const row = newRow(credit, origin, coverageOn(credit.bookedOn), fingerprintOf(credit));
      const asFirstStored = hasFirstRows ? known.byFingerprint.get(firstFingerprintOf(credit)) : undefined;
      const transfer =
        known.byFingerprint.get(fingerprintInFile(row)) ??
        known.byFingerprint.get(row.fingerprint) ??
        asFirstStored;
      if (transfer) {
        shown.add(transfer);
        overlap.add(row, transfer);
        if (!provesRepeat(row, transfer)) unproven.push({ credit, row, transfer });
      } else {
        fresh.push(row);
        rows.set(credit, row);
      }
    }
    if (fresh.length === 0 && (unproven.length === 0 || overlap.isPlain)) continue;
    await findNamedOrders(ctx, promoterId, [...unnamed, ...fresh, ...unproven.map(({ row }) => row)]);
    unnamed = [];

    const duplicates = await findDuplicates(fresh, known, shown);
    for (const [row, { transfer, sure }] of duplicates) if (sure) overlap.add(row, transfer);
    for (const [row, { transfer, sure }] of duplicates) {
      relate(ctx, row, transfer, sure && (overlap.isPlain || provesRepeat(row, transfer)));
    }
    for (const { credit, row, transfer } of overlap.isPlain ? [] : unproven) {
      row.fingerprint = fingerprintInFile(row);
      relate(ctx, row, transfer, false);
      fresh.push(row);
      rows.set(credit, row);
    }
    for (const row of fresh) known.add(row);
  }
  const takeBacks = await pairTakeBacks(stored, [...rows.values()], known);
  return { lastPosition: last, rows, takeBacks };
}
