import { setImmediate as nextTurn } from 'node:timers/promises';

import { bankReferenceOf, compareCredits, plainTextOf, type Likeness } from './compare-credits';
import { amountKey, type KnownTransfer, type KnownTransfers } from './known-transfers';
import type { NamingCredit } from './named-orders';

type Trait = (credit: NamingCredit) => string;

const byOrders: Trait = ({ orders }) => orders[0]?.id ?? '';
const byPayer: Trait = ({ payerIban }) => payerIban;
const byAmountAlone: Trait = () => 'any';
const TRAITS = [bankReferenceOf, byOrders, plainTextOf, byPayer, byAmountAlone];

const onItsDay =
  (trait: Trait): Trait =>
  (credit) =>
    trait(credit) && `${credit.bookedOn} ${trait(credit)}`;

/**
 * The best pairs are made first, so that a doubtful one takes no transfer from a sure one. Each pass compares only
 * credits that share a trait, since thousands may have one amount and one day.
 */
const PASSES: [Likeness, Trait][] = [
  ...TRAITS.map((trait): [Likeness, Trait] => ['same', onItsDay(trait)]),
  ...[...TRAITS.map(onItsDay), ...TRAITS].map((trait): [Likeness, Trait] => ['unsure', trait]),
];
const COMPARED_AT_MOST = 50;
const CREDITS_PER_TURN = 250;

function likenessTo({ rows }: KnownTransfer, credit: NamingCredit): Likeness {
  const verdicts = rows.map((row) => ({ row, likeness: compareCredits(credit, row) }));
  // A row in the credit's own format knows best.
  const own = verdicts.filter(({ row }) => row.format === credit.format);
  const counted = (own.length > 0 ? own : verdicts).map(({ likeness }) => likeness);
  return (['same', 'unsure'] as const).find((likeness) => counted.includes(likeness)) ?? 'different';
}

export interface Duplicate {
  transfer: KnownTransfer;
  sure: boolean;
}

/**
 * Pairs the new credits of one file with transfers that other files have shown. A file shows each transfer once, so
 * each is paired once, and never one that is `shown` by another of its rows. Two identical rows thus stay two.
 */
export async function findDuplicates(
  credits: NamingCredit[],
  known: KnownTransfers,
  shown: Set<KnownTransfer>,
): Promise<Map<NamingCredit, Duplicate>> {
  const amounts = new Set(credits.map((credit) => amountKey(credit)));
  const free = new Set(
    [...amounts].flatMap((key) => known.byAmount.get(key) ?? []).filter((each) => !shown.has(each)),
  );
  const found = new Map<NamingCredit, Duplicate>();
  let steps = 0;

  for (const [wanted, trait] of PASSES) {
    if (free.size === 0 || found.size === credits.length) break;
    const keyOf = (credit: NamingCredit): string => trait(credit) && `${amountKey(credit)} ${trait(credit)}`;
    const groups = new Map<string, Set<KnownTransfer>>();
    for (const transfer of free) {
      if (++steps % (CREDITS_PER_TURN * 20) === 0) await nextTurn();
      for (const key of transfer.rows.map(keyOf)) {
        if (key) groups.set(key, (groups.get(key) ?? new Set()).add(transfer));
      }
    }
    for (const credit of credits.filter((each) => !found.has(each))) {
      if (++steps % CREDITS_PER_TURN === 0) await nextTurn();
      let compared = 0;
      for (const transfer of groups.get(keyOf(credit)) ?? []) {
        if (++compared > COMPARED_AT_MOST) break;
        const likeness = likenessTo(transfer, credit);
        if (likeness !== 'same' && likeness !== wanted) continue;
        found.set(credit, { transfer, sure: likeness === 'same' });
        free.delete(transfer);
        for (const row of transfer.rows) groups.get(keyOf(row))?.delete(transfer);
        break;
      }
    }
  }
  return found;
}
