import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { makeAccount } from '../support/accounts';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { makeGala, makePromoter } from '../support/galas';
import { numbered, raise, setSwitches } from '../support/notifications';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';
import { linkIn } from '../support/smtp-sink';

const server = useServer();
const health = async () => (await ok(server.guest().get('/health'))).mail;

describe('a notification mail', () => {
  test('has text and HTML in the reader’s language, and a user’s text stays text', async () => {
    const [promoter, buyer] = [await makePromoter(server), await makeAccount(server, { language: 'de' })];
    const name = '<b>K.O.</b> & $t(codes.appName) $& {{amount}}';
    const order = await paidOrder(buyer, promoter, await makeGala(server, promoter, { name }));
    const mail = await server.mail.waitFor(buyer.email, /^Zahlung/);
    expect(mail.subject).toBe(`Zahlung · ${name}`);
    expect(mail.text).toContain(`Bestellung ${order.number} für ${name} ist bezahlt (60,00\u00a0€)`);
    expect(mail.html).toContain('&lt;b&gt;K.O.&lt;/b&gt; &amp;');
    expect(mail.html).not.toContain('<b>');
    expect(linkIn(mail, '/orders').href).toBe(`${server.ctx.settings.publicUrl}/orders/${order.id}`);
  });

  test('goes only to a verified address', async () => {
    const person = await makeAccount(server, { verified: false });
    await raise(server.ctx, person.id, ['/1'], 'new_match');
    await server.mailSent();
    expect(server.mail.to(person.email)).toEqual([]);
  });
});

describe('one-click unsubscribe', () => {
  async function mailedLink() {
    const person = await makeAccount(server, { language: 'fr' });
    await raise(server.ctx, person.id, ['/1'], 'new_match');
    const mail = await server.mail.waitFor(person.email);
    const header = (name: string) =>
      mail.headerLines.find(({ key }) => key === name)!.line.replace(/\s+/g, ' ');
    expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    const link = new URL(/<(.+)>/.exec(header('list-unsubscribe'))![1]!);
    expect(linkIn(mail, '/api/unsubscribe')).toEqual(link);
    const switches = async () => (await ok(person.get('/me/notification-prefs'))).items.slice(0, 2);
    return { url: server.url + link.pathname, switches };
  }
  const untouched = [
    { subject: 'new_match', push: true, email: true },
    { subject: 'bout_cancelled', push: true, email: true },
  ];
  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');

  test('a GET only asks', async () => {
    const { url, switches } = await mailedLink();
    expect(await (await fetch(url)).text()).toMatch(/<form method="post">.*Ne plus recevoir/);
    expect(await switches()).toEqual(untouched);
  });

  test.each([
    ['URL-encoded', new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })],
    ['multipart', multipart],
  ])('a %s POST, with no sign-in, stops that subject’s mail and nothing else', async (_encoding, body) => {
    const { url, switches } = await mailedLink();
    expect((await fetch(url, { method: 'POST', body, redirect: 'error' })).status).toBe(200);
    expect(await switches()).toEqual([{ ...untouched[0], email: false }, untouched[1]]);
  });

  test('a link works for its own subject only, and not when cut short', async () => {
    const { url, switches } = await mailedLink();
    for (const wrong of [url.replace('new_match', 'bout_cancelled'), url.slice(0, -1)]) {
      expect((await fetch(wrong, { method: 'POST' })).status).toBe(404);
    }
    expect(await switches()).toEqual(untouched);
  });

  test('a link that does not work opens a page that leads to the settings', async () => {
    const { url } = await mailedLink();
    for (const wrong of [url.replace('new_match', 'bout_cancelled'), url.slice(0, -1)]) {
      const page = await fetch(wrong, { headers: { 'accept-language': 'nl' } });
      expect(page.status).toBe(404);
      expect(await page.text()).toMatch(/Deze link werkt niet<\/h1>.*href="\/settings\/notifications"/);
    }
  });
});

describe('when the mail server is down', () => {
  /** Waits until this many mails have failed, and answers in how many seconds the last is tried again. */
  const nextTry = (count: number) =>
    eventually('the tries to fail', async () => {
      const { rows } = await sql<{ seconds: number }>`
        select extract(epoch from start_after - now()) as seconds from pgboss.job
        where state = 'retry' and start_after > now() order by 1 desc`.execute(server.ctx.db);
      return rows.length === count && rows[0]!.seconds;
    }) as Promise<number>;
  // The queue goes by the database's clock.
  const skipTheWait = () =>
    sql`update pgboss.job set start_after = now() where start_after > now()`.execute(server.ctx.db);

  test('it is retried within a minute and for over a day, the health call shows it, and it arrives once', async () => {
    const person = await makeAccount(server);
    await server.mailSent();
    server.mail.state.refusing = true;
    await raise(server.ctx, person.id, ['/1'], 'bout_cancelled');
    let waited = await nextTry(1);
    expect(waited).toBeLessThan(60);
    expect(await health()).toEqual({ waiting: 1, failed: 1 });
    while (waited < 86_400) {
      await skipTheWait();
      waited += await nextTry(1);
    }

    await server.stop();
    await server.start();
    server.mail.state.refusing = false;
    await skipTheWait();
    await server.mailSent();
    expect([server.mail.to(person.email).length, await health()]).toEqual([1, { waiting: 0, failed: 0 }]);
  });

  test('e-mail is switched off while a message is queued: not sent', async () => {
    const [leaver, stayer] = [await makeAccount(server), await makeAccount(server)];
    server.mail.state.refusing = true;
    for (const { id } of [leaver, stayer]) await raise(server.ctx, id, ['/1'], 'bout_cancelled');
    await nextTry(2);
    await setSwitches(leaver, 'bout_cancelled', true, false);
    server.mail.state.refusing = false;
    await skipTheWait();
    await server.mailSent();
    expect([leaver, stayer].map(({ email }) => server.mail.to(email).length)).toEqual([0, 1]);
  });
});

test('tickets and resets go ahead of notification mail that is stuck', async () => {
  const [coach, forgetful, promoter] = [
    await makeAccount(server),
    await makeAccount(server),
    await makePromoter(server),
  ];
  const gala = await makeGala(server, promoter);
  let release = () => {};
  let held = 0;
  const gate = new Promise<void>((resolve) => (release = resolve));
  server.mail.state.holdUp = ({ subject }) => (subject === 'New match' && ++held ? gate : undefined);
  await raise(server.ctx, coach.id, numbered(50), 'new_match');
  await eventually('the mail server to stall', () => held);

  await ok(server.guest().post('/auth/reset', { email: forgetful.email }));
  const { buyerEmail } = await paidOrder(server, promoter, gala);
  await server.mail.waitFor(forgetful.email, /\/reset#/);
  await eventually('the tickets', () =>
    server.mail.to(buyerEmail).some(({ attachments }) => attachments.length >= 2),
  );
  expect(server.mail.to(coach.email)).toEqual([]);
  release();
  await server.mailSent();
  expect(server.mail.to(coach.email)).toHaveLength(50);
});

test('with a slow mail server, what was sent leaves the queue before it can expire and be sent again', async () => {
  const person = await makeAccount(server);
  await server.mailSent();
  const held: (() => void)[] = [];
  server.mail.state.holdUp = () => new Promise<void>((release) => held.push(release));
  await raise(server.ctx, person.id, numbered(20), 'new_match');
  await eventually('four mails to be on their way', () => held.length === 4);

  server.clock.advance({ seconds: 6 });
  held.splice(0).forEach((release) => release());
  await eventually('those four to leave the queue', async () => (await health()).waiting === 16);
  const retried = await sql`select from pgboss.job where retry_count > 0`.execute(server.ctx.db);
  expect(retried.rows).toEqual([]);

  server.mail.state.holdUp = () => undefined;
  held.forEach((release) => release());
  await server.mailSent();
  expect(server.mail.to(person.email)).toHaveLength(20);
});
