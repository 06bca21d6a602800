import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { newAddress, PASSWORD } from './support/accounts';
import { ok, refusal, type Answer } from './support/client';
import { listen } from './support/live';
import { TestServer, useServer } from './support/server';
import { holding, logIn, mailedToken, signUp } from './support/sign-in';

const server = useServer();
const refresh = (refreshToken: string) => server.guest().post('/auth/refresh', { refreshToken });
const statusOf = async (tokens: { accessToken: string }) => (await holding(server, tokens).get('/me')).status;

describe('tokens', () => {
  it('an access token lasts 15 minutes', async () => {
    const person = await signUp(server);
    server.clock.advance({ minutes: 14 });
    await ok(person.get('/me'));
    server.clock.advance({ minutes: 1 });
    expect(await refusal(person.get('/me'))).toBe('401 not_signed_in');
    expect(await statusOf(await ok(refresh(person.refreshToken)))).toBe(200);
  });

  it('a refresh token rotates and lasts 30 idle days', async () => {
    let { refreshToken } = await signUp(server);
    for (let month = 0; month < 2; month++) {
      server.clock.advance({ days: 29 });
      await server.sweep();
      const next = await ok(refresh(refreshToken));
      expect(next.refreshToken).not.toBe(refreshToken);
      refreshToken = next.refreshToken;
    }
    server.clock.advance({ hours: 30 * 24 });
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('the reply is lost and the old token comes again after 20 s: still signed in', async () => {
    const { refreshToken } = await signUp(server);
    await ok(refresh(refreshToken));
    server.clock.advance({ seconds: 20 });
    const again = await ok(refresh(refreshToken));
    server.clock.advance({ minutes: 20 });
    expect(await statusOf(await ok(refresh(again.refreshToken)))).toBe(200);
  });

  it('eight parallel refreshes all succeed and agree on the successor', async () => {
    const { refreshToken } = await signUp(server);
    const replies = await Promise.all(Array.from({ length: 8 }, () => ok(refresh(refreshToken))));
    expect(new Set(replies.map((reply) => reply.refreshToken)).size).toBe(1);
    expect(await Promise.all(replies.map(statusOf))).toEqual(Array(8).fill(200));
  });

  it('the previous token after 60 s ends that session, and no other', async () => {
    const person = await signUp(server);
    const otherDevice = await ok(logIn(server, person.email));
    const next = await ok(refresh(person.refreshToken));
    server.clock.advance({ seconds: 30 });
    await ok(refresh(person.refreshToken));
    server.clock.advance({ seconds: 30 });
    expect((await refresh(person.refreshToken)).status).toBe(401);
    expect([await statusOf(next), (await refresh(next.refreshToken)).status]).toEqual([401, 401]);
    expect(await statusOf(otherDevice)).toBe(200);
  });

  it('the previous token after its successor was used ends the session', async () => {
    const { refreshToken } = await signUp(server);
    const third = await ok(refresh((await ok(refresh(refreshToken))).refreshToken));
    expect((await refresh(refreshToken)).status).toBe(401);
    expect(await statusOf(third)).toBe(401);
  });

  it('neither kind stands in for the other, and a made-up one is refused', async () => {
    const tokens = await ok(logIn(server, (await signUp(server)).email));
    expect(await statusOf({ accessToken: tokens.refreshToken })).toBe(401);
    for (const token of [tokens.accessToken, '', '.', 'a\0b'])
      expect((await refresh(token)).status).toBe(401);
    expect(await statusOf(tokens)).toBe(200);
  });

  it('every sign-in gets new tokens of 192 random bits', async () => {
    const { email } = await signUp(server);
    const logins = [await ok(logIn(server, email)), await ok(logIn(server, email))];
    const parts: string[] = logins.flatMap((login) => [login.accessToken, ...login.refreshToken.split('.')]);
    expect(new Set(parts).size).toBe(6);
    expect(parts.map((part) => Buffer.from(part, 'base64url').length)).toEqual(Array(6).fill(24));
  });

  it('no token or password is stored readable', async () => {
    const person = await signUp(server);
    const next = await ok(refresh(person.refreshToken));
    await ok(person.post('/auth/reset', { email: person.email }));
    const mailed = [
      await mailedToken(server, person.email, '/verify'),
      await mailedToken(server, person.email, '/reset'),
    ];
    const tables = ['users', 'sessions', 'access_tokens', 'mailed_tokens', 'pgboss.job'];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => sql`select * from ${sql.raw(table)}`.execute(server.ctx.db))),
    );
    expect(stored).toContain(person.email);
    for (const secret of [PASSWORD, next.accessToken, ...next.refreshToken.split('.'), ...mailed])
      expect(stored).not.toContain(secret);
  });
});

describe('the web app', () => {
  const cookieOf = ({ headers }: Answer) => ({ cookie: headers.get('set-cookie')!.split(';')[0]! });
  const webSignUp = () =>
    server.guest().post('/auth/signup', { email: newAddress(), password: PASSWORD, client: 'web' });

  it('gets its refresh token only as an HttpOnly, SameSite cookie', async () => {
    const answer = await webSignUp();
    expect(Object.keys(answer.body).sort()).toEqual(['accessToken', 'user']);
    expect(answer.headers.get('set-cookie')).toMatch(
      /^refresh=[\w.-]+; Max-Age=31536000; Path=\/api\/auth; HttpOnly; SameSite=Strict$/,
    );
  });

  it('is signed out after 30 idle days although its cookie lasts, and can still learn of a revocation', async () => {
    const [idle, revoked] = [await webSignUp(), await webSignUp()];
    const authorization = `Bearer ${revoked.body.accessToken}`;
    await ok(server.guest().delete('/me', { password: PASSWORD }, { authorization }));
    server.clock.advance({ days: 31 });
    const refreshWith = (answer: typeof idle) =>
      refusal(server.guest().post('/auth/refresh', {}, cookieOf(answer)));
    expect(await refreshWith(idle)).toBe('401 not_signed_in');
    expect(await refreshWith(revoked)).toBe('401 account_deleted');
  });

  it('cannot turn the cookie into a readable token by leaving `client` out', async () => {
    const answer = await server.guest().post('/auth/refresh', {}, cookieOf(await webSignUp()));
    expect(Object.keys(answer.body)).toEqual(['accessToken']);
  });

  it('keeps one tab signed in while another refreshes', async () => {
    const firstTab = await webSignUp();
    const secondTab = await server.guest().post('/auth/refresh', { client: 'web' }, cookieOf(firstTab));
    expect(cookieOf(secondTab)).not.toEqual(cookieOf(firstTab));
    expect([await statusOf(firstTab.body), await statusOf(secondTab.body)]).toEqual([200, 200]);
  });

  it('ends the session whose cookie a new sign-in replaces', async () => {
    const first = await webSignUp();
    const body = { email: first.body.user.email, password: PASSWORD, client: 'web' };
    expect(
      (await server.guest().post('/auth/login', { ...body, password: 'wrong' }, cookieOf(first))).status,
    ).toBe(401);
    expect(await statusOf(first.body)).toBe(200);
    const second = await ok(server.guest().post('/auth/login', body, cookieOf(first)));
    expect([await statusOf(first.body), await statusOf(second)]).toEqual([401, 200]);
  });

  it('gets a Secure cookie with the matching prefix when the site is https', async () => {
    const site = await new TestServer('serve', { PUBLIC_URL: 'https://tickets.example.org' }).open();
    onTestFinished(() => site.close());
    const answer = await site
      .guest()
      .post('/auth/signup', { email: newAddress(), password: PASSWORD, client: 'web' });
    expect(answer.headers.get('set-cookie')).toMatch(/^__Secure-refresh=.*; Secure/);
    await ok(site.guest().post('/auth/refresh', { client: 'web' }, cookieOf(answer)));
  });

  it('behind https, keeps the cookie Secure through a refresh and a sign-out, and takes no plain one', async () => {
    const site = await new TestServer('serve', { PUBLIC_URL: 'https://tickets.example.org' }).open();
    onTestFinished(() => site.close());
    const proxy = site.guest({ 'x-forwarded-proto': 'https' });
    const first = await proxy.post('/auth/signup', {
      email: newAddress(),
      password: PASSWORD,
      client: 'web',
    });
    const plain = { cookie: cookieOf(first).cookie.replace('__Secure-', '') };
    expect(await refusal(proxy.post('/auth/refresh', { client: 'web' }, plain))).toBe('401 not_signed_in');

    const second = await proxy.post('/auth/refresh', { client: 'web' }, cookieOf(first));
    expect(second.headers.get('set-cookie')).toMatch(
      /^__Secure-refresh=[\w.-]+; Max-Age=31536000; Path=\/api\/auth; HttpOnly; Secure; SameSite=Strict$/,
    );
    // A browser ignores a prefixed cookie without Secure, and would keep the old one.
    const last = await holding(site, second.body).post('/auth/logout');
    expect(last.headers.get('set-cookie')).toMatch(
      /^__Secure-refresh=; Max-Age=0; Path=\/api\/auth;.* Secure/,
    );
  });

  it('loses the cookie at sign-out', async () => {
    const answer = await holding(server, (await webSignUp()).body).post('/auth/logout');
    expect(answer.headers.get('set-cookie')).toMatch(/^refresh=; Max-Age=0;/);
  });
});

describe('a refused refresh says why', () => {
  type Account = Awaited<ReturnType<typeof signUp>>;
  const newPassword = 'gravel otter pylon mango';
  const endings: [string, string, (person: Account) => Promise<unknown>][] = [
    [
      'the device was signed out',
      'signed_out',
      async (person) => {
        const { items } = await ok(person.get('/me/devices'));
        await ok(person.delete(`/me/devices/${items.find(({ current }) => !current).id}`));
      },
    ],
    ['all other devices were signed out', 'signed_out', (person) => ok(person.delete('/me/devices'))],
    [
      'the password was changed',
      'password_changed',
      (person) => ok(person.post('/me/password', { password: PASSWORD, newPassword })),
    ],
    [
      'the password was reset',
      'password_changed',
      async (person) => {
        await ok(server.guest().post('/auth/reset', { email: person.email }));
        const token = await mailedToken(server, person.email, '/reset');
        await ok(server.guest().post('/auth/reset/confirm', { token, password: newPassword }));
      },
    ],
    [
      'the account was deleted',
      'account_deleted',
      (person) => ok(person.delete('/me', { password: PASSWORD })),
    ],
  ];

  it.each(endings)('%s: %s', async (_, code, end) => {
    const person = await signUp(server);
    const phone = await ok(logIn(server, person.email));
    await end(person);
    // The first answer may be lost.
    for (let tries = 0; tries < 2; tries++)
      expect(await refusal(refresh(phone.refreshToken))).toBe(`401 ${code}`);
  });

  it('to a phone that lay in a drawer for up to a year, and not when its session merely ran out', async () => {
    const [revoked, idle] = [await signUp(server), await signUp(server)];
    await ok(revoked.delete('/me', { password: PASSWORD }));
    server.clock.advance({ days: 360 });
    await server.sweep();
    expect(await refusal(refresh(revoked.refreshToken))).toBe('401 account_deleted');
    expect(await refusal(refresh(idle.refreshToken))).toBe('401 not_signed_in');
    server.clock.advance({ days: 10 });
    await server.sweep();
    expect(await refusal(refresh(revoked.refreshToken))).toBe('401 not_signed_in');
  });

  it('a phone that lost a reply and came back late is told of no revocation', async () => {
    const { refreshToken } = await signUp(server);
    await ok(refresh(refreshToken));
    server.clock.advance({ minutes: 5 });
    expect(await refusal(refresh(refreshToken))).toBe('401 not_signed_in');
  });
});

describe('signing out', () => {
  it('holds from the next request, and closes the live feed', async () => {
    const person = await signUp(server);
    const feed = await listen(person);
    expect(feed.response.status).toBe(200);
    await ok(person.post('/auth/logout'));
    expect([(await person.get('/me')).status, (await refresh(person.refreshToken)).status]).toEqual([
      401, 401,
    ]);
    await feed.ended;
  });

  it('works for one listed device, and for all others', async () => {
    const person = await signUp(server);
    const from = (userAgent: string) =>
      ok(logIn(server, person.email, PASSWORD, server.guest({ 'user-agent': userAgent })));
    const phone = await from('okhttp/4.12.0');
    const laptop = await from(
      'Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/140.0 Safari/537.36 Edg/140.0',
    );
    const { items } = await ok(person.get('/me/devices'));
    expect(items).toMatchObject([
      { name: 'Edge · Windows', current: false },
      { name: 'Android', current: false },
      { name: '', current: true },
    ]);

    await ok(person.delete(`/me/devices/${items[1].id}`));
    expect([await statusOf(phone), await statusOf(laptop)]).toEqual([401, 200]);
    await ok(person.delete('/me/devices'));
    expect(await statusOf(laptop)).toBe(401);
    expect((await ok(person.get('/me/devices'))).items).toHaveLength(1);
  });
});
