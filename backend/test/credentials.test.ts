import { describe, expect, it } from 'vitest';

import { makeAccount, newAddress, PASSWORD } from './support/accounts';
import { ok, refusal } from './support/client';
import { IBAN, makePromoter, promoterFields } from './support/galas';
import { listen } from './support/live';
import { useServer } from './support/server';
import { holding, logIn, mailedToken, signUp } from './support/sign-in';

const server = useServer();
const NEW_PASSWORD = 'gravel otter pylon mango';

const askReset = (email: string) => server.guest().post('/auth/reset', { email });
const reset = (token: string, password = NEW_PASSWORD) =>
  server.guest().post('/auth/reset/confirm', { token, password });

async function resetToken(email: string, nth = 1) {
  await ok(askReset(email));
  return mailedToken(server, email, '/reset', nth);
}

describe('a reset', () => {
  it('answers 202 alike for any address, and mails only a known one', async () => {
    const [known, unknown] = [(await makeAccount(server)).email, newAddress()];
    for (const email of [known, unknown])
      expect(await askReset(email)).toMatchObject({ status: 202, body: {} });
    await server.mailSent();
    expect([server.mail.to(known).length, server.mail.to(unknown).length]).toEqual([1, 0]);
  });

  it('signs in, confirms the address, ends every other session and mails a notice', async () => {
    const person = await signUp(server);
    const feed = await listen(person);
    const signedIn = await ok(reset(await resetToken(person.email)));
    await feed.ended;
    expect((await ok(holding(server, signedIn).get('/me'))).emailVerified).toBe(true);
    expect((await person.get('/me')).status).toBe(401);
    expect((await person.post('/auth/refresh', { refreshToken: person.refreshToken })).status).toBe(401);
    expect((await logIn(server, person.email)).status).toBe(401);
    await ok(logIn(server, person.email, NEW_PASSWORD));
    await server.mail.waitFor(person.email, /password was changed/);
  });

  it('works once, also when it is sent three times at once', async () => {
    const token = await resetToken((await makeAccount(server)).email);
    const answers = await Promise.all([reset(token), reset(token), reset(token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('works for 30 minutes, also after a guessable password was refused', async () => {
    const early = await resetToken((await makeAccount(server)).email);
    const late = await resetToken((await makeAccount(server)).email);
    expect(await refusal(reset(early, 'password123'))).toBe('422 password_common');
    server.clock.advance({ minutes: 28 });
    await ok(reset(early));
    server.clock.advance({ minutes: 2 });
    expect(await refusal(reset(late))).toBe('422 link_dead');
  });

  it('is mailed three times in 20 minutes; each link works until one is used', async () => {
    const { email } = await makeAccount(server);
    for (let asked = 0; asked < 6; asked++) expect((await askReset(email)).status).toBe(202);
    await server.mailSent();
    expect(server.mail.to(email)).toHaveLength(3);
    await ok(reset(await mailedToken(server, email, '/reset', 1)));
    expect(await refusal(reset(await mailedToken(server, email, '/reset', 3)))).toBe('422 link_dead');
    await ok(reset(await resetToken(email, 4)));
  });

  it('does not accept a confirmation token', async () => {
    const { email } = await signUp(server);
    expect(await refusal(reset(await mailedToken(server, email, '/verify')))).toBe('422 link_dead');
  });

  it('takes the IBAN, door code and address change off an account that was never confirmed', async () => {
    const squatter = await signUp(server, { role: 'promoter' });
    const { scannerCode } = await ok(squatter.put('/promoter', promoterFields));
    const email = newAddress();
    await ok(squatter.post('/me/email', { email, password: PASSWORD }));
    const token = await mailedToken(server, email, '/verify');

    const owner = holding(server, await ok(reset(await resetToken(squatter.email))));
    const profile = await ok(owner.get('/promoter'));
    expect(profile.iban).toBeNull();
    expect(profile.scannerCode).not.toBe(scannerCode);
    expect(await refusal(owner.post('/auth/verify', { token }))).toBe('422 link_dead');
  });

  it('leaves the IBAN of a confirmed account', async () => {
    const owner = holding(server, await ok(reset(await resetToken((await makePromoter(server)).email))));
    expect((await ok(owner.get('/promoter'))).iban).toBe(IBAN);
  });
});

describe('a change of password', () => {
  it('needs the current password and a good new one', async () => {
    const person = await makeAccount(server);
    const faultyFields = async (body: object) =>
      Object.keys((await person.post('/me/password', body)).body.fields);
    expect(await faultyFields({ password: 'wrong', newPassword: NEW_PASSWORD })).toEqual(['password']);
    expect(await faultyFields({ password: PASSWORD, newPassword: 'password123' })).toEqual(['newPassword']);
    await ok(logIn(server, person.email));
  });

  it('keeps this device, and ends other sessions and open reset links', async () => {
    const person = await makeAccount(server);
    const other = holding(server, await ok(logIn(server, person.email)));
    const token = await resetToken(person.email);
    await ok(person.post('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }));
    expect([(await person.get('/me')).status, (await other.get('/me')).status]).toEqual([200, 401]);
    expect(await refusal(reset(token))).toBe('422 link_dead');
    await ok(logIn(server, person.email, NEW_PASSWORD));
    await server.mail.waitFor(person.email, /password was changed/);
  });
});

describe('a change of address', () => {
  it('is confirmed at the new address, with a notice to the old', async () => {
    const person = await makeAccount(server);
    const oldLink = await resetToken(person.email);
    const email = newAddress();
    expect(await ok(person.post('/me/email', { email, password: PASSWORD }))).toMatchObject({
      email: person.email,
      pendingEmail: email,
    });
    expect((await server.mail.waitFor(person.email, /being changed/)).text).toContain(email);
    expect((await logIn(server, email)).status).toBe(401);

    const token = await mailedToken(server, email, '/verify');
    expect(await ok(person.post('/auth/verify', { token }))).toMatchObject({
      email,
      pendingEmail: null,
      emailVerified: true,
    });
    expect([(await logIn(server, email)).status, (await logIn(server, person.email)).status]).toEqual([
      200, 401,
    ]);
    expect(await refusal(reset(oldLink))).toBe('422 link_dead');
  });

  it('confirms only the address that was asked for last', async () => {
    const person = await makeAccount(server);
    const first = newAddress();
    await ok(person.post('/me/email', { email: first, password: PASSWORD }));
    const token = await mailedToken(server, first, '/verify');
    await ok(person.post('/me/email', { email: newAddress(), password: PASSWORD }));
    expect(await refusal(person.post('/auth/verify', { token }))).toBe('422 link_dead');
  });

  it('is refused for an address that is taken, before or after the mail', async () => {
    const person = await makeAccount(server);
    const email = newAddress();
    await ok(person.post('/me/email', { email, password: PASSWORD }));
    const token = await mailedToken(server, email, '/verify');
    await makeAccount(server, { email });
    expect(await refusal(person.post('/auth/verify', { token }))).toBe('409 email_taken');
    expect(await refusal(person.post('/me/email', { email, password: PASSWORD }))).toBe('409 email_taken');
  });
});
