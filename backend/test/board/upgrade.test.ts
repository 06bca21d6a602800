import { join } from 'node:path';

import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { connect } from '../../database/connect';
import { listGymMatches } from '../../services/board/read-matches';
import { runCsm } from '../support/process';
import { expectFiguresToMatchOrders } from '../support/recount';
import { TestServer } from '../support/server';
import { newStorage } from '../support/storage';

// The first release's backup holds one confirmed bout, and an order that credits its red corner.
const RED = {
  entryId: 'a9dbe6b1-c0d7-4e98-89e7-87ec74dac678',
  fighterId: 'c612c1dc-2e94-4b52-b790-3d6ddab487c9',
  gymId: '6b04f5b4-cc65-4de0-8a0c-4d96429f208d',
};
const BLUE = {
  fighterId: 'ca4fc6c4-2fc1-41b8-a86f-b939da90b754',
  gymId: '2b87a8e1-a28b-45d2-8beb-e10f238c43d7',
};
const NEXT_GYM = '00000000-0000-4000-8000-000000000001';

/**
 * As that release stored it, after the bout is cancelled. Red moves to a third gym, which enters, withdraws and restores
 * her. Blue, who was at that gym long ago, leaves his own, comes back, is entered again and unlinks.
 */
const LATER_EVENTS = `
  update matches set status = 'cancelled', live_id = null;
  insert into gyms (id, name, address, contact_email, created_at) values ('${NEXT_GYM}', 'Northside', '', '', now());
  update gym_members set state = 'removed' where fighter_id = '${RED.fighterId}';
  update gym_members set joined_at = '2027-01-08' where fighter_id = '${BLUE.fighterId}';
  insert into gym_members values
    ('${NEXT_GYM}', '${RED.fighterId}', 'active', '2027-01-08'), ('${NEXT_GYM}', '${BLUE.fighterId}', 'removed', '2020-01-01');
  update registrations set state = 'entered', match_id = null, history = history ||
    '[{"state": "cancelled", "at": "2027-01-07T12:00:00Z"}, {"state": "entered", "at": "2027-01-09T12:00:00Z"}]';
  update registrations set gym_id = '${NEXT_GYM}', history = history ||
    '[{"state": "withdrawn", "at": "2027-01-09T13:00:00Z"}, {"state": "entered", "at": "2027-01-09T14:00:00Z"}]'
  where id = '${RED.entryId}';
  update fighters set gender = 'm' where id = '${RED.fighterId}';
  update fighters set passport = null, named_licence = 'NL1', licence_number = 'NL1' where id = '${BLUE.fighterId}'`;

it('gives the first release’s cancelled bouts and sales back to their gyms, guesses none, and knows who let go of a passport', async () => {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  const backup = join(import.meta.dirname, '../formats/backup-1.tar.gz');
  expect(await runCsm(['restore', backup], storage.env).exited).toMatchObject({ code: 0 });
  const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = storage.env;
  const released = await connect({ dataDir, databaseUrl }, pino({ enabled: false }));
  await sql.raw(LATER_EVENTS).execute(released.db);
  await released.engine.close();

  const server = await new TestServer('serve', storage.env).open();
  onTestFinished(() => server.close());
  const { db } = server.ctx;
  const boutsOf = async (gymId: string) => (await listGymMatches(server.ctx, gymId, { limit: 9 })).items;
  const [bout] = await boutsOf(RED.gymId);
  expect(bout).toMatchObject({
    red: { gymId: RED.gymId, weightKg: 70, state: 'cancelled', gender: 'm' },
    blue: { gymId: BLUE.gymId },
  });
  expect([await boutsOf(BLUE.gymId), await boutsOf(NEXT_GYM)]).toEqual([[bout], []]);

  const entries = await db
    .selectFrom('registrations')
    .selectAll()
    .where('fighterId', '=', RED.fighterId)
    .orderBy('state')
    .execute();
  expect(entries).toMatchObject([
    {
      id: bout!.redRegId,
      history: ['entered', 'matched', 'confirmed', 'cancelled'].map((state) => ({ state })),
    },
    { id: RED.entryId, gymId: NEXT_GYM, linkCode: '2RJVDP', state: 'entered' },
  ]);
  expect(await db.selectFrom('salesByLink').select('fighterLinkId').execute()).toEqual([
    { fighterLinkId: bout!.redRegId },
  ]);
  await expectFiguresToMatchOrders(db, bout!.eventId);
  expect(
    await db.selectFrom('fighters').select('formerPassport').where('id', '=', BLUE.fighterId).execute(),
  ).toEqual([{ formerPassport: 'NL4167853008' }]);
});
