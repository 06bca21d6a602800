import type { TicketTypeInput } from '../schemas/galas';

/** Gives each added type the id of the saved one with its name: a save whose reply was lost has made that one. */
export function withIdsOf(saved: TicketTypeInput[], typed: TicketTypeInput[]): TicketTypeInput[] {
  const unclaimed = saved.filter(({ id }) => !typed.some((type) => type.id === id));
  return typed.map((type) => {
    const place = type.id ? -1 : unclaimed.findIndex(({ name }) => name === type.name.trim());
    return place < 0 ? type : { ...type, id: unclaimed.splice(place, 1)[0]?.id };
  });
}
