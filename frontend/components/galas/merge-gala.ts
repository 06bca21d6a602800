import { withIdsOf } from '@csm/contract/rules/ticket-type-ids';
import type { GalaInput, TicketTypeInput } from '@csm/contract/schemas/galas';

export type GalaField = Exclude<keyof GalaInput, 'ticketTypes'>;
export type TypeField = Exclude<keyof TicketTypeInput, 'id'>;

/** Both saves changed one field, each in their own way. The merged gala holds `mine`. */
export type Clash = { mine: unknown; theirs: unknown } & (
  { field: GalaField; type?: undefined } | { field: TypeField; type: { place: number; name: string } }
);

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function mergeFields<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
): [merged: Values, clashing: (keyof Values)[]] {
  const merged = { ...mine };
  const clashing: (keyof Values)[] = [];
  for (const field of Object.keys(theirs) as (keyof Values)[]) {
    if (same(mine[field], base[field])) merged[field] = theirs[field];
    else if (!same(theirs[field], base[field]) && !same(theirs[field], mine[field])) clashing.push(field);
  }
  return [merged, clashing];
}

const untouched = (type: TicketTypeInput, base: TicketTypeInput): boolean =>
  (Object.keys(base) as TypeField[]).every((field) => type[field] === base[field]);

/** A type that one side deleted and the other edited is kept, since deleting again loses nothing. */
function mergeTypes(
  base: TicketTypeInput[],
  mine: TicketTypeInput[],
  theirs: TicketTypeInput[],
  clashes: Clash[],
): TicketTypeInput[] {
  const within = (types: TicketTypeInput[], { id }: TicketTypeInput): TicketTypeInput | undefined =>
    types.find((type) => id !== undefined && type.id === id);

  const merged: TicketTypeInput[] = [];
  for (const type of mine) {
    const [before, other] = [within(base, type), within(theirs, type)];
    if (other) {
      const [both, clashing] = mergeFields(before ?? ({} as TicketTypeInput), type, other);
      for (const field of clashing as TypeField[]) {
        clashes.push({
          field,
          type: { place: merged.length, name: both.name },
          mine: type[field],
          theirs: other[field],
        });
      }
      merged.push(both);
    } else if (!before || !untouched(type, before)) {
      merged.push({ ...type, id: undefined });
    }
  }
  const onlyTheirs = theirs.filter((type) => {
    const before = within(base, type);
    return !within(mine, type) && !(before && untouched(type, before));
  });
  return [...merged, ...onlyTheirs];
}

/** Joins my edits of `base` with the version that someone else saved meanwhile, losing neither. */
export function mergeGala(
  { ticketTypes: baseTypes, ...base }: GalaInput,
  { ticketTypes: myTypes, ...mine }: GalaInput,
  { ticketTypes: theirTypes, ...theirs }: GalaInput,
): { merged: GalaInput; clashes: Clash[] } {
  const [fields, clashing] = mergeFields(base, mine, theirs);
  const clashes = clashing.map((field): Clash => ({ field, mine: mine[field], theirs: theirs[field] }));
  const added = theirTypes.filter(({ id }) => !baseTypes.some((type) => type.id === id));
  const ticketTypes = mergeTypes(baseTypes, withIdsOf(added, myTypes), theirTypes, clashes);
  return { merged: { ...fields, ticketTypes }, clashes };
}
