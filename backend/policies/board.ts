import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { Context } from '../context';
import type { Tables } from '../database/tables';
import type { MatchRow, RegistrationRow } from '../database/tables/board';
import type { GalaRow } from '../database/tables/galas';
import { notFound } from '../support/refusal';
import type { Actor } from './actor';
import { permittedGalas, permittedPlaces } from './members';

const eb = expressionBuilder<Tables, 'events' | 'registrations'>();

/** A condition on `events`: a board is open to the gala's promoter, their managers and its matchmakers. */
export const boardIsOpenTo = (actor: Actor): Expression<SqlBool> =>
  eb('events.id', 'in', permittedGalas(actor, 'board.manage'));

/** How an account can stand to a registration. Each is a condition on `registrations`. */
const relations = {
  fighter: (actor: Actor) =>
    eb(
      'registrations.fighterId',
      '=',
      eb.selectFrom('fighters as self').select('self.id').where('self.userId', '=', actor.id),
    ),
  gym: (actor: Actor) => eb('registrations.gymId', 'in', permittedPlaces(actor, 'gym', 'gym.manage')),
  promoter: (actor: Actor) => eb('registrations.eventId', 'in', permittedGalas(actor, 'reports.read')),
  board: (actor: Actor) => eb('registrations.eventId', 'in', permittedGalas(actor, 'board.manage')),
};
export type Relation = keyof typeof relations;

export const ANY_RELATION: Relation[] = ['fighter', 'gym', 'board'];

export const relatedTo = (actor: Actor, as: Relation[]): Expression<SqlBool> =>
  eb.or(as.map((relation) => relations[relation](actor)));

export const openBoard = (ctx: Context, actor: Actor, eventId: string): Promise<GalaRow> =>
  ctx.db
    .selectFrom('events')
    .selectAll()
    .where('events.id', '=', eventId)
    .where(boardIsOpenTo(actor))
    .executeTakeFirstOrThrow(notFound);

export const ownRegistration = (
  ctx: Context,
  actor: Actor,
  id: string,
  as: Relation[],
): Promise<RegistrationRow> =>
  ctx.db
    .selectFrom('registrations')
    .selectAll()
    .where('registrations.id', '=', id)
    .where(relatedTo(actor, as))
    .executeTakeFirstOrThrow(notFound);

/** A bout belongs to whoever has such a relation to either corner. */
export const ownMatch = (ctx: Context, actor: Actor, id: string, as: Relation[]): Promise<MatchRow> =>
  ctx.db
    .selectFrom('matches')
    .innerJoin('registrations', (join) =>
      join.on(({ eb: on, ref }) => on('registrations.id', 'in', [ref('redRegId'), ref('blueRegId')])),
    )
    .selectAll('matches')
    .where('matches.id', '=', id)
    .where(relatedTo(actor, as))
    .executeTakeFirstOrThrow(notFound);
