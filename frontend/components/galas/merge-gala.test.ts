import type { GalaInput } from '@csm/contract/schemas/galas';

import { mergeGala } from './merge-gala';

const standing = { id: 'standing', name: 'Standing', priceCents: 3000, capacity: 100 };
const ringside = { id: 'ringside', name: 'Ringside', priceCents: 7500, capacity: 10 };
const base = {
  name: 'Harbour Fight Night',
  city: 'Amsterdam',
  categories: ['mma'],
  ticketTypes: [standing, ringside],
} as GalaInput;

const merge = (mine: Partial<GalaInput>, theirs: Partial<GalaInput>) =>
  mergeGala(base, { ...base, ...mine }, { ...base, ...theirs });

test('edits of different fields are both kept', () => {
  expect(merge({ name: 'Dock Night' }, { categories: ['boxing'] })).toEqual({
    merged: { ...base, name: 'Dock Night', categories: ['boxing'] },
    changes: [{ name: 'categories', mine: ['mma'], theirs: ['boxing'], clash: false }],
  });
});

test('one field edited in two ways keeps my value and reports theirs, and edited alike is no clash', () => {
  const { merged, changes } = merge({ name: 'Mine', city: 'Delft' }, { name: 'Theirs', city: 'Delft' });
  expect(merged).toMatchObject({ name: 'Mine', city: 'Delft' });
  expect(changes.filter(({ clash }) => clash)).toEqual([
    { name: 'name', mine: 'Mine', theirs: 'Theirs', clash: true },
  ]);
});

test('ticket types are joined by id, whatever their order', () => {
  const { merged, changes } = merge(
    { ticketTypes: [ringside, { ...standing, priceCents: 3500, capacity: 150 }] },
    {
      ticketTypes: [
        { ...standing, capacity: 200 },
        { ...ringside, name: 'Front row' },
      ],
    },
  );
  expect(merged.ticketTypes).toEqual([
    { ...ringside, name: 'Front row' },
    { ...standing, priceCents: 3500, capacity: 150 },
  ]);
  expect(changes.filter(({ clash }) => clash)).toEqual([
    { name: 'ticketTypes.1.capacity', clash: true, mine: 150, theirs: 200 },
  ]);
});

test('types that either side added are kept, and those that either side deleted are gone', () => {
  const mine = { name: 'Balcony', priceCents: 2000, capacity: 50 };
  const theirs = { id: 'table', name: 'Table', priceCents: 9000, capacity: 8 };
  const { merged } = merge({ ticketTypes: [standing, mine] }, { ticketTypes: [ringside, theirs] });
  expect(merged.ticketTypes).toEqual([mine, theirs]);
});

test('a type that one side edited and the other deleted stays', () => {
  const myEdit = { ...standing, capacity: 1 };
  const theirEdit = { ...ringside, capacity: 2 };
  const { merged } = merge({ ticketTypes: [myEdit] }, { ticketTypes: [theirEdit] });
  expect(merged.ticketTypes).toEqual([{ ...myEdit, id: undefined }, theirEdit]);
});

test('a type that both sides added is one type', () => {
  const balcony = { name: 'Balcony', priceCents: 2000, capacity: 50 };
  const { merged, changes } = merge(
    { ticketTypes: [standing, ringside, { ...balcony, capacity: 60 }] },
    { ticketTypes: [standing, ringside, { ...balcony, id: 'balcony' }] },
  );
  expect(merged.ticketTypes).toEqual([standing, ringside, { ...balcony, id: 'balcony', capacity: 60 }]);
  expect(changes.filter(({ clash }) => clash)).toEqual([
    { name: 'ticketTypes.2.capacity', clash: true, mine: 60, theirs: 50 },
  ]);
});

test('their new order stands unless I changed it too', () => {
  const edited = { ...standing, capacity: 1 };
  const { merged, changes } = merge(
    { ticketTypes: [edited, ringside] },
    { ticketTypes: [ringside, standing] },
  );
  expect(merged.ticketTypes).toEqual([ringside, edited]);
  expect(changes.map(({ name }) => name)).toEqual(['ticketTypes']);
});
