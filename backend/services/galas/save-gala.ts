import { isPast, statusAt } from '@csm/contract/rules/gala-phase';
import { atVenue } from '@csm/contract/rules/venue-time';
import type { Gala, GalaInput, GalaUpdate } from '@csm/contract/schemas/galas';

import { inTransaction, type Context } from '../../context';
import type { GalaRow, TicketTypeRow } from '../../database/tables/galas';
import type { Actor } from '../../policies/actor';
import { ownGala } from '../../policies/galas';
import { mustBeFitToPublish } from '../../policies/promoters';
import { conflict, invalid } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
import { moveOrdersWith } from '../orders/follow-gala';
import { inviteGymsToGala } from '../invitations/invite-gyms';
import { lockActingPromoter } from '../promoters/promoter-profile';
import { pictureNamedBy } from '../uploads/public-pictures';
import { callOffGala } from './cancel-gala';
import { changeGala } from './change-gala';
import { checkVenue } from './check-venue';
import { tellGymsOfLowerRate } from './lower-commission';
import { readGala, ticketTypesOf } from './read-galas';
import { saveTicketTypes } from './save-ticket-types';
import { figuresChanged } from './stock';

/** A start that has passed would end the gala's sales and expire its unpaid orders, so it can only be kept. */
function startOf(tx: Context, input: GalaInput, before?: GalaRow): string {
  const startsAt = checkVenue(input);
  // The app sends the wall clock, which has no fractions and shows one hour twice in autumn.
  const kept =
    before?.timeZone === input.timeZone && input.startsAt === atVenue(before.startsAt, before.timeZone);
  if (kept) return before.startsAt;
  if (startsAt !== before?.startsAt && isPast({ startsAt }, tx.clock.now())) {
    throw invalid('start_passed', { field: 'startsAt' });
  }
  return startsAt;
}

/** What a save writes as it was sent. The status and the ticket types have steps of their own. */
const columnsOf = async (tx: Context, input: GalaInput, before?: GalaRow) => ({
  name: input.name,
  poster: await pictureNamedBy(tx, input.posterUrl, 'posterUrl'),
  startsAt: startOf(tx, input, before),
  timeZone: input.timeZone,
  venueName: input.venueName,
  city: input.city,
  country: input.country,
  categories: input.categories,
  currency: input.currency,
  commissionPercent: input.commissionPercent,
  vatPercent: input.vatPercent,
  ticketsOnSale: input.ticketsOnSale,
});

async function publish(tx: Context, actor: Actor, gala: GalaRow): Promise<GalaRow> {
  await mustBeFitToPublish(tx, actor, gala.promoterId);
  if (!gala.firstPublishedAt) await inviteGymsToGala(tx, 'newGala', gala.id);
  return tx.db
    .updateTable('events')
    .set({ status: 'published', firstPublishedAt: gala.firstPublishedAt ?? tx.clock.now() })
    .where('id', '=', gala.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function unpublish(tx: Context, gala: GalaRow, types: TicketTypeRow[]): Promise<GalaRow> {
  const entry = await tx.db
    .selectFrom('registrations')
    .select('id')
    .where('eventId', '=', gala.id)
    .limit(1)
    .executeTakeFirst();
  if (entry || types.some((type) => type.ordered)) throw conflict('cannot_unpublish', { field: 'status' });
  return tx.db
    .updateTable('events')
    .set({ status: 'draft' })
    .where('id', '=', gala.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const createGala = (ctx: Context, actor: Actor, input: GalaInput): Promise<Gala> =>
  inTransaction(ctx, async (tx) => {
    if (input.status !== 'draft' && input.status !== 'published')
      throw invalid('status_not_allowed', { field: 'status' });
    // Deleting the account cancels its galas, and must not miss this one.
    const promoter = await lockActingPromoter(tx, actor);
    const draft = await tx.db
      .insertInto('events')
      .values({
        ...(await columnsOf(tx, input)),
        vatPercent: input.vatPercent ?? 0,
        promoterId: promoter.id,
        status: 'draft',
        createdAt: tx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await saveTicketTypes(tx, draft.id, [], input.ticketTypes);
    return readGala(tx, input.status === 'published' ? await publish(tx, actor, draft) : draft);
  });

export const updateGala = (ctx: Context, actor: Actor, eventId: string, input: GalaUpdate): Promise<Gala> =>
  changeGala(ctx, eventId, async (tx, before) => {
    if (before.status === 'cancelled') throw conflict('gala_cancelled');
    mustBeAsSeen(before, input);
    if (input.status === 'cancelled') {
      await ownGala(tx, actor, eventId, 'galas.cancel');
      return callOffGala(tx, before);
    }
    if (input.status === 'finished' && statusAt(before, tx.clock.now()) !== 'finished') {
      throw invalid('status_not_allowed', { field: 'status' });
    }

    const types = await ticketTypesOf(tx, eventId);
    if (input.currency !== before.currency && types.some((type) => type.ordered)) {
      throw conflict('currency_fixed', { field: 'currency' });
    }
    await saveTicketTypes(tx, eventId, types, input.ticketTypes);
    await tellGymsOfLowerRate(tx, before, input);
    let saved = await tx.db
      .updateTable('events')
      .set({ ...(await columnsOf(tx, input, before)), version: before.version + 1 })
      .where('id', '=', eventId)
      .returningAll()
      .executeTakeFirstOrThrow();

    if (before.status === 'draft' && input.status === 'published') saved = await publish(tx, actor, saved);
    if (before.status === 'published' && input.status === 'draft') saved = await unpublish(tx, saved, types);
    await moveOrdersWith(tx, before, saved);
    await figuresChanged(tx, [eventId]);
    return saved;
  });
