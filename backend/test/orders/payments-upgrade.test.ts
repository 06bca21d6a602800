import { join } from 'node:path';

import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { connect } from '../../database/connect';
import { issueCreditNotes } from '../../services/invoices/issue-credit-notes';
import { orderById, paymentsOf } from '../../services/orders/read-orders';
import { reverseOrderPayment } from '../../services/orders/reverse-payment';
import { runCsm } from '../support/process';
import { expectFiguresToMatchOrders } from '../support/recount';
import { TestServer } from '../support/server';
import { PAYER_IBAN } from '../support/statements';
import { newStorage } from '../support/storage';

// The first release's backup holds one order of €60, marked paid by hand and partly refunded, with its invoice.
const ORDER = 'a5703105-6873-44b3-9639-b3ecfaee3988';
const PAYMENT = '9c068cfa-580e-4a73-ad70-198fc6c89700';

/** As that release stored it: one statement brings two identical transfers of €5 for that order. */
const LATER_EVENTS = `
  insert into bank_credits (promoter_id, fingerprint, amount_cents, currency, payer_name, payer_iban, description, state,
                            order_id, created_at)
  select promoter_id, 'credit ' || copy, 500, 'EUR', 'Zoë', '${PAYER_IBAN}', '', 'recorded', id, '2027-01-07'
  from orders, generate_series(1, 2) copy where id = '${ORDER}';
  insert into payments select gen_random_uuid(), order_id, 500, 'transfer', payer_name, payer_iban, created_at
  from bank_credits where fingerprint like 'credit %';
  update orders set received_cents = 7000, owed_cents = owed_cents + 1000, history = history ||
    '[{"step": "payment", "amountCents": 500, "at": "2027-01-07T00:00:00Z"},
      {"step": "payment", "amountCents": 500, "at": "2027-01-07T00:00:00Z"}]' where id = '${ORDER}'`;

it('keeps every payment of the first release, finds its credit, and can reverse it', async () => {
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
  const { ctx } = server;
  const order = await orderById(ctx, ORDER);
  const payments = await paymentsOf(ctx, [order]);
  const fromBank = {
    amountCents: 500,
    payerIban: PAYER_IBAN,
    creditId: expect.any(String),
    reversedAt: null,
  };
  expect(payments).toMatchObject([
    { id: PAYMENT, position: 0, amountCents: 6000, method: 'transfer', creditId: null, reversedAt: null },
    { ...fromBank, position: 1 },
    { ...fromBank, position: 2 },
  ]);
  expect(payments[1]?.creditId).not.toBe(payments[2]?.creditId);

  await reverseOrderPayment(ctx, order, PAYMENT, {});
  const reversed = await orderById(ctx, ORDER);
  expect(reversed).toMatchObject({ status: 'partially_refunded', receivedCents: 1000, owedCents: 0 });
  expect(await issueCreditNotes(ctx, reversed)).toMatchObject([
    { number: 1, invoice: { number: 1 } },
    { number: 2, invoice: { number: 1 } },
  ]);
  await expectFiguresToMatchOrders(ctx.db, order.eventId);
});
