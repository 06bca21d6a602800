import { warningsFor } from '@csm/contract/rules/pairing';
import { toKg } from '@csm/contract/rules/weight';
import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { Bout, Match } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { MatchRow } from '../../database/tables/board';
import type { Actor } from '../../policies/actor';
import { relatedTo } from '../../policies/board';
import { notFound } from '../../support/refusal';
import { factsOf } from '../galas/event-facts';
import { galaOrder } from './gala-order';
import { galasOf, lookUp, readEntrants, withIds } from './read-entrants';

export const matchRow = (tx: Context, id: string): Promise<MatchRow> =>
  tx.db.selectFrom('matches').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const cornerIds = ({ redRegId, blueRegId }: Pick<MatchRow, 'redRegId' | 'blueRegId'>): string[] => [
  redRegId,
  blueRegId,
];

export function boutOf(row: MatchRow, entrantOf: (id: string) => Entrant): Bout {
  const over = row.status === 'cancelled';
  // Once a bout is off, the papers of a former opponent are nobody's business.
  const corner = (id: string, asCancelled: MatchRow['redAsCancelled']): Entrant =>
    over
      ? { ...entrantOf(id), ...asCancelled, matchId: null, eligible: true, licenceRunsOut: false }
      : entrantOf(id);
  const bout = {
    id: row.id,
    version: row.version,
    eventId: row.eventId,
    redRegId: row.redRegId,
    blueRegId: row.blueRegId,
    red: corner(row.redRegId, row.redAsCancelled),
    blue: corner(row.blueRegId, row.blueAsCancelled),
    category: row.category,
    class: row.class,
    maxWeightOn: row.maxWeightOn,
    matchWeightKg: toKg(row.matchWeightTenths),
    rounds: row.rounds,
    status: row.status,
  };
  return { warnings: over ? [] : warningsFor(bout), ...bout };
}

async function describe(ctx: Context, rows: MatchRow[]): Promise<Match[]> {
  const galas = await galasOf(ctx, rows);
  const eventOf = lookUp(galas.map((gala) => factsOf(gala, ctx.clock.now())));
  const entrantOf = lookUp(await readEntrants(ctx, galas, withIds(rows.flatMap(cornerIds))));
  return rows.map((row) => ({ ...boutOf(row, entrantOf), event: eventOf(row.eventId) }));
}

export const readMatch = async (ctx: Context, id: string): Promise<Match> =>
  lookUp(await describe(ctx, [await matchRow(ctx, id)]))(id);

/** The bouts with one of the chosen registrations in a corner, each once. A gala's cancelled ones come last. */
async function listMatches(ctx: Context, chosen: Expression<SqlBool>, page: PageQuery): Promise<Page<Match>> {
  const inCorner = (corner: 'redRegId' | 'blueRegId') =>
    ctx.db
      .selectFrom('registrations')
      .innerJoin('matches as own', `own.${corner}`, 'registrations.id')
      .select('own.id')
      .where(chosen);
  const bouts = ctx.db
    .selectFrom('matches')
    .innerJoin(galaOrder(ctx), 'galas.id', 'matches.eventId')
    .selectAll('matches')
    .select(['galas.place', sql<boolean>`status = 'cancelled'`.as('off')])
    .where('matches.id', 'in', inCorner('redRegId').unionAll(inCorner('blueRegId')));
  const { items, next } = await readPage(
    ctx.db.selectFrom(bouts.as('bouts')).selectAll(),
    { by: ['place', 'eventId', 'off', 'createdAt', 'id'] },
    page,
  );
  return { items: await describe(ctx, items), next };
}

export const listOwnMatches = (ctx: Context, actor: Actor, page: PageQuery): Promise<Page<Match>> =>
  listMatches(ctx, relatedTo(actor, ['fighter']), page);

export const listGymMatches = (ctx: Context, gymId: string, page: PageQuery): Promise<Page<Match>> =>
  listMatches(ctx, sql`registrations.gym_id = ${gymId}`, page);
