import { isOpen } from '@csm/contract/rules/registration-states';
import { toTenths } from '@csm/contract/rules/weight';
import type { Seen } from '@csm/contract/schemas/common';
import type { EntryTerms } from '@csm/contract/schemas/registrations';

import { inTransaction, type Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import { conflict } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
import { lockBoard, mustOffer } from './gala-guards';
import { registrationRow } from './move-registrations';

/** A bout keeps the terms that were agreed; its warnings show what no longer fits. */
export const editEntry = (
  ctx: Context,
  { id, eventId, gymId }: RegistrationRow,
  { version, weightKg, ...terms }: EntryTerms & Seen,
): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockBoard(tx, eventId);
    const entry = await registrationRow(tx, { id, gymId });
    if (!isOpen(entry.state)) throw conflict(`entry_${entry.state}`);
    mustBeAsSeen(entry, { version });
    if (terms.category !== entry.category) mustOffer(gala, terms.category);
    await tx.db
      .updateTable('registrations')
      .set({ ...terms, weightTenths: toTenths(weightKg) })
      .where('id', '=', id)
      .execute();
  });
