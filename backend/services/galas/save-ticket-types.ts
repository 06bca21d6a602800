import { randomUUID } from 'node:crypto';

import type { TicketTypeInput } from '@csm/contract/schemas/galas';

import type { Context } from '../../context';
import type { TicketTypeRow } from '../../database/tables/galas';
import { conflict, invalid } from '../../support/refusal';

export function mustFitTakenSeats(
  { name, sold, held }: TicketTypeRow,
  capacity: number,
  field: string,
): void {
  if (capacity < sold + held)
    throw conflict('capacity_below_taken', { field, values: { name, taken: sold + held } });
}

/** Makes the gala's types equal to `wanted`, in that order. `stored` must have been read under the gala's lock. */
export async function saveTicketTypes(
  tx: Context,
  eventId: string,
  stored: TicketTypeRow[],
  wanted: TicketTypeInput[],
): Promise<void> {
  const unclaimed = new Map(stored.map((type) => [type.id, type]));
  const rows = wanted.map(({ id, hidden, paused, ...fields }, position) => {
    const before = id === undefined ? undefined : unclaimed.get(id);
    if (id !== undefined && !unclaimed.delete(id))
      throw invalid('unknown_ticket_type', { field: `ticketTypes.${position}.id` });
    if (before) mustFitTakenSeats(before, fields.capacity, `ticketTypes.${position}.capacity`);
    return {
      ...fields,
      id: id ?? randomUUID(),
      eventId,
      position,
      hidden: hidden ?? before?.hidden ?? false,
      paused: paused ?? before?.paused ?? false,
    };
  });

  const ordered = [...unclaimed.values()].find((type) => type.ordered);
  if (ordered) throw conflict('type_has_orders', { field: 'ticketTypes', values: { name: ordered.name } });
  if (unclaimed.size > 0)
    await tx.db
      .deleteFrom('ticketTypes')
      .where('id', 'in', [...unclaimed.keys()])
      .execute();
  if (rows.length === 0) return;

  await tx.db
    .insertInto('ticketTypes')
    .values(rows)
    .onConflict((known) =>
      known.column('id').doUpdateSet(({ ref }) => ({
        position: ref('excluded.position'),
        name: ref('excluded.name'),
        priceCents: ref('excluded.priceCents'),
        capacity: ref('excluded.capacity'),
        hidden: ref('excluded.hidden'),
        paused: ref('excluded.paused'),
      })),
    )
    .execute();
}
