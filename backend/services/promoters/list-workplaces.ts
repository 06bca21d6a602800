import type { Page } from '@csm/contract/schemas/common';
import type { Workplace } from '@csm/contract/schemas/promoters';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { promotersOf } from '../../policies/promoters';
import { addOwnPromoter } from './promoter-profile';
import { promoterName } from './promoter-name';

/** The account's own profile is always among them, so that a team member can start to promote too. */
export async function listWorkplaces(ctx: Context, actor: Actor): Promise<Page<Workplace>> {
  await addOwnPromoter(ctx, actor);
  const promoters = await promotersOf(ctx, actor);
  const names = await ctx.db
    .selectFrom('promoters')
    .select(['id', promoterName(sql.ref('promoters.id')).as('name')])
    .where('id', '=', sql<string>`any(${promoters.map(({ id }) => id)})`)
    .execute();
  const nameOf = new Map(names.map(({ id, name }) => [id, name]));
  const items = promoters.map(({ id, actorRole }) => ({ id, name: nameOf.get(id) ?? '', role: actorRole }));
  return { items, next: null };
}
