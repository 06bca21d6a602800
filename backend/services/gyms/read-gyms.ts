import { certificationStateOn, dayInUtc, daysLeft } from '@csm/contract/rules/expiry';
import { fold } from '@csm/contract/rules/folding';
import type { MemberState } from '@csm/contract/schemas/codes';
import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { Gym, GymSearch } from '@csm/contract/schemas/gyms';
import { sql, type Expression } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import { notFound } from '../../support/refusal';
import { pictureUrl } from '../uploads/public-pictures';

/** A gym whose last manager has left stays only for its past entries: nobody could confirm a fighter there. */
export const isManaged = sql<boolean>`exists (select from memberships where gym_id = gyms.id and state = 'accepted')`;

const members = (state: MemberState) =>
  sql<number>`(select count(*)::int from gym_members where gym_id = gyms.id and state = ${state})`;

async function readGyms(ctx: Context, chosen: Expression<boolean>, page: PageQuery): Promise<Page<Gym>> {
  const today = dayInUtc(ctx.clock.now());
  const { items, next } = await readPage(
    ctx.db
      .selectFrom('gyms')
      .selectAll()
      .select([members('active').as('activeFighters'), members('pending').as('pendingFighters')])
      .where(chosen),
    { by: ['searchName', 'id'] },
    page,
  );
  return {
    next,
    items: items.map((row) => ({
      ...row,
      logoUrl: pictureUrl(row.logo),
      certificationState:
        row.certifiedUntil === null ? null : certificationStateOn(row.certifiedUntil, today),
      certificationDaysLeft: row.certifiedUntil === null ? null : daysLeft(row.certifiedUntil, today),
    })),
  };
}

export async function readGym(ctx: Context, gymId: string): Promise<Gym> {
  const { items } = await readGyms(ctx, sql`id = ${gymId}`, { limit: 1 });
  return items[0] ?? Promise.reject(notFound());
}

export const listGyms = (ctx: Context, gymIds: string[], page: PageQuery): Promise<Page<Gym>> =>
  readGyms(ctx, sql`id = any(${gymIds})`, page);

/** Every typed word must occur in the name. */
export function searchGyms(ctx: Context, { q, ...page }: GymSearch): Promise<Page<Gym>> {
  const words = fold(q)
    .split(' ')
    .map((word) => sql`strpos(search_name, ${word}) > 0`);
  return readGyms(ctx, sql`${sql.join([isManaged, ...words], sql` and `)}`, page);
}
