import { columnRoleNames, type BankLayout } from '@csm/contract/schemas/bank-layouts';

import type { Context } from '../../../context';
import { columnNamed, type BankTable } from './bank-table';

/** A layout in this table's own spelling, without the columns that it lacks. */
function fitted(table: BankTable, layout: BankLayout): BankLayout {
  const names = columnRoleNames.map((role) => [role, columnNamed(table, layout[role])?.name] as const);
  const text = layout.text.flatMap((name) => columnNamed(table, name)?.name ?? []);
  return { ...layout, ...Object.fromEntries(names), text };
}

/** What the promoter last confirmed for this kind of table, or else its bank's layout. */
export async function knownLayout(
  ctx: Context,
  promoterId: string,
  table: BankTable,
): Promise<BankLayout | undefined> {
  const remembered = await ctx.db
    .selectFrom('bankLayouts')
    .select('layout')
    .where('promoterId', '=', promoterId)
    .where('signature', '=', table.signature)
    .executeTakeFirst();
  const layout = remembered?.layout ?? table.bank?.layout;
  return layout && fitted(table, layout);
}

const MAX_REMEMBERED = 50;

export async function rememberLayout(
  ctx: Context,
  promoterId: string,
  table: BankTable,
  given: BankLayout,
): Promise<void> {
  const saved = { layout: JSON.stringify(fitted(table, given)), savedAt: ctx.clock.now() };
  await ctx.db
    .insertInto('bankLayouts')
    .values({ promoterId, signature: table.signature, ...saved })
    .onConflict((conflict) => conflict.columns(['promoterId', 'signature']).doUpdateSet(saved))
    .execute();
  const own = ctx.db.selectFrom('bankLayouts').select('signature').where('promoterId', '=', promoterId);
  await ctx.db
    .deleteFrom('bankLayouts')
    .where('promoterId', '=', promoterId)
    .where('signature', 'in', own.orderBy('savedAt', 'desc').offset(MAX_REMEMBERED))
    .execute();
}
