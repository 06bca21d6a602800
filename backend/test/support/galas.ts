import { addDays, subHours } from 'date-fns';

import { makeAccount, makeOperator } from './accounts';
import { ok, type Client } from './client';
import type { TestServer } from './server';

export const IBAN = 'NL91ABNA0417164300';

export const promoterFields = {
  federation: 'Lowlands Ring League',
  iban: IBAN,
  accountHolder: 'Brandvoort Events',
};

/** A promoter with an IBAN, who waits for approval. */
export async function makeApplicant(server: TestServer, traits: Parameters<typeof makeAccount>[1] = {}) {
  const promoter = await makeAccount(server, { roles: ['promoter'], ...traits });
  const { id, scannerCode } = await ok(promoter.put('/promoter', promoterFields));
  return Object.assign(promoter, { promoterId: id as string, scannerCode: scannerCode as string });
}

/** An approved promoter with an IBAN. */
export async function makePromoter(server: TestServer, traits: Parameters<typeof makeAccount>[1] = {}) {
  const promoter = await makeApplicant(server, traits);
  await ok((await makeOperator(server)).post(`/operator/promoters/${promoter.promoterId}/approve`));
  return promoter;
}

/** A published gala in a month, with 100 seats at €30 and 10 at €75. */
export const galaFields = (now: Date, changes: object = {}) => ({
  name: 'Harbour Fight Night',
  startsAt: addDays(now, 30).toISOString(),
  timeZone: 'Europe/Amsterdam',
  venueName: 'Dokhal',
  city: 'Amsterdam',
  country: 'NL',
  categories: ['kickboxing'],
  currency: 'EUR',
  commissionPercent: 10,
  status: 'published',
  ticketsOnSale: true,
  ticketTypes: [
    { name: 'Standing', priceCents: 3000, capacity: 100 },
    { name: 'Ringside', priceCents: 7500, capacity: 10 },
  ],
  ...changes,
});

export const makeGala = (server: TestServer, promoter: Client, changes: object = {}) =>
  ok(promoter.post('/galas', galaFields(server.clock.now(), changes)));

/** Reads the gala and saves it with these changes, as the edit page does. */
export const editGala = async (promoter: Client, eventId: string, changes: object) =>
  promoter.put(`/galas/${eventId}`, { ...(await ok(promoter.get(`/galas/${eventId}`))), ...changes });

/** Puts a gala's start in the past, which no call can, and leaves the clock alone for the tests that follow. */
export const backdateGala = (server: TestServer, { id }: { id: string }, hours = 1) =>
  server.ctx.db
    .updateTable('events')
    .set({ startsAt: subHours(server.clock.now(), hours) })
    .where('id', '=', id)
    .execute();
