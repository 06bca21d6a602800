import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Select } from '@/components/forms';
import { navigationRef } from '@/routing/actions';
import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { refusal, server } from '@/test/server';

const standing = {
  id: '0d7c2f7e-3b7a-4f0e-8a55-5c1b2a3d4e5f',
  name: 'Standing',
  priceCents: 3000,
  capacity: 100,
};
const gala = {
  ...{
    id: 'gala',
    version: 1,
    name: 'Harbour Fight Night',
    posterUrl: null,
    status: 'draft',
    ticketsOnSale: true,
  },
  ...{
    startsAtLocal: '2099-03-06T19:30:00',
    timeZone: 'Europe/Amsterdam',
    venueName: 'Dokhal',
    city: 'Amsterdam',
  },
  ...{
    country: 'NL',
    categories: ['mma'],
    currency: 'EUR',
    commissionPercent: 10,
    vatPercent: 0,
    ticketTypes: [standing],
  },
};

const LEAVE = 'Leave while it is saving?';
const press = async (name: string) => fireEvent.press(await screen.findByText(name));
const price = () => screen.getByLabelText('Price');
const editorCloses = () => waitFor(() => expect(screen.queryByLabelText('City')).toBeNull());

function chooseCurrency(code: string) {
  const select = screen.UNSAFE_getAllByType(Select).find(({ props }) => props.label === 'Currency')!;
  return act(async () => select.props.onChange(code));
}

beforeEach(async () => {
  server.on('GET /galas/gala', gala);
  server.on('PUT /galas/gala', { ...gala, version: 2 });
  await signIn(anAccount(['promoter']));
  await renderApp('/promoter/galas/edit/gala');
  await screen.findByLabelText('City');
});

test('5000 stays 5000 when euros become yen', async () => {
  fireEvent.changeText(price(), '5000');
  await chooseCurrency('JPY');
  expect(price()).toHaveDisplayValue('5000');
  await press('Save');
  await editorCloses();
  expect(server.callsTo('PUT /galas/gala')[0].body).toMatchObject({
    currency: 'JPY',
    version: 1,
    ticketTypes: [{ priceCents: 5000 }],
  });
});

test('an amount that yen cannot hold is refused and not rounded, and counts again in euros', async () => {
  fireEvent.changeText(price(), '12.5');
  await chooseCurrency('JPY');
  expect(price()).toHaveDisplayValue('12.5');
  expect(await screen.findByText(/whole number/)).toBeOnTheScreen();
  fireEvent.changeText(price(), '12.75');
  await chooseCurrency('EUR');
  await press('Save');
  await editorCloses();
  expect(server.callsTo('PUT /galas/gala')[0].body.ticketTypes[0].priceCents).toBe(1275);
});

describe('leaving while a save is under way asks first', () => {
  let answer: (reply: unknown) => void;

  beforeEach(async () => {
    server.on('PUT /galas/gala', () => new Promise((resolve) => (answer = resolve)));
    fireEvent.changeText(screen.getByLabelText('City'), 'Delft');
    await press('Save');
    await waitFor(() => expect(server.callsTo('PUT /galas/gala')).toHaveLength(1));
    act(() => navigationRef.goBack());
    await screen.findByText(LEAVE);
  });

  test('and the question goes when the save is done', async () => {
    await act(async () => answer({ ...gala, city: 'Delft', version: 2 }));
    await editorCloses();
    expect(screen.queryByText(LEAVE)).toBeNull();
  });

  test('and someone who leaves anyway hears that it failed', async () => {
    await press('Leave');
    await editorCloses();
    await act(async () => answer(refusal(422, 'start_passed')));
    expect(await screen.findByText('Your save did not finish')).toBeOnTheScreen();
  });
});
