import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { connect } from '../../database/connect';
import { migrate } from '../../database/migrate';
import { mailboxKeyOf } from '../../services/orders/hold-limits';
import { createLog } from '../../support/log';
import { networkOf, siteOf } from '../../support/network-address';
import { readStorageSettings } from '../../support/settings';
import { newStorage } from '../support/storage';

const buyers = [
  ['me+1@example.org', '2001:db8:1:2::1'],
  ['m.e@example.org', '2001:db8:0:7::1'],
  ['m.e+a.b@gmail.com', '2001:0:5::1'],
  ['m.e@googlemail.com', '::1'],
  ['me@example.org', '192.0.2.7'],
] as const;

it('orders of release 0.1.0 count against the mailbox and network that a new order would', async () => {
  const storage = await newStorage();
  const { db, engine } = await connect(readStorageSettings('serve', storage.env), createLog('error'));
  onTestFinished(() => engine.close().then(storage.remove));
  await migrate(db, '0011-invoices');
  await sql`alter table orders drop constraint orders_event_id_fkey`.execute(db);
  const store = (number: number, address: string, network: string | null) =>
    sql`
      insert into orders values (gen_random_uuid(), ${number}, gen_random_uuid(), gen_random_uuid(), null, 'online',
        ${network ? 'pending' : 'cancelled'}, null, 'Anouk', ${address}, 'en', '', '', ${network}, '[]', 2, 6000, 0, 0, 0, 0,
        null, null, null, '', now(), now(), '[]', now(), null)`.execute(db);
  for (const [place, [address, ip]] of buyers.entries()) await store(place, address, networkOf(ip));
  await store(9, 'gone@example.org', null);

  await migrate(db);

  const orders = db
    .selectFrom('orders')
    .select(['mailbox', 'network', 'needsConfirmation'])
    .orderBy('number');
  expect(await orders.execute()).toEqual([
    ...buyers.map(([address, ip]) => ({
      mailbox: mailboxKeyOf(address),
      network: siteOf(ip),
      needsConfirmation: false,
    })),
    { mailbox: null, network: null, needsConfirmation: false },
  ]);
});
