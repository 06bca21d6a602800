import { describe, expect, it } from 'vitest';

import { newAddress, PASSWORD } from './support/accounts';
import { ok, refusal, type Client } from './support/client';
import { useServer } from './support/server';
import { logIn, mailedToken, signUp } from './support/sign-in';

const server = useServer();

async function guess(email: string, times: number, from: Client) {
  const statuses = [];
  for (let made = 0; made < times; made++) statuses.push((await logIn(server, email, 'wrong', from)).status);
  return statuses;
}

const guessFromEverywhere = (email: string) =>
  Promise.all(Array.from({ length: 10 }, () => guess(email, 5, server.guest())));

describe('wrong passwords', () => {
  it('25 fighters sign up on one Wi-Fi and one mistypes ten times: only that account waits', async () => {
    const wifi = server.guest();
    const [clumsy, ...others] = await Promise.all(Array.from({ length: 25 }, () => signUp(server, {}, wifi)));
    expect(await guess(clumsy!.email, 10, wifi)).toEqual([...Array(5).fill(401), ...Array(5).fill(429)]);
    expect(await refusal(logIn(server, clumsy!.email, PASSWORD, wifi))).toBe('429 too_many_passwords');
    await Promise.all(others.map(({ email }) => ok(logIn(server, email, PASSWORD, wifi))));
    server.clock.advance({ seconds: 30 });
    await ok(logIn(server, clumsy!.email, PASSWORD, wifi));
  });

  it('a flood from one address fills the hashing queue, and still others log in and sign up', async () => {
    const [hall, flooder] = [server.guest(), server.guest()];
    const { email } = await signUp(server, {}, hall);
    const floods = [
      (stranger: string) => logIn(server, stranger, 'wrong', flooder),
      (stranger: string) => flooder.post('/auth/signup', { email: stranger, password: 'password1234' }),
    ];
    for (const attempt of floods) {
      const answers = Array.from({ length: 290 }, () => refusal(attempt(newAddress())));
      const full = answers.map(
        async (answer) => (await answer) === '429 too_many_requests' || Promise.reject(),
      );
      // A machine that answers as fast as the flood arrives never has a full queue.
      await Promise.any(full).catch(() => undefined);
      await Promise.all([ok(logIn(server, email, PASSWORD, hall)), signUp(server)]);
      await Promise.all(answers);
    }
  });

  it('the wait starts at 30 s and doubles up to 15 minutes, and a right password ends it', async () => {
    const { email } = await signUp(server);
    const from = server.guest();
    await guess(email, 4, from);
    for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
      expect(await guess(email, 1, from)).toEqual([401]);
      const wait = Number((await logIn(server, email, PASSWORD, from)).headers.get('retry-after'));
      expect(wait).toBeGreaterThan(seconds / 2);
      expect(wait).toBeLessThanOrEqual(seconds);
      server.clock.advance({ seconds });
    }
    await ok(logIn(server, email, PASSWORD, from));
    expect(await guess(email, 5, from)).toEqual(Array(5).fill(401));
  });

  it('parallel guesses get five turns, and parallel right passwords all get in', async () => {
    const { email } = await signUp(server);
    const from = server.guest();
    const twenty = (password: string) =>
      Promise.all(
        Array.from({ length: 20 }, async () => (await logIn(server, email, password, from)).status),
      );
    expect(await twenty(PASSWORD)).toEqual(Array(20).fill(200));
    expect((await twenty('wrong')).sort()).toEqual([...Array(5).fill(401), ...Array(15).fill(429)]);
  });

  it('the wait holds across a restart', async () => {
    const { email } = await signUp(server);
    const from = server.guest();
    await guess(email, 5, from);
    const stoppedAt = server.clock.now();
    await server.stop();
    await server.start();
    server.clock.set(stoppedAt);
    expect((await logIn(server, email, PASSWORD, from)).status).toBe(429);
  });

  it('an unknown address gets the same answers as a known one', async () => {
    const [known, unknown] = [(await signUp(server)).email, newAddress()];
    expect((await logIn(server, unknown, 'wrong')).body).toEqual((await logIn(server, known, 'wrong')).body);
    expect(await guess(unknown, 6, server.guest())).toEqual(await guess(known, 6, server.guest()));
  });

  it('a stranger at one address does not hold the owner up anywhere else', async () => {
    const { email } = await signUp(server);
    await guess(email, 60, server.guest());
    expect((await logIn(server, email)).status).toBe(200);
  });

  it('guessing from many addresses is capped, but not where the owner has signed in before', async () => {
    const home = server.guest();
    const { email } = await signUp(server, {}, home);
    await guessFromEverywhere(email);
    expect(await refusal(logIn(server, email))).toBe('429 too_many_passwords');
    await ok(logIn(server, email, PASSWORD, home));
    expect((await logIn(server, email)).status).toBe(429);
    server.clock.advance({ hours: 1 });
    await ok(logIn(server, email));
  });

  it('a reset always lets the owner in', async () => {
    const { email } = await signUp(server);
    const hotel = server.guest();
    await guess(email, 5, hotel);
    await guessFromEverywhere(email);
    await ok(hotel.post('/auth/reset', { email }));
    const password = 'gravel otter pylon mango';
    await ok(
      hotel.post('/auth/reset/confirm', { token: await mailedToken(server, email, '/reset'), password }),
    );
    expect((await logIn(server, email, password, hotel)).status).toBe(200);
  });

  it('the current password cannot be guessed from a signed-in device either', async () => {
    const person = await signUp(server);
    const change = () => refusal(person.post('/me/email', { email: newAddress(), password: 'wrong' }));
    for (let made = 0; made < 5; made++) expect(await change()).toBe('422 wrong_password');
    expect(await change()).toBe('429 too_many_passwords');
  });
});
