import { languages, subjects, type Subject } from '@csm/contract/schemas/codes';
import { addHours } from 'date-fns';
import { beforeAll, describe, expect, test } from 'vitest';

import { textsIn } from '../../support/texts';
import { makeAccount, makeOperator, type Person } from '../support/accounts';
import { makeEntry, makeMatchmaker, pair, type Entry } from '../support/board';
import { ok } from '../support/client';
import { addBan, inDays, makeFighter, makeGym } from '../support/fighters';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { inboxOf, setSwitches } from '../support/notifications';
import { paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();

const settings = [
  { push: true, email: true },
  { push: true, email: false },
  { push: false, email: true },
  { push: false, email: false },
];

async function addManager(gymId: string, state: 'accepted' | 'revoked') {
  const person = await makeAccount(server, { roles: ['gym_manager'] });
  await server.ctx.db
    .insertInto('memberships')
    .values({
      role: 'gym_manager',
      gymId,
      userId: person.id,
      inviteEmail: person.email,
      state,
      createdAt: server.clock.now(),
    })
    .execute();
  return person;
}

/** A gala with everyone who has a part in it, and people close by who have none. */
async function gather() {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter);
  const [redCoach, blueCoach] = [await makeGym(server), await makeGym(server)];
  const red = await makeFighter(server, { gym: redCoach, firstName: 'Noor' });
  const blue = await makeFighter(server, { gym: blueCoach, firstName: 'Sanne' });
  const unpaired = await makeEntry(server, gala);
  const cast = {
    promoter,
    red,
    blue,
    redCoach,
    blueCoach,
    secondRedCoach: await addManager(redCoach.gymId, 'accepted'),
    formerRedCoach: await addManager(redCoach.gymId, 'revoked'),
    joiner: await makeFighter(server),
    buyer: await makeAccount(server),
    boughtAsGuest: await makeAccount(server),
    nonPayer: await makeAccount(server),
    matchmaker: await makeMatchmaker(server, gala),
    unpairedFighter: unpaired.fighter,
    unpairedCoach: unpaired.gym,
  };
  return { ...cast, cast, gala, entries: [] as Entry[], boutId: '', orderId: '' };
}

type World = Awaited<ReturnType<typeof gather>>;
type Part = keyof World['cast'];

async function propose(world: World) {
  const red = await makeEntry(server, world.gala, { gym: world.redCoach, fighter: world.red });
  const blue = await makeEntry(server, world.gala, { gym: world.blueCoach, fighter: world.blue });
  world.entries = [red, blue];
  world.boutId = (await ok(pair(world.matchmaker, red, blue))).id;
}

const redSide: Part[] = ['red', 'redCoach', 'secondRedCoach'];
const bothSides: Part[] = [...redSide, 'blue', 'blueCoach'];

/** In the order in which they happen. `alone: false` marks an action that rightly raises other subjects too. */
const actions: {
  subject: Subject;
  when: string;
  heardBy: Part[];
  act: (world: World) => Promise<unknown>;
  alone?: false;
}[] = [
  {
    subject: 'fighter_joined',
    when: 'a fighter asks to join',
    heardBy: ['redCoach', 'secondRedCoach'],
    act: ({ joiner, redCoach }) => ok(joiner.put('/fighter', { ...joiner.fields, gymId: redCoach.gymId })),
  },
  {
    subject: 'fighter_joined',
    when: 'the gym confirms them',
    heardBy: ['joiner'],
    act: ({ joiner, redCoach }) =>
      ok(redCoach.post(`/gyms/${redCoach.gymId}/roster/${joiner.fighterId}/confirm`)),
  },
  {
    subject: 'suspension',
    when: 'a ban is added',
    heardBy: redSide,
    act: ({ red }) => addBan(server, red, { from: '2020-01-01' }),
  },
  {
    subject: 'suspension',
    when: 'a registry file changes it',
    heardBy: redSide,
    async act({ red }) {
      const file = `licence_number,from,to,reason\n${red.licenceNumber},2020-01-01,${inDays(server, 90)},Knockout\n`;
      const operator = await makeOperator(server);
      await ok(operator.post('/operator/registry/bans', Buffer.from(file), { 'content-type': 'text/csv' }));
    },
  },
  {
    subject: 'suspension',
    when: 'it is lifted',
    heardBy: redSide,
    act: async ({ red }) =>
      ok((await makeOperator(server)).delete(`/operator/passports/${red.licenceNumber}/bans/2020-01-01`)),
  },
  { subject: 'new_match', when: 'a bout is proposed', heardBy: bothSides, act: propose },
  {
    subject: 'bout_cancelled',
    when: 'a matched fighter is withdrawn',
    heardBy: bothSides,
    act: ({ blueCoach, entries }) => ok(blueCoach.post(`/registrations/${entries[1]!.id}/withdraw`)),
  },
  {
    subject: 'new_match',
    when: 'the two are paired again',
    heardBy: bothSides,
    async act(world) {
      const [red, blue] = world.entries as [Entry, Entry];
      await ok(world.redCoach.post('/registrations', red.body));
      await ok(world.blueCoach.post(`/registrations/${blue.id}/restore`));
      world.boutId = (await ok(pair(world.promoter, red, blue))).id;
    },
  },
  {
    subject: 'registration_confirmed',
    when: 'the bout is confirmed',
    heardBy: bothSides,
    act: ({ matchmaker, boutId }) => ok(matchmaker.post(`/matches/${boutId}/confirm`)),
  },
  {
    subject: 'payment',
    when: 'an order is paid',
    heardBy: ['buyer', 'promoter'],
    act: async (world) => (world.orderId = (await paidOrder(world.buyer, world.promoter, world.gala)).id),
  },
  {
    subject: 'payment',
    when: 'part of it is refunded',
    heardBy: ['buyer'],
    act: ({ promoter, orderId }) => ok(promoter.post(`/orders/${orderId}/refund`, { amountCents: 2000 })),
  },
  {
    subject: 'payment',
    when: 'an order expires',
    heardBy: ['nonPayer'],
    async act({ nonPayer, gala }) {
      await placeOrder(nonPayer, gala);
      server.clock.advance({ days: 10 });
    },
  },
  {
    subject: 'payment',
    when: 'a guest order to a verified address is paid',
    heardBy: ['boughtAsGuest', 'promoter'],
    act: ({ boughtAsGuest, promoter, gala }) =>
      paidOrder(server, promoter, gala, { buyerEmail: boughtAsGuest.email }),
  },
  {
    subject: 'event_reminder',
    when: 'the gala is 24 hours away',
    heardBy: [...bothSides, 'buyer', 'boughtAsGuest', 'promoter'],
    act: async ({ gala }) => server.clock.set(addHours(gala.startsAt, -24)),
  },
  {
    subject: 'bout_cancelled',
    when: 'the bout is cancelled',
    heardBy: bothSides,
    act: ({ matchmaker, boutId }) => ok(matchmaker.post(`/matches/${boutId}/cancel`)),
  },
  { subject: 'new_match', when: 'they are entered and paired anew', heardBy: bothSides, act: propose },
  {
    subject: 'bout_cancelled',
    when: 'the gala is cancelled',
    heardBy: bothSides,
    act: ({ promoter, gala }) => ok(editGala(promoter, gala.id, { status: 'cancelled' })),
    alone: false,
  },
];

/** Every inbox row and notification mail that exists, as "address subject". */
async function everythingHeard() {
  await server.sweep();
  await server.mailSent();
  const rows = await server.ctx.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select(['email', 'subject', 'seq'])
    .execute();
  const mails = server.mail.received.flatMap(({ to, mail }, place) => {
    const subject = /\/unsubscribe\/[^/]+\/(\w+)/.exec(mail.text ?? '')?.[1];
    return subject ? [{ id: `mail ${place}`, what: `${to} ${subject} email` }] : [];
  });
  return [
    ...rows.map(({ email, subject, seq }) => ({ id: `${email} ${seq}`, what: `${email} ${subject} push` })),
    ...mails,
  ];
}

// Over the four rounds everyone has each of the four settings, and never the same one as the next person.
describe.each([0, 1, 2, 3])('round %i of the switches', (round) => {
  let world: World;
  const settingOf = (part: string) => settings[(Object.keys(world.cast).indexOf(part) + round) % 4]!;
  const setAll = (subject: Subject, opposite: boolean) =>
    Promise.all(
      Object.entries<Person>(world.cast).map(([part, person]) =>
        setSwitches(person, subject, settingOf(part).push !== opposite, settingOf(part).email !== opposite),
      ),
    );

  beforeAll(async () => {
    world = await gather();
    for (const subject of subjects) await setAll(subject, true);
  });

  test.each(actions)(
    '$subject: when $when, $heardBy hear and nobody else',
    async ({ subject, heardBy, act, alone }) => {
      const before = new Set((await everythingHeard()).map(({ id }) => id));
      await setAll(subject, false);
      await act(world);
      const heard = (await everythingHeard()).filter(
        ({ id, what }) => !before.has(id) && (alone !== false || what.includes(subject)),
      );
      await setAll(subject, true);

      const expected = heardBy.flatMap((part) =>
        Object.entries(settingOf(part)).flatMap(([channel, on]) =>
          on ? [`${world.cast[part].email} ${subject} ${channel}`] : [],
        ),
      );
      expect(heard.map(({ what }) => what).sort()).toEqual(expected.sort());
    },
  );
});

const languageOfBody = new Map<string, string>();

test.each(languages)(
  'every subject renders in %s, in the inbox and by mail, and never with a ban’s reason',
  async (language) => {
    const world = await gather();
    const { red, redCoach, joiner, promoter, buyer, nonPayer } = world;
    const readers = [red, redCoach, joiner, promoter, buyer, nonPayer];
    await server.mailSent();
    for (const reader of readers) {
      await ok(reader.patch('/me', { language }));
      await ok(reader.post('/notifications/read', { upTo: 1000 }));
      for (const subject of ['event_reminder', 'fighter_joined'] as const)
        await setSwitches(reader, subject, true, true);
    }
    for (const { act } of actions) {
      await act(world);
      await server.sweep();
    }
    await server.mailSent();

    const seen = new Set<string>();
    for (const reader of readers) {
      const mails = server.mail.to(reader.email);
      const unread = (await inboxOf(reader)).filter(({ readAt }) => !readAt);
      // The refund for the cancelled gala is only pushed, since the mail about the gala tells of it.
      if (reader === buyer) expect(unread.pop().body).toMatch(/40[.,]00/);
      for (const { subject, title, body } of unread) {
        seen.add(subject);
        expect(title).toBe(textsIn(language)(`codes.subject.${subject as Subject}`));
        const mail = mails.find(({ text }) => text?.startsWith(body));
        expect(mail?.subject, body).toContain(title);
        expect(mail?.html).toContain(`<html lang="${language}">`);
        expect(mail?.text?.replace(/http\S+/g, '')).not.toMatch(
          /[{}]|undefined|\bnull\b|notifications\.\w|Knockout/,
        );
        expect(languageOfBody.get(body) ?? language, `"${body}" is the same in two languages`).toBe(language);
        languageOfBody.set(body, language);
      }
    }
    expect(seen).toEqual(new Set(subjects));
  },
);
