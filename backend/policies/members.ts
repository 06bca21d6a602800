import {
  may,
  rolesWith,
  type MemberRole,
  type Permission,
  type Place,
  type PromoterRole,
} from '@csm/contract/rules/permissions';
import { sql, type Expression, type RawBuilder } from 'kysely';

import { forbidden, notFound } from '../support/refusal';
import type { Actor } from './actor';

type Someone = Pick<Actor, 'id'>;

export const placeColumns = { gym: 'gymId', gala: 'eventId', promoter: 'promoterId' } as const;

/** Everywhere that an account belongs, as an owner or a member. Every policy on gyms, galas and promoters starts here. */
const placesOf = ({ id }: Someone): RawBuilder<unknown> => sql`(
  select role, gym_id, event_id, promoter_id from memberships where user_id = ${id} and state = 'accepted'
  union all
  select 'owner', null, null, owned.id from promoters owned where owned.user_id = ${id}) place`;

/** The ids of the places of one kind where the account has the permission. */
export function permittedPlaces(
  actor: Someone,
  place: Place,
  permission: Permission | undefined,
): RawBuilder<string> {
  const column = sql.ref(`place.${placeColumns[place]}`);
  return sql`(select ${column} as id from ${placesOf(actor)}
              where ${column} is not null and place.role = any(${rolesWith(permission)}))`;
}

/** The ids of the galas where the account has the permission, at the gala itself or at its promoter. */
export const permittedGalas = (
  actor: Someone,
  permission: Permission | undefined,
): RawBuilder<string> => sql`(
  select gala.id from events gala where gala.promoter_id in ${permittedPlaces(actor, 'promoter', permission)}
  union all ${permittedPlaces(actor, 'gala', permission)})`;

/** What the account is to this promoter. Null for a stranger. */
export const roleAt = (actor: Someone, promoterId: Expression<string>): RawBuilder<PromoterRole | null> =>
  sql`(select place.role from ${placesOf(actor)} where place.promoter_id = ${promoterId})`;

/** For a lateral join: the `user_id` of each account that has the permission at this promoter. */
export const accountsWith = (
  permission: Permission,
  promoterId: Expression<string>,
): RawBuilder<unknown> => sql`(
  select user_id from (
    select role, user_id from memberships where promoter_id = ${promoterId} and state = 'accepted'
    union all
    select 'owner', owned.user_id from promoters owned where owned.id = ${promoterId}) member
  where user_id is not null and role = any(${rolesWith(permission)}))`;

/** To a stranger the record does not exist. A member is told that it is not theirs to do. */
export function mustBePermitted<Found extends { actorRole: MemberRole | null }>(
  found: Found | undefined,
  permission: Permission | undefined,
): asserts found is Found & { actorRole: NonNullable<Found['actorRole']> } {
  if (!found?.actorRole) throw notFound();
  if (!may(found.actorRole, permission)) throw forbidden('permission_missing');
}

/** A record together with what the actor is to its promoter. */
export type WithRole<Row> = Row & { actorRole: PromoterRole };
