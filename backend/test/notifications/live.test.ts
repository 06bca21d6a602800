import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { describe, expect, test } from 'vitest';

import { inTransaction } from '../../context';
import { makeAccount } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { eventually } from '../support/eventually';
import { listen } from '../support/live';
import { inboxOf, numbered, raise } from '../support/notifications';
import { useServer } from '../support/server';

const server = useServer();
const seqs = (messages: any[]) => messages.map(({ seq }) => seq);

describe('the live feed', () => {
  test('answers at once, asks proxies not to buffer, and sends each new message with its seq as id', async () => {
    const [coach, stranger] = [await makeAccount(server), await makeAccount(server)];
    await raise(server.ctx, coach.id, ['/earlier']);
    await inboxOf(coach);
    const [stream, other] = [await listen(coach), await listen(stranger)];
    expect(stream.response.headers.get('content-type')).toMatch(/^text\/event-stream/);
    expect(stream.response.headers.get('x-accel-buffering')).toBe('no');

    await raise(server.ctx, coach.id, ['/new']);
    await stream.waitFor('notification');
    expect(stream.events).toEqual([{ id: '2', event: 'notification', data: (await inboxOf(coach))[1] }]);
    expect(other.events).toEqual([]);
    await Promise.all([stream.close(), other.close()]);
  });

  test('seen 10, missed 11 and 12, and 13 comes live: 11, 12 and 13, once each', async () => {
    const coach = await makeAccount(server);
    await raise(server.ctx, coach.id, numbered(12));
    await inboxOf(coach);
    const stream = await listen(coach, { after: 10 });
    await raise(server.ctx, coach.id, ['/13']);
    expect(seqs(await stream.waitFor('notification', 3))).toEqual([11, 12, 13]);
    await stream.close();
  });

  test('a cursor that lies ahead of the inbox still gets the next message, and a bad one is refused', async () => {
    const coach = await makeAccount(server);
    const stream = await listen(coach, { after: 900 });
    await raise(server.ctx, coach.id, ['/1']);
    expect(seqs(await stream.waitFor('notification'))).toEqual([1]);
    await stream.close();
    expect(await refusal(coach.get('/live', { 'last-event-id': 'yesterday' }))).toBe('422 bad_input');
  });

  test('a change that is rolled back notifies nobody', async () => {
    const coach = await makeAccount(server);
    const failing = inTransaction(server.ctx, async (tx) => {
      await raise(tx, coach.id, ['/undone'], 'new_match');
      throw new Error('refused');
    });
    await expect(failing).rejects.toThrow('refused');
    await server.mailSent();
    expect([await inboxOf(coach), server.mail.to(coach.email)]).toEqual([[], []]);
  });

  test('reading on one device is told to the others', async () => {
    const coach = await makeAccount(server);
    await raise(server.ctx, coach.id, ['/1']);
    await inboxOf(coach);
    const stream = await listen(coach);
    await ok(coach.post('/notifications/1/read'));
    expect(await stream.waitFor('read')).toHaveLength(1);
    await stream.close();
  });

  test('signing out ends the stream', async () => {
    const coach = await makeAccount(server);
    const stream = await listen(coach);
    await ok(coach.post('/auth/logout'));
    await stream.ended;
    expect(await refusal(coach.get('/live'))).toBe('401 not_signed_in');
  });

  test('after a gap in the signals it sends what was stored and ends the streams of ended sessions', async () => {
    const [coach, leaver] = [await makeAccount(server), await makeAccount(server)];
    const [stream, left] = [await listen(coach), await listen(leaver)];
    const { db, signals, clock } = server.ctx;
    await db
      .insertInto('notifications')
      .values({
        userId: coach.id,
        seq: 1,
        subject: 'payment',
        message: '{"kind":"test"}',
        link: '/',
        createdAt: clock.now(),
      })
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', leaver.id).execute();
    signals.emit('resumed');
    expect(seqs(await stream.waitFor('notification'))).toEqual([1]);
    await Promise.all([left.ended, stream.close()]);
  });

  test('a listener that stops reading holds up nobody, and gets everything once it reads again', async () => {
    const coach = await makeAccount(server);
    const [slow] = (await once(get(`${server.url}/api/live`, { headers: coach.headers }), 'response')) as [
      IncomingMessage,
    ];
    const quick = await listen(coach);
    // More than the sockets between the two can hold.
    await raise(
      server.ctx,
      coach.id,
      numbered(600).map((link) => link.padEnd(20_000, '0')),
    );
    await quick.waitFor('notification', 600);

    let text = '';
    slow.setEncoding('utf8').on('data', (chunk) => (text += chunk));
    await eventually('the last message', () => text.includes('id: 600\n'));
    expect([...text.matchAll(/^id: (\d+)$/gm)].map(([, id]) => `/${id}`)).toEqual(numbered(600));
    slow.destroy();
    await quick.close();
  });

  test('an account may have 500 streams, and one that closes makes room', async () => {
    const coach = await makeAccount(server);
    const streams = [];
    for (let round = 0; round < 10; round++)
      streams.push(...(await Promise.all(numbered(50).map(() => listen(coach)))));
    expect(await refusal(coach.get('/live'))).toBe('429 too_many_streams');
    await Promise.all(streams.map((stream) => stream.close()));
    const again = await eventually('room', async () => {
      const stream = await listen(coach);
      return stream.response.ok ? stream : undefined;
    });
    await again.close();
  });

  test('a shutdown ends the stream, and what was raised but not delivered arrives after the restart', async () => {
    const coach = await makeAccount(server);
    const stream = await listen(coach);
    // As a crash leaves it: committed, with nobody woken.
    await server.ctx.db
      .insertInto('outbox')
      .values({
        userId: coach.id,
        subject: 'new_match',
        message: '{"kind":"test"}',
        link: '/',
        createdAt: server.clock.now(),
      })
      .execute();
    await Promise.all([server.stop(), stream.ended]);
    await server.start();
    const resumed = await listen(coach, { after: 0 });
    expect(seqs(await resumed.waitFor('notification'))).toEqual([1]);
    await server.mailSent();
    expect(server.mail.to(coach.email)).toHaveLength(1);
    await resumed.close();
  });
});
