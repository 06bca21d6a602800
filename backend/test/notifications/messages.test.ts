import { describe, expect, test } from 'vitest';

import { makeAccount } from '../support/accounts';
import { makeBout } from '../support/board';
import { ok, refusal } from '../support/client';
import { addBan, makeFighter, makeGym } from '../support/fighters';
import { makeGala, makePromoter } from '../support/galas';
import { inboxOf, numbered, raise, setSwitches } from '../support/notifications';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();
const seqs = ({ items }: any) => items.map(({ seq }: any) => seq);
const bodies = (messages: any[]) => messages.map(({ body }) => body);

describe('one message per fact per person', () => {
  test('a coach with both corners gets one, in their language and the venue’s time, and it opens the bout', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter, { startsAt: '2099-03-07T18:30:00Z' });
    const gym = await makeGym(server, { account: { language: 'nl' } });
    const passport = { licenceValidUntil: '2100-01-01' };
    const [noor, sanne] = [
      await makeFighter(server, { gym, passport, firstName: 'Noor' }),
      await makeFighter(server, { gym, passport, firstName: 'Sanne' }),
    ];
    const bout = await makeBout(server, promoter, gala, {
      red: { gym, fighter: noor },
      blue: { gym, fighter: sanne },
    });
    for (let press = 0; press < 2; press++) await promoter.post(`/matches/${bout.id}/cancel`);

    expect(await inboxOf(gym, 'bout_cancelled')).toMatchObject([
      {
        title: 'Partij geannuleerd',
        body: 'Noor Stolwijk tegen Sanne Stolwijk gaat niet door. De partij stond gepland voor Harbour Fight Night op zaterdag 7 maart 2099 om 19:30.',
        link: `/gym/matches/${bout.id}`,
      },
    ]);
    expect(await inboxOf(noor, 'bout_cancelled')).toMatchObject([{ link: `/fighter/matches/${bout.id}` }]);
  });

  test('a fighter who manages their own gym hears of a ban once, as the fighter', async () => {
    const coach = await makeFighter(server, { account: { roles: ['fighter', 'gym_manager'] } });
    const gym = await ok(
      coach.post('/gyms', { name: 'Own Gym', address: 'Kade 1', contactEmail: coach.email }),
    );
    await ok(coach.put('/fighter', { ...coach.fields, licenceNumber: coach.licenceNumber, gymId: gym.id }));
    await coach.post(`/gyms/${gym.id}/roster/${coach.fighterId}/confirm`);
    await addBan(server, coach);
    expect(await inboxOf(coach, 'suspension')).toMatchObject([{ link: '/fighter/passport' }]);
  });

  test('a gym that has not confirmed a fighter does not hear of their ban', async () => {
    const [gym, fighter] = [await makeGym(server), await makeFighter(server)];
    await ok(
      fighter.put('/fighter', { ...fighter.fields, licenceNumber: fighter.licenceNumber, gymId: gym.gymId }),
    );
    await addBan(server, fighter);
    expect([await inboxOf(gym, 'suspension'), await inboxOf(fighter, 'suspension')]).toMatchObject([
      [],
      [{}],
    ]);
  });

  test('a promoter who buys a ticket of their own hears once, and an unverified address of nothing', async () => {
    const [promoter, claimant] = [await makePromoter(server), await makeAccount(server, { verified: false })];
    const gala = await makeGala(server, promoter);
    const order = await paidOrder(promoter, promoter, gala);
    expect(await inboxOf(promoter)).toMatchObject([{ link: `/orders/${order.id}` }]);
    await paidOrder(server, promoter, gala, { buyerEmail: claimant.email });
    expect(await inboxOf(claimant)).toEqual([]);
  });
});

describe('a promoter’s payments', () => {
  test('the first is told at once; the next fold into one push a minute and one mail every 15 minutes', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    async function told() {
      await server.mailSent();
      const mails = server.mail.to(promoter.email).filter(({ subject }) => subject?.startsWith('Payment'));
      return { push: bodies(await inboxOf(promoter)), mail: mails.map(({ text }) => text?.split('\n')[0]) };
    }
    const first = 'An order for Harbour Fight Night was paid: €60.00.';
    const three = '3 orders for Harbour Fight Night were paid: €180.00 in all.';

    await paidOrder(server, promoter, gala);
    expect(await told()).toEqual({ push: [first], mail: [first] });
    await Promise.all(numbered(3).map(() => paidOrder(server, promoter, gala)));
    expect(await told()).toEqual({ push: [first], mail: [first] });

    server.clock.advance({ minutes: 1 });
    expect(await told()).toEqual({ push: [first, three], mail: [first] });
    await paidOrder(server, promoter, gala);
    server.clock.advance({ minutes: 14 });
    expect(await told()).toEqual({
      push: [first, three, first],
      mail: [first, '4 orders for Harbour Fight Night were paid: €240.00 in all.'],
    });
    server.clock.advance({ hours: 1 });
    expect((await told()).push).toHaveLength(3);
  });

  test('galas in two currencies share the one summary, which adds no amounts', async () => {
    const promoter = await makePromoter(server);
    const [euros, yen] = [
      await makeGala(server, promoter),
      await makeGala(server, promoter, { currency: 'JPY' }),
    ];
    await paidOrder(server, promoter, yen);
    await inboxOf(promoter);
    for (const gala of [euros, yen, yen]) await paidOrder(server, promoter, gala);
    server.clock.advance({ minutes: 1 });
    expect(await inboxOf(promoter)).toMatchObject([
      { body: 'An order for Harbour Fight Night was paid: ¥6,000.', link: `/promoter/galas/${yen.id}/boxes` },
      { body: '3 orders were paid for 2 of your galas.', link: '/promoter/galas' },
    ]);
  });
});

describe('the inbox', () => {
  test('is paged newest first, and oldest first after a seq', async () => {
    const reader = await makeAccount(server);
    await raise(server.ctx, reader.id, numbered(12));
    const page = await ok(reader.get('/notifications?limit=3'));
    expect([seqs(page), page.unread, page.lastSeq]).toEqual([[12, 11, 10], 12, 12]);
    expect(seqs(await ok(reader.get(`/notifications?limit=3&cursor=${page.next}`)))).toEqual([9, 8, 7]);
    expect(seqs(await ok(reader.get('/notifications?after=10')))).toEqual([11, 12]);
    expect(await refusal(reader.get('/notifications?after=99999999999'))).toBe('422 bad_input');
  });

  test('marks one or all read, and a message that arrives meanwhile stays unread', async () => {
    const [reader, other] = [await makeAccount(server), await makeAccount(server)];
    await raise(server.ctx, reader.id, numbered(4));
    await inboxOf(reader);
    expect(await refusal(other.post('/notifications/1/read'))).toBe('404 not_found');
    expect(await ok(reader.post('/notifications/2/read'))).toEqual({ unread: 3, lastSeq: 4 });
    await ok(reader.post('/notifications/read', { upTo: 3 }));
    expect((await inboxOf(reader)).map(({ readAt }) => readAt !== null)).toEqual([true, true, true, false]);
    expect(await ok(reader.get('/notifications/unread'))).toEqual({ unread: 1, lastSeq: 4 });
  });

  test('forgets messages after 180 days, and seq goes on rising', async () => {
    const reader = await makeAccount(server);
    await raise(server.ctx, reader.id, numbered(3));
    await inboxOf(reader);
    server.clock.advance({ days: 181 });
    await server.sweep();
    await raise(server.ctx, reader.id, ['/4']);
    expect(seqs({ items: await inboxOf(reader) })).toEqual([3, 4]);
  });

  test('a message for an account that was deleted meanwhile holds up no other', async () => {
    const reader = await makeAccount(server);
    await raise(server.ctx, crypto.randomUUID(), ['/gone'], 'payment');
    await raise(server.ctx, reader.id, ['/1']);
    await server.mailSent();
    expect(await inboxOf(reader)).toHaveLength(1);
  });
});

describe('the switches', () => {
  test('push starts on, and e-mail too except for reminders and joining', async () => {
    const { items } = await ok((await makeAccount(server)).get('/me/notification-prefs'));
    expect(items.map(({ subject, push, email }: any) => `${subject} ${push} ${email}`)).toEqual([
      'new_match true true',
      'bout_cancelled true true',
      'registration_confirmed true true',
      'payment true true',
      'event_reminder true false',
      'fighter_joined true false',
      'suspension true true',
    ]);
  });

  test('an unknown subject and half a setting are refused', async () => {
    const person = await makeAccount(server);
    expect(await refusal(person.put('/me/notification-prefs/weather', { push: true, email: true }))).toBe(
      '404 not_found',
    );
    expect(await refusal(person.put('/me/notification-prefs/payment', {}))).toBe('422 bad_input');
  });

  test('a test follows its subject’s switches, says how it went, and can be asked for 20 times an hour', async () => {
    const person = await makeAccount(server);
    const ask = (subject: string) => person.post(`/me/notification-prefs/${subject}/test`);
    await setSwitches(person, 'payment', false, true);
    expect(await ok(ask('payment'))).toEqual({ push: false, email: true });
    for (let count = 1; count < 20; count++)
      expect(await ok(ask('event_reminder'))).toEqual({ push: true, email: false });
    expect(await refusal(ask('payment'))).toBe('429 too_many_requests');
    await server.mailSent();
    expect([
      (await inboxOf(person)).length,
      server.mail.to(person.email).map(({ subject }) => subject),
    ]).toEqual([19, ['Payment']]);
  });
});
