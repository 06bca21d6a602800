import { withIdsOf } from '@csm/contract/rules/ticket-type-ids';
import type { GalaInput, TicketTypeInput } from '@csm/contract/schemas/galas';

import { type Change, type Merge, mergeFields, same } from '@/components/forms/editing/merge';

export type GalaField = Exclude<keyof GalaInput, 'ticketTypes'>;
export type TypeField = Exclude<keyof TicketTypeInput, 'id'>;

const within = (types: TicketTypeInput[], { id }: TicketTypeInput): TicketTypeInput | undefined =>
  types.find((type) => id !== undefined && type.id === id);

const idsOf = (types: TicketTypeInput[]): string[] => types.flatMap(({ id }) => id ?? []);

const untouched = (type: TicketTypeInput, base: TicketTypeInput): boolean =>
  mergeFields(base, base, type).changes.length === 0;

/** A type that one side deleted and the other edited is kept, since deleting again loses nothing. */
const mergeTypes: Merge<TicketTypeInput[]> = (base, mine, theirs) => {
  const rows: { merged: TicketTypeInput; changes: Change[] }[] = [];
  for (const type of mine) {
    const [before, other] = [within(base, type), within(theirs, type)];
    if (other) {
      // Without `before`, both added it, as when my own save went through and its reply was lost.
      const row = mergeFields(before ?? ({} as TicketTypeInput), type, other);
      rows.push(before ? row : { ...row, changes: row.changes.filter(({ clash }) => clash) });
    } else if (!before || !untouched(type, before)) {
      rows.push({ merged: { ...type, id: undefined }, changes: [] });
    }
  }
  for (const type of theirs) {
    const before = within(base, type);
    if (!within(mine, type) && !(before && untouched(type, before))) rows.push({ merged: type, changes: [] });
  }
  if (same(idsOf(mine), idsOf(base))) {
    const theirPlace = ({ id }: TicketTypeInput): number => (id ? idsOf(theirs).indexOf(id) : theirs.length);
    rows.sort((one, other) => theirPlace(one.merged) - theirPlace(other.merged));
  }

  const changes = rows.flatMap((row, place) =>
    row.changes.map((change) => ({ ...change, name: `ticketTypes.${place}.${change.name}` })),
  );
  if (!same(idsOf(theirs), idsOf(base))) changes.push({ name: 'ticketTypes', mine, theirs, clash: false });
  return { merged: rows.map(({ merged }) => merged), changes };
};

export const mergeGala: Merge<GalaInput> = (
  { ticketTypes: baseTypes, ...base },
  { ticketTypes: myTypes, ...mine },
  { ticketTypes: theirTypes, ...theirs },
) => {
  const fields = mergeFields(base, mine, theirs);
  const added = theirTypes.filter((type) => !within(baseTypes, type));
  const types = mergeTypes(baseTypes, withIdsOf(added, myTypes), theirTypes);
  return {
    merged: { ...fields.merged, ticketTypes: types.merged },
    changes: [...fields.changes, ...types.changes],
  };
};
