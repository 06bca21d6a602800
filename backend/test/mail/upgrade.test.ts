import { randomUUID } from 'node:crypto';
import { appendFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { create, extract } from 'tar';
import { expect, it, onTestFinished } from 'vitest';

import { digestOf, newSecret } from '../../support/secrets';
import { makeAccount } from '../support/accounts';
import { ok } from '../support/client';
import { runCsm } from '../support/process';
import { TestServer } from '../support/server';
import { mailedToken } from '../support/sign-in';
import { newStorage } from '../support/storage';

const [INVITED, BUYER] = ['coach@example.com', 'buyer@example.org'];

/** The first release's backup, with an open invitation and waiting mail in the shapes that it stored. */
async function releasedBackup(token: string): Promise<{ file: string; memberships: object[] }> {
  const cwd = await mkdtemp(join(tmpdir(), 'csm-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await extract({ cwd, file: join(import.meta.dirname, '../formats/backup-1.tar.gz') });
  const manifest = JSON.parse(await readFile(join(cwd, 'manifest.json'), 'utf8'));
  const pathOf = (table: string) => join(cwd, `tables/${table}.jsonl`);
  const firstRow = async (table: string) =>
    JSON.parse((await readFile(pathOf(table), 'utf8')).split('\n')[0]!);
  async function addRow(table: string, row: object) {
    await appendFile(pathOf(table), `${JSON.stringify(row)}\n`);
    manifest.tables[table]++;
  }

  const [seatId, role] = [randomUUID(), 'gym_manager'];
  const manager = await firstRow('gym_managers');
  await addRow('gym_managers', {
    ...manager,
    id: seatId,
    user_id: null,
    invite_email: INVITED,
    state: 'invited',
    mail_new_gala: false,
  });
  manifest.tables.gala_matchmakers ??= 0;
  await addRow('gala_matchmakers', {
    id: randomUUID(),
    event_id: (await firstRow('events')).id,
    user_id: manager.user_id,
    invite_email: manager.invite_email,
    state: 'accepted',
    created_at: manager.created_at,
  });
  await addRow('invitation_tokens', {
    digest: digestOf(token),
    role,
    seat_id: seatId,
    expires_at: '2999-01-01',
  });
  const { id: orderId } = await firstRow('orders');
  manifest.jobs = [
    ['account', { name: 'invitation', data: { role, seatId, sender: 'gym@example.org', language: 'en' } }],
    ['account', { name: 'resetPassword', data: { to: BUYER } }],
    ['tickets', { name: 'orderRefunded', data: { orderId, cents: 1234 } }],
    ['bundles', { name: 'tickets', items: [{ orderId }] }],
  ].map(([name, data]) => ({ name, data, startAfter: '2020-01-01T00:00:00.000Z' }));
  await writeFile(join(cwd, 'manifest.json'), JSON.stringify(manifest));

  const file = join(cwd, 'backup.tar.gz');
  await create({ cwd, file, gzip: true }, ['manifest.json', 'tables', 'uploads']);
  const rowsOf = async (table: string) =>
    (await readFile(pathOf(table), 'utf8')).split('\n').flatMap((line) => (line ? JSON.parse(line) : []));
  const memberships = [...(await rowsOf('gym_managers')), ...(await rowsOf('gala_matchmakers'))].map(
    (row) => ({
      id: row.id,
      role: row.gym_id ? 'gym_manager' : 'matchmaker',
      gymId: row.gym_id ?? null,
      eventId: row.event_id ?? null,
      userId: row.user_id,
      inviteEmail: row.invite_email,
      state: row.state,
      mailNewGala: row.mail_new_gala ?? true,
      mailFightersWanted: row.mail_fighters_wanted ?? true,
    }),
  );
  return { file, memberships: memberships.sort((a, b) => (a.id < b.id ? -1 : 1)) };
}

it('mail that the first release queued still goes, and its memberships and invitations still hold', async () => {
  const oldToken = newSecret();
  const { file, memberships } = await releasedBackup(oldToken);
  const storage = await newStorage();
  onTestFinished(storage.remove);
  // A restore leaves the database as that release had it, and the next start migrates it.
  expect(await runCsm(['restore', file], storage.env).exited).toMatchObject({
    code: 0,
  });
  const server = await new TestServer('serve', storage.env).open();
  onTestFinished(() => server.close());

  expect(await server.ctx.db.selectFrom('memberships').selectAll().orderBy('id').execute()).toMatchObject(
    memberships,
  );
  for (const text of [/\/reset#/, /12\.34/, /Your tickets/]) await server.mail.waitFor(BUYER, text);
  const newToken = await mailedToken(server, INVITED, '/invite');
  const coach = await makeAccount(server, { email: INVITED });
  expect(await ok(coach.post('/invitations/preview', { token: newToken }))).toMatchObject({
    inviteEmail: INVITED,
  });
  expect((await ok(coach.post('/invitations/accept', { token: oldToken }))).roles).toEqual(['gym_manager']);
});
