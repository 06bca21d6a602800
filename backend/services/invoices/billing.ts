import type { BillingDetails, OrderBilling } from '@csm/contract/schemas/documents';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { inTransaction, type Context } from '../../context';
import type { BillingRow } from '../../database/tables/books';
import type { OrderRow } from '../../database/tables/orders';
import { conflict } from '../../support/refusal';
import { IS_CURRENT_INVOICE } from './current-invoice';
import { lockSeries } from './series';

export const billingRow = (
  orderId: string,
  { company, address, vatNumber = '' }: BillingDetails,
): BillingRow => ({ orderId, company, address, vatNumber });

export const readBilling = ({ db }: Context, orderId: string): Promise<OrderBilling> =>
  db
    .selectFrom('orders')
    .select(({ exists, selectFrom }) => [
      jsonObjectFrom(
        selectFrom('billingDetails')
          .select(['company', 'address', 'vatNumber'])
          .where('orderId', '=', orderId),
      ).as('details'),
      exists(selectFrom('invoices').select('number').where(IS_CURRENT_INVOICE))
        .$castTo<boolean>()
        .as('issued'),
    ])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();

/** Null makes it a private buyer's order again. The lock makes sure that details that were accepted are on the invoice. */
export const saveBilling = (
  ctx: Context,
  { id: orderId, promoterId }: OrderRow,
  details: BillingDetails | null,
): Promise<OrderBilling> =>
  inTransaction(ctx, async (tx) => {
    await lockSeries(tx, promoterId);
    if ((await readBilling(tx, orderId)).issued) throw conflict('invoice_issued');
    await tx.db.deleteFrom('billingDetails').where('orderId', '=', orderId).execute();
    if (details) {
      await tx.db.insertInto('billingDetails').values(billingRow(orderId, details)).execute();
    }
    return readBilling(tx, orderId);
  });
