import { addDays, addHours, addMinutes } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';

import { sendReminders } from '../../notifications/reminders';
import { makeAccount, type Person } from '../support/accounts';
import { makeBout } from '../support/board';
import { ok } from '../support/client';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { inboxOf, setSwitches } from '../support/notifications';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();
const START = '2031-03-08T18:30:00.000Z';

let promoter: Person;
let holder: Person;
let gala: any;
let order: any;

beforeEach(async () => {
  server.clock.set(addDays(START, -30));
  [promoter, holder] = [await makePromoter(server), await makeAccount(server)];
  gala = await makeGala(server, promoter, { startsAt: START });
  order = await paidOrder(holder, promoter, gala);
});

async function remindersAt(moment: Date, person = holder) {
  server.clock.set(moment);
  await server.sweep();
  return inboxOf(person, 'event_reminder');
}

const move = (startsAt: Date) => ok(editGala(promoter, gala.id, { startsAt: startsAt.toISOString() }));
const coming = async (person = holder) => (await ok(person.get('/me/reminders'))).items;

test('comes 24 hours ahead, once, with two orders, sweeps side by side and a restart', async () => {
  await paidOrder(holder, promoter, gala);
  expect(await remindersAt(addHours(START, -25))).toEqual([]);
  server.clock.set(addHours(START, -24));
  await Promise.all([1, 2, 3].map(() => sendReminders(server.ctx)));
  await server.stop();
  await server.start();
  expect(await remindersAt(addHours(START, -2))).toHaveLength(1);
});

test('a gala moves a week and a ticket is bought 3 hours before the start: one reminder each, for the new date', async () => {
  const newStart = addHours(START, 7 * 24);
  await move(newStart);
  expect(await remindersAt(addHours(START, -3))).toEqual([]);

  const latecomer = await makeAccount(server);
  await remindersAt(addHours(newStart, -3));
  await paidOrder(latecomer, promoter, gala);
  const body = 'Harbour Fight Night starts on Saturday, 15 March 2031 at 19:30. Venue: Dokhal, Amsterdam.';
  for (const person of [holder, latecomer]) {
    expect(await remindersAt(addHours(newStart, -2), person)).toMatchObject([{ body }]);
  }
});

test('after the reminder, another hour on that day brings none, another day one, and moving back none', async () => {
  await remindersAt(addMinutes(START, -24 * 60 + 1));
  await move(addHours(START, 2));
  expect([await coming(), await remindersAt(addHours(START, -10))]).toMatchObject([[], [{}]]);
  await move(addHours(START, 12));
  expect(await remindersAt(addHours(START, -9))).toHaveLength(2);
  await move(new Date(START));
  expect(await remindersAt(addHours(START, -8))).toHaveLength(2);
});

test('there is none for a cancelled gala', async () => {
  await ok(promoter.post(`/galas/${gala.id}/cancel`));
  expect([await coming(promoter), await remindersAt(addHours(START, -5), promoter)]).toEqual([[], []]);
});

test('there is none once the gala has begun', async () => {
  expect(await remindersAt(addMinutes(START, 1))).toEqual([]);
});

test('there is none for a buyer whose tickets are all void', async () => {
  const ticketIds = order.tickets.map(({ id }: any) => id);
  await ok(promoter.post(`/orders/${order.id}/refund`, { amountCents: 100, ticketIds }));
  expect([await coming(), await remindersAt(addHours(START, -5))]).toEqual([[], []]);
});

test('nor if they were voided one by one, and the order is still paid', async () => {
  for (const { id } of order.tickets) await ok(promoter.post(`/orders/${order.id}/tickets/${id}/void`));
  expect(await coming()).toEqual([]);
});

test('a phone gets the same words, link and tag to schedule, and nothing while push is off', async () => {
  const { id, red } = await makeBout(server, promoter, gala, { confirmed: true });
  await paidOrder(red.fighter, promoter, gala);
  const linksOf = async (person: Person) => (await coming(person)).map(({ link }: any) => link);
  expect(await Promise.all([red.fighter, red.gym, promoter, holder].map(linksOf))).toEqual([
    [`/fighter/matches/${id}`],
    [`/gym/entries?eventId=${gala.id}`],
    [`/promoter/galas/${gala.id}/boxes`],
    [`/orders/${order.id}`],
  ]);
  await setSwitches(promoter, 'event_reminder', false, true);
  expect(await coming(promoter)).toEqual([]);

  const [{ at, ...scheduled }] = await coming();
  expect(at).toBe('2031-03-07T18:30:00.000Z');
  expect(await remindersAt(new Date(at))).toMatchObject([
    { ...scheduled, tag: `reminder:${gala.id}:2031-03-08` },
  ]);
});
