import { sql, type RawBuilder } from 'kysely';

export type Recipient = { userId: string; role: 'fighter' | 'gym_manager' };

/**
 * For a lateral join: the accounts of these fighters and of these gyms' managers, both given as SQL lists. Someone
 * who is both, or who manages both corners, comes once, and as the fighter if they are one.
 */
export const fightersAndManagers = (fighterIds: string, gymIds: string): RawBuilder<Recipient> => sql`(
  select user_id, min(role) as role from (
    select user_id, 'fighter' as role from fighters where id in (${sql.raw(fighterIds)}) and user_id is not null
    union all
    select user_id, 'gym_manager' from memberships where gym_id in (${sql.raw(gymIds)}) and state = 'accepted'
  ) everyone group by user_id)`;
