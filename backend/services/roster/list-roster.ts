import { ageOn } from '@csm/contract/rules/age';
import { eligibilityOf } from '@csm/contract/rules/eligibility';
import { dayInUtc } from '@csm/contract/rules/expiry';
import type { Page } from '@csm/contract/schemas/common';
import type { RosterFighter, RosterQuery } from '@csm/contract/schemas/roster';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import { papersOf, standingOf } from '../fighters/papers';
import { photoUrls } from '../fighters/photos';
import { weightOf } from '../fighters/read-profile';

/** Without accents, which the embedded database sorts after Z. Cut short, since it travels in the cursor. */
const sortName = sql`lower(left(translate(
  regexp_replace(normalize(first_name || ' ' || last_name, nfd), '[\u0300-\u036F]', '', 'g'),
  'ŁłØøĐđı', 'llooddi'), 60))`;

export async function listRoster(
  ctx: Context,
  gymId: string,
  { state, ...page }: RosterQuery,
): Promise<Page<RosterFighter>> {
  const today = dayInUtc(ctx.clock.now());
  const members = ctx.db
    .selectFrom('gymMembers')
    .innerJoin('fighters', 'fighters.id', 'gymMembers.fighterId')
    .selectAll()
    .select([photoUrls.as('photos'), sortName.as('sortName')])
    .where('gymId', '=', gymId)
    .where('state', 'in', state ? [state] : ['pending', 'active']);
  const { items, next } = await readPage(
    ctx.db.selectFrom(members.as('members')).selectAll(),
    { by: ['sortName', 'id'] },
    page,
  );
  const allPapers = await papersOf(
    ctx,
    items.map(({ passport }) => passport),
    today,
  );

  return {
    next,
    items: items.map((row) => {
      const papers = allPapers.get(row.passport);
      const isOwn = row.state === 'active';
      return {
        ...row,
        weightKg: weightOf(row),
        age: ageOn(row.birthDate, today),
        hasAccount: row.userId !== null,
        photos: isOwn ? row.photos : [],
        passport: isOwn ? standingOf(papers, today) : null,
        blockedBy: isOwn ? eligibilityOf(papers ?? null, today, today).blockedBy : null,
      };
    }),
  };
}
