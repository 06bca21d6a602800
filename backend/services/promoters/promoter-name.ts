import { sql, type Expression, type RawBuilder } from 'kysely';

/** How a team knows its promoter: as buyers do, or by the owner while the profile is empty. */
export const promoterName = (promoterId: Expression<string | null>): RawBuilder<string> => sql`(
  select coalesce(nullif(named.account_holder, ''), nullif(owner.display_name, ''), owner.email, '')
  from promoters named left join users owner on owner.id = named.user_id where named.id = ${promoterId})`;
