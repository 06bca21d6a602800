import type { Page } from '@csm/contract/schemas/common';
import type { CreditsQuery, ListedCredit } from '@csm/contract/schemas/statements';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { CreditRow } from '../../database/tables/statements';
import { findNamedOrders, naming } from './named-orders';
import { creditPresenter } from './present-credits';
import { isDebit } from './store-credits';
import { suggestOrders } from './suggest-orders';

const ORIGINALS_AT_MOST = 3;

/** The credits of a debit's amount, first those for its order or from its payer, and then the latest. */
async function originalsOf(
  { db }: Context,
  debits: CreditRow[],
): Promise<(CreditRow & { debitId: string })[]> {
  if (debits.length === 0) return [];
  const { rows } = await sql<CreditRow & { debitId: string }>`
    with credit as materialized (
      select * from bank_credits
      where promoter_id = ${debits[0]?.promoterId} and amount_cents = any(${debits.map(({ amountCents }) => amountCents)})
        and doubt is distinct from 'taken_back' and reason is distinct from 'possible_duplicate'
        and state not in ('taken_back', 'duplicate')
      order by position desc limit 2000)
    select debit.id as debit_id, original.* from bank_credits debit, lateral (
      select * from credit
      where (amount_cents, currency) = (debit.amount_cents, debit.currency) and (booked_on > debit.booked_on) is not true
      order by (order_id = debit.order_id) is true desc, (payer_iban = nullif(debit.payer_iban, '')) is true desc, position desc
      limit ${ORIGINALS_AT_MOST}) original
    where debit.id = any(${debits.map(({ id }) => id)})`.execute(db);
  return rows;
}

/** The credits that wait for review, each with what it may be, or those that were dealt with. Latest first. */
export async function listCredits(
  ctx: Context,
  promoterId: string,
  { state, ...page }: CreditsQuery,
): Promise<Page<ListedCredit>> {
  const own = ctx.db.selectFrom('bankCredits').selectAll().where('promoterId', '=', promoterId);
  const { items, next } = await (state === 'settled'
    ? // A credit that the bank took back shows with the debit that took it.
      readPage(
        own.where('settledAt', 'is not', null).where('state', '<>', 'taken_back'),
        { by: ['settledAt', 'position'], direction: 'desc' },
        page,
      )
    : readPage(
        own.where('state', '=', sql.lit('open' as const)),
        { by: ['position'], direction: 'desc' },
        page,
      ));
  const present = await creditPresenter(ctx, items);

  const decidable = items.filter(
    (credit) => credit.state === 'open' && credit.reason !== 'possible_duplicate',
  );
  const payable = decidable
    .filter((credit) => !isDebit(credit) && credit.doubt !== 'returned')
    .map((credit) => ({ ...naming(credit), leftCents: present(credit).leftCents }));
  await findNamedOrders(ctx, promoterId, payable);
  const suggestions = await suggestOrders(ctx, promoterId, payable);
  const originals = await originalsOf(ctx, decidable.filter(isDebit));
  return {
    items: items.map((credit) => ({
      ...present(credit),
      suggestions: suggestions.get(credit.id) ?? [],
      originals: originals.filter(({ debitId }) => debitId === credit.id),
    })),
    next,
  };
}
