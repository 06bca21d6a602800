import { ORDER_NUMBER_LENGTH } from '@csm/contract/rules/order-codes';
import { missingOn } from '@csm/contract/rules/order-money';
import { sum } from '@csm/contract/rules/split';
import type { Clue, Suggestion } from '@csm/contract/schemas/statements';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { orderFactsOf } from '../orders/present-order';
import { codeWordsOf, nameWordsOf } from './credit-text';
import { addTo } from './known-transfers';
import { isMark, marksOn, showsMarks } from './marked-payments';
import type { NamingCredit } from './named-orders';

/** The newest orders are searched, this many of each kind. An older one is still found by its number. */
const SEARCHED_ORDERS = 3000;
const MARKED_WITHIN_DAYS = 60;
const SUGGESTED_AT_MOST = 3;

const WEIGHTS: Record<Clue, number> = { number: 16, near_number: 8, name: 3, amount: 2 };
const FULL_NAME_WEIGHT = 2;

export type OpenCredit = NamingCredit & { leftCents: number };

interface Candidate {
  id: string;
  number: string;
  buyerName: string;
  currency: string;
  /** What it misses, or what was marked by hand. */
  cents: number;
  marked: boolean;
}

/** Orders that money can still pay, expired ones included, and those whose marked transfer no statement has shown. */
async function readCandidates({ db, clock }: Context, promoterId: string): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    (select orders.id, number, buyer_name, currency, total_cents - received_cents + repaid_cents as cents, false as marked
     from orders join events on events.id = orders.event_id
     where orders.promoter_id = ${promoterId} and orders.status <> 'paid'
       and (orders.status in ('pending', 'failed') or cancelled_unpaid) and total_cents > received_cents - repaid_cents
     order by orders.created_at desc limit ${SEARCHED_ORDERS})
    union all
    (select orders.id, number, buyer_name, currency, payments.amount_cents, true
     from (select id, event_id, number, buyer_name from orders
           where promoter_id = ${promoterId} and created_at > ${subDays(clock.now(), MARKED_WITHIN_DAYS)}
           order by created_at desc limit ${SEARCHED_ORDERS}) orders
     join events on events.id = orders.event_id
     join payments on payments.order_id = orders.id and ${isMark})`.execute(db);
  return rows;
}

/** Two codes share one of these if a character is wrong, missing or added, or if two are swapped. */
const variantsOf = (code: string): string[] => [
  code,
  ...Array.from(code, (_, place) => code.slice(0, place) + code.slice(place + 1)),
];

/** Words, and neighbours that a space may have parted, of about a number's length once an `RF` and its digits are off. */
function typedCodesIn(credit: NamingCredit): string[] {
  const words = codeWordsOf(credit);
  return words
    .flatMap((word, place) => [word, word + (words[place + 1] ?? '')])
    .flatMap((code) => [code, code.replace(/^RF\d\d/, '')])
    .filter((code) => Math.abs(code.length - ORDER_NUMBER_LENGTH) <= 1);
}

interface Lead {
  id: string;
  clues: Clue[];
  marked: boolean;
  weight: number;
}

function leadFinder(candidates: Candidate[]): (credit: OpenCredit) => Lead[] {
  const byVariant = new Map<string, Candidate[]>();
  const byNameWord = new Map<string, Candidate[]>();
  const byCents = new Map<number, Candidate[]>();
  const nameOf = new Map(candidates.map((order) => [order, nameWordsOf(order.buyerName)]));
  for (const [order, name] of nameOf) {
    for (const variant of variantsOf(order.number)) addTo(byVariant, variant, order);
    // Banks cut a first name to its initial.
    addTo(byNameWord, name.at(-1) ?? '', order);
    if (!order.marked) addTo(byCents, order.cents, order);
  }

  return (credit) => {
    const words = new Set(nameWordsOf(`${credit.payerName} ${credit.description}`));
    const near = new Set(
      typedCodesIn(credit)
        .flatMap(variantsOf)
        .flatMap((variant) => byVariant.get(variant) ?? []),
    );
    const named = new Set([...words].flatMap((word) => byNameWord.get(word) ?? []));
    const sameAmount = byCents.get(credit.leftCents) ?? [];
    // An amount that many orders share points to none of them.
    const found = new Set([...near, ...named, ...(sameAmount.length <= SUGGESTED_AT_MOST ? sameAmount : [])]);
    const leads = [...found]
      .filter(
        ({ currency, marked, cents }) =>
          currency === credit.currency && (!marked || cents === credit.leftCents),
      )
      .map((order) => {
        const has = {
          near_number: near.has(order),
          name: named.has(order),
          amount: order.cents === credit.leftCents,
        };
        const clues = (['near_number', 'name', 'amount'] as const).filter((clue) => has[clue]);
        const fullName = has.name && nameOf.get(order)?.every((word) => words.has(word));
        const weight = sum(clues.map((clue) => WEIGHTS[clue])) + (fullName ? FULL_NAME_WEIGHT : 0);
        return { id: order.id, clues, marked: order.marked, weight };
      })
      .sort((a, b) => b.weight - a.weight);
    const best = leads[0]?.weight ?? 0;
    return leads.filter(({ weight }) => weight * 2 > best).slice(0, SUGGESTED_AT_MOST);
  };
}

/** By credit id, the orders that it names, or else those that it resembles. */
export async function suggestOrders(
  ctx: Context,
  promoterId: string,
  credits: OpenCredit[],
): Promise<Map<string, Suggestion[]>> {
  if (credits.length === 0) return new Map();
  const anyUnnamed = credits.some(({ orders }) => orders.length === 0);
  const leadsFor = leadFinder(anyUnnamed ? await readCandidates(ctx, promoterId) : []);
  const wanted = credits.map((credit) => {
    const named = credit.orders.map(({ id }): Lead => ({
      id,
      clues: ['number'],
      marked: false,
      weight: WEIGHTS.number,
    }));
    return { credit, leads: named.length > 0 ? named : leadsFor(credit) };
  });
  const ids = wanted.flatMap(({ leads }) => leads.map(({ id }) => id));
  const orders = await ctx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .selectAll('orders')
    .select(['events.name as eventName', 'events.currency', 'events.startsAt'])
    .where('orders.id', '=', sql<string>`any(${ids})`)
    .execute();
  const marks = await marksOn(ctx, ids);

  function suggest(credit: OpenCredit, { id, clues, marked: knownMarked }: Lead): Suggestion | [] {
    const order = orders.find((each) => each.id === id);
    if (!order || order.currency !== credit.currency) return [];
    const [missing, own] = [missingOn(order), marks.get(id)];
    const several = credit.orders.length > 1;
    const marked =
      knownMarked ||
      credit.reason === 'marked_paid' ||
      (own !== undefined &&
        (several ? missing === 0 && own.unshownCents > 0 : showsMarks(own, credit.leftCents, missing)));
    const share = marked ? (own?.unshownCents ?? 0) : missing;
    const amountCents = several ? Math.min(share, credit.leftCents) : credit.leftCents;
    if (amountCents === 0) return [];
    return {
      order: { ...orderFactsOf(order, order, ctx.clock.now()), eventName: order.eventName },
      amountCents,
      marked,
      clues,
    };
  }
  return new Map(
    wanted.map(({ credit, leads }) => [credit.id, leads.flatMap((lead) => suggest(credit, lead))]),
  );
}
