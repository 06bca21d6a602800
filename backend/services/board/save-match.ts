import { randomUUID } from 'node:crypto';

import { agesMayMeet, DEFAULT_ROUNDS, suggestedWeight } from '@csm/contract/rules/pairing';
import { isOpen, mayMove } from '@csm/contract/rules/registration-states';
import { toTenths } from '@csm/contract/rules/weight';
import type { Seen } from '@csm/contract/schemas/common';
import type { MatchInput, MatchTerms } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';

import { inTransaction, type Context } from '../../context';
import type { MatchRow } from '../../database/tables/board';
import type { GalaRow } from '../../database/tables/galas';
import { notifyBoutsConfirmed, notifyBoutsProposed } from '../../notifications/bouts';
import { notFound, conflict, invalid } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
import { lockBoard, mustOffer } from './gala-guards';
import { moveRegistrations } from './move-registrations';
import { readEntrants, withIds } from './read-entrants';
import { cornerIds, matchRow } from './read-matches';

type Pair = [red: Entrant, blue: Entrant];

async function pairAt(tx: Context, gala: GalaRow, bout: MatchTerms): Promise<Pair> {
  const found = await readEntrants(tx, [gala], withIds(cornerIds(bout)));
  const [red, blue] = cornerIds(bout).map((regId) => found.find(({ id }) => id === regId));
  if (!red || !blue) throw notFound();
  return [red, blue];
}

function mustBeFitToMeet(pair: Pair): void {
  if (!agesMayMeet(...pair)) throw invalid('minor_against_adult');
  const blocked = pair.find(({ eligible }) => !eligible);
  if (blocked) throw invalid('blocked', { values: { name: blocked.name ?? '' } });
}

function mustBeFree({ fighterId, name, state }: Entrant, field: string): void {
  if (fighterId && mayMove(state, 'pair')) return;
  const details = { field, values: { name: name ?? '' } };
  throw conflict(fighterId && isOpen(state) ? 'already_paired' : 'off_the_board', details);
}

/** Answers the new bout's id. */
export const proposeMatch = (ctx: Context, input: MatchInput): Promise<string> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockBoard(tx, input.eventId);
    const [red, blue] = await pairAt(tx, gala, input);
    mustBeFree(red, 'redRegId');
    mustBeFree(blue, 'blueRegId');
    mustBeFitToMeet([red, blue]);
    const category = input.category ?? red.category;
    if (category !== red.category) mustOffer(gala, category);

    const id = randomUUID();
    await moveRegistrations(tx, cornerIds(input), 'pair', id);
    await tx.db
      .insertInto('matches')
      .values({
        id,
        liveId: id,
        eventId: gala.id,
        redRegId: red.id,
        blueRegId: blue.id,
        category,
        class: input.class ?? red.class,
        maxWeightOn: input.maxWeightOn ?? true,
        matchWeightTenths: toTenths(input.matchWeightKg ?? suggestedWeight(red.weightKg, blue.weightKg)),
        rounds: input.rounds ?? DEFAULT_ROUNDS,
        status: 'proposed',
        createdAt: tx.clock.now(),
      })
      .execute();
    await notifyBoutsProposed(tx, [id]);
    return id;
  });

async function lockProposal(
  tx: Context,
  { id, eventId }: MatchRow,
  seen: Seen,
): Promise<[GalaRow, MatchRow]> {
  const gala = await lockBoard(tx, eventId);
  const bout = await matchRow(tx, id);
  if (bout.status !== 'proposed') throw conflict(`bout_${bout.status}`);
  mustBeAsSeen(bout, seen);
  return [gala, bout];
}

/** The corners can swap. Another opponent is another bout, of which everyone has to be told. */
export const editMatch = (
  ctx: Context,
  match: MatchRow,
  { version, matchWeightKg, ...terms }: MatchTerms & Seen,
): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const [gala, bout] = await lockProposal(tx, match, { version });
    if (cornerIds(terms).some((id) => !cornerIds(bout).includes(id))) throw conflict('opponent_fixed');
    if (terms.category && terms.category !== bout.category) mustOffer(gala, terms.category);
    await tx.db
      .updateTable('matches')
      .set({ ...terms, matchWeightTenths: matchWeightKg && toTenths(matchWeightKg) })
      .where('id', '=', bout.id)
      .execute();
  });

export const confirmMatch = (ctx: Context, match: MatchRow, seen: Seen = {}): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const [gala, bout] = await lockProposal(tx, match, seen);
    mustBeFitToMeet(await pairAt(tx, gala, bout));
    await tx.db.updateTable('matches').set({ status: 'confirmed' }).where('id', '=', bout.id).execute();
    await moveRegistrations(tx, cornerIds(bout), 'confirm', bout.id);
    await notifyBoutsConfirmed(tx, [bout.id]);
  });
