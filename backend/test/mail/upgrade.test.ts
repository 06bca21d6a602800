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
async function releasedBackup(token: string): Promise<string> {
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
  return file;
}

it('mail that the first release queued still goes, and the invitations that it mailed still open', async () => {
  const oldToken = newSecret();
  const storage = await newStorage();
  onTestFinished(storage.remove);
  // A restore leaves the database as that release had it, and the next start migrates it.
  expect(await runCsm(['restore', await releasedBackup(oldToken)], storage.env).exited).toMatchObject({
    code: 0,
  });
  const server = await new TestServer('serve', storage.env).open();
  onTestFinished(() => server.close());

  for (const text of [/\/reset#/, /12\.34/, /Your tickets/]) await server.mail.waitFor(BUYER, text);
  const newToken = await mailedToken(server, INVITED, '/invite');
  const coach = await makeAccount(server, { email: INVITED });
  expect(await ok(coach.post('/invitations/preview', { token: newToken }))).toMatchObject({
    inviteEmail: INVITED,
  });
  expect((await ok(coach.post('/invitations/accept', { token: oldToken }))).roles).toEqual(['gym_manager']);
});
