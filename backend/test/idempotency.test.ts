import { hash, randomUUID } from 'node:crypto';

import { REPLAYED_HEADER } from '@csm/contract/endpoints/endpoint';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { inTransaction } from '../context';
import { makeAccount, PASSWORD } from './support/accounts';
import { Client, ok, refusal } from './support/client';
import { eventually } from './support/eventually';
import { blankPicture, gymFields, makeGym } from './support/fighters';
import { galaFields, makeGala, makePromoter } from './support/galas';
import { addManager } from './support/invitations';
import { placeOrder } from './support/orders';
import { spawnServer } from './support/process';
import { useServer } from './support/server';
import { camt } from './support/statements';
import { postgresUrl } from './support/storage';

const server = useServer();

const newKey = () => ({ 'idempotency-key': randomUUID() });
const newPassword = 'gravel otter pylon mango';
const keysOf = ({ id }: { id: string }) =>
  server.ctx.db.selectFrom('idempotencyKeys').selectAll().where('userId', '=', id).execute();
const gymCount = async (coach: Client) => (await ok(coach.get('/me/gyms'))).items.length;

it('a key counts per call and account for a day, and another body is refused', async () => {
  const [coach, rival, key] = [await makeGym(server), await makeGym(server), newKey()];
  const gym = await ok(coach.post('/gyms', gymFields, key));
  expect(await ok(coach.post('/gyms', gymFields, key))).toEqual(gym);
  expect(await refusal(coach.post('/gyms', { ...gymFields, name: 'Other' }, key))).toBe('409 key_reused');
  expect((await ok(rival.post('/gyms', gymFields, key))).id).not.toBe(gym.id);
  expect((await ok(coach.put(`/gyms/${gym.id}`, { ...gym, name: 'Other' }, key))).name).toBe('Other');
  await ok(coach.post('/gyms', gymFields, newKey()));
  expect(await gymCount(coach)).toBe(3);

  const aged = async (hours: number) => {
    const createdAt = sql<string>`created_at - make_interval(hours => ${hours})`;
    await server.ctx.db.updateTable('idempotencyKeys').set({ createdAt }).execute();
    await server.sweep();
    return (await keysOf(coach)).length;
  };
  expect([await aged(23), await aged(2)]).toEqual([3, 0]);
});

it('a refusal leaves the key unused, and a wrong password still counts as a guess', async () => {
  const [person, key] = [await makeAccount(server), newKey()];
  const change = (password: string) => person.post('/me/password', { password, newPassword }, key);
  expect(await refusal(change('not my password'))).toBe('422 wrong_password');
  expect(await server.ctx.db.selectFrom('wrongPasswords').selectAll().execute()).toHaveLength(1);
  expect((await change(PASSWORD)).headers.has(REPLAYED_HEADER)).toBe(false);
  expect((await change(PASSWORD)).headers.has(REPLAYED_HEADER)).toBe(true);
  expect(await refusal(change('not my password'))).toBe('409 key_reused');
});

it('an upload is known by its file', async () => {
  const [promoter, key] = [await makePromoter(server), newKey()];
  const upload = async (width: number) =>
    promoter.post('/pictures', await blankPicture(width, 8).png().toBuffer(), key);
  expect(await ok(upload(8))).toEqual(await ok(upload(8)));
  expect(await refusal(upload(9))).toBe('409 key_reused');
});

it('a repeated statement answers the counts of all its slices', async () => {
  const [promoter, key] = [await makePromoter(server), newKey()];
  const file = Buffer.from(camt(Array.from({ length: 1600 }, (_, place) => ({ text: `sponsor ${place}` }))));
  const upload = () => ok(promoter.post('/promoter/statements', file, key));
  for (const outcome of [...(await Promise.all([upload(), upload()])), await upload()]) {
    expect(outcome).toMatchObject({ unmatched: 1600, repeated: 0 });
  }
});

it('a repeated cancellation of unpaid orders spares an order that came since', async () => {
  const [promoter, key] = [await makePromoter(server), newKey()];
  const gala = await makeGala(server, promoter);
  const cancel = () => ok(promoter.post(`/galas/${gala.id}/cancel-unpaid`, undefined, key));
  await placeOrder(server, gala);
  await cancel();
  const { id } = await placeOrder(server, gala);
  expect(await cancel()).toEqual({ changed: 1, skipped: 0 });
  expect((await ok(promoter.get(`/orders/${id}`))).status).toBe('pending');
});

it('a repeat shows nothing to someone who has lost the right to see it', async () => {
  const [founder, key] = [await makeAccount(server, { roles: ['gym_manager'] }), newKey()];
  const gym = await ok(founder.post('/gyms', gymFields, key));
  await ok(founder.put(`/gyms/${gym.id}`, gym, key));
  const coach = await addManager(server, Object.assign(founder, { gymId: gym.id }));
  const { items } = await ok(coach.get(`/gyms/${gym.id}/managers`));
  await ok(coach.delete(`/gyms/${gym.id}/managers/${items[0].id}`));
  expect(await refusal(founder.post('/gyms', gymFields, key))).toBe('404 not_found');
  expect(await refusal(founder.put(`/gyms/${gym.id}`, gym, key))).toBe('404 not_found');
});

it('what is stored tells nothing without the key, and leaves with the account', async () => {
  const [one, other] = [await makeAccount(server), await makeAccount(server)];
  const key = newKey();
  await ok(one.post('/me/password', { password: PASSWORD, newPassword }, key));
  await ok(other.post('/me/password', { password: PASSWORD, newPassword }, newKey()));
  const [[row], [otherRow]] = [await keysOf(one), await keysOf(other)];
  expect(row!.fingerprint, 'the same passwords').not.toBe(otherRow!.fingerprint);
  const text = JSON.stringify(row) + Buffer.from(row!.result!, 'base64').toString('latin1');
  for (const secret of [PASSWORD, newPassword, one.email, 'argon2', key['idempotency-key']]) {
    expect(text).not.toContain(secret);
  }

  await ok(one.delete('/me', { password: newPassword }, newKey()));
  expect(await keysOf(one)).toEqual([]);
});

it('an order’s key that version 0.1.0 stored still counts', async () => {
  const promoter = await makePromoter(server);
  const { id } = await placeOrder(server, await makeGala(server, promoter));
  const digest = (text: string) => hash('sha256', text, 'base64url');
  await server.ctx.db
    .insertInto('idempotencyKeys')
    .values({
      key: digest(`/api/orders/:id/payments ${promoter.id} kept`),
      fingerprint: digest(`[{"id":"${id}"},{"amountCents":500}]`),
      orderId: id,
      createdAt: server.clock.now(),
    })
    .execute();
  const repeat = promoter.post(`/orders/${id}/payments`, { amountCents: 500 }, { 'idempotency-key': 'kept' });
  expect(await ok(repeat)).toMatchObject({ receivedCents: 0 });
});

describe.runIf(postgresUrl)('with two processes', () => {
  it('a write acts once through both, also if one is killed between its commit and its answer', async () => {
    const second = await spawnServer('serve', { ...server.env, PORT: '0', PUBLIC_URL: 'http://127.0.0.1:0' });
    try {
      const promoter = await makePromoter(server);
      const elsewhere = new Client(second.url, promoter.headers);
      const [fields, galaKey] = [galaFields(server.clock.now(), { status: 'draft' }), newKey()];
      const galas = await Promise.all(
        [promoter, elsewhere, promoter, elsewhere].map((through) =>
          ok(through.post('/galas', fields, galaKey)),
        ),
      );
      expect(new Set(galas.map(({ id }) => id)).size).toBe(1);
      expect((await ok(promoter.get('/galas'))).items).toHaveLength(1);

      // Creating a gym commits, and then reads the caller's gyms. A lock that waits in line holds it at that read.
      const coach = await makeAccount(server, { roles: ['gym_manager'] });
      const key = newKey();
      const waiting = (count: number) =>
        eventually(`${count} to wait`, async () => {
          const { rows } = await sql`
            select from pg_locks where not granted and relation = 'memberships'::regclass
              and database = (select oid from pg_database where datname = current_database())
              and mode in ('RowExclusiveLock', 'AccessExclusiveLock')`.execute(server.ctx.db);
          return rows.length >= count;
        });
      const [first, killing] = await inTransaction(server.ctx, async (tx) => {
        await sql`lock memberships in share mode`.execute(tx.db);
        const sent = new Client(second.url, coach.headers)
          .post('/gyms', gymFields, key)
          .catch(() => 'no answer');
        await waiting(1);
        const killed = inTransaction(server.ctx, async ({ db }) => {
          await sql`lock memberships`.execute(db);
          await second.stop('SIGKILL');
        });
        await waiting(2);
        return [sent, killed];
      });
      await killing;
      expect([await first, await gymCount(coach)]).toEqual(['no answer', 1]);

      const repeat = await coach.post('/gyms', gymFields, key);
      expect([repeat.status, repeat.headers.get(REPLAYED_HEADER)]).toEqual([200, 'true']);
      expect((await ok(coach.get('/me/gyms'))).items).toMatchObject([{ id: repeat.body.id }]);
    } finally {
      await second.stop('SIGKILL');
    }
  });
});
