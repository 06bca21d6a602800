import { describe, expect, it } from 'vitest';

import { makeAccount, newAddress, PASSWORD, type Person } from './support/accounts';
import { ok, refusal } from './support/client';
import { useServer } from './support/server';
import { mailedToken } from './support/sign-in';

const server = useServer();
const NEW_PASSWORD = 'gravel otter pylon mango';

const ask = (token: string) => ok(server.guest().post('/auth/link', { token }));
const stateOf = async (token: string) => (await ask(token)).state;
const cancel = (person: Person, email: string) => person.post('/me/email/cancel', { email });

async function startChange(person: Person, email = newAddress(), nth = 1) {
  await ok(person.post('/me/email', { email, password: PASSWORD }));
  return { email, token: await mailedToken(server, email, '/verify', nth) };
}

async function resetToken({ email }: Person, nth = 1) {
  await ok(server.guest().post('/auth/reset', { email }));
  return mailedToken(server, email, '/reset', nth);
}

describe('a reset link', () => {
  it('can be asked about without being used up, and says afterwards that it was used', async () => {
    const person = await makeAccount(server);
    const [token, other] = [await resetToken(person), await resetToken(person, 2)];
    await startChange(person);
    for (let asked = 0; asked < 2; asked++)
      expect(await ask(token)).toEqual({ state: 'valid', email: person.email, changingEmail: true });
    await ok(server.guest().post('/auth/reset/confirm', { token, password: NEW_PASSWORD }));
    expect([await stateOf(token), await stateOf(other)]).toEqual(['used', 'password_changed']);
  });

  it('says that it has expired, and is forgotten after a month', async () => {
    const token = await resetToken(await makeAccount(server));
    server.clock.advance({ days: 29 });
    await server.sweep();
    expect(await stateOf(token)).toBe('expired');
    server.clock.advance({ days: 2 });
    await server.sweep();
    expect(await ask(token)).toEqual({ state: 'unknown', email: null, changingEmail: false });
  });
});

describe('the link to a new address', () => {
  it('says that a new password cancelled it', async () => {
    const person = await makeAccount(server);
    const { email, token } = await startChange(person);
    await ok(person.post('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }));
    expect(await ask(token)).toMatchObject({ state: 'password_changed', email });
  });

  it('says that another address took its place, or that it was used', async () => {
    const person = await makeAccount(server);
    const [first, second] = [await startChange(person), await startChange(person)];
    await ok(person.post('/auth/verify', { token: second.token }));
    expect([await stateOf(first.token), await stateOf(second.token)]).toEqual(['replaced', 'used']);
  });
});

describe('cancelling a change of address', () => {
  it('ends its link for good, also when that address is asked for again', async () => {
    const person = await makeAccount(server);
    const { email, token } = await startChange(person);
    for (let sent = 0; sent < 2; sent++)
      expect(await ok(cancel(person, email))).toMatchObject({ email: person.email, pendingEmail: null });
    const again = await startChange(person, email, 2);
    expect(await stateOf(token)).toBe('cancelled');
    expect(await refusal(person.post('/auth/verify', { token }))).toBe('422 link_dead');
    await ok(person.post('/auth/verify', { token: again.token }));
  });

  it('from an older screen says what happened meanwhile, and changes nothing', async () => {
    const person = await makeAccount(server);
    const [first, second] = [await startChange(person), await startChange(person)];
    expect(await refusal(cancel(person, first.email))).toBe('409 other_email_change');
    await ok(person.post('/auth/verify', { token: second.token }));
    expect(await refusal(cancel(person, second.email))).toBe('409 email_change_done');
  });
});
