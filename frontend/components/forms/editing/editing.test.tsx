import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-cache';
import { navigationRef } from '@/routing/actions';
import { signOut } from '@/session';
import { endSession } from '@/session/teardown';
import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { refusal, server } from '@/test/server';

const owner = anAccount(['promoter']);
const other = anAccount(['promoter'], { id: '0d7c2f7e-3b7a-4f0e-8a55-5c1b2a3d4e5f' });

let saved: Record<string, any>;
let answered: Promise<unknown>;

const saveElsewhere = (changes: object) => (saved = { ...saved, ...changes, version: saved.version + 1 });
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const shows = (label: string, text: string) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

/** Presses Save, and keeps the server from answering until the function that this gives is called. */
async function startSlowSave() {
  let answer!: (value?: unknown) => void;
  answered = new Promise((resolve) => (answer = resolve));
  await press('Save');
  await waitFor(() => expect(server.callsTo('PUT /promoter')).toHaveLength(1));
  return () => act(async () => answer());
}

beforeEach(async () => {
  answered = Promise.resolve();
  saved = {
    ...{
      id: 'promoter',
      version: 1,
      iban: 'NL91ABNA0417164300',
      accountHolder: 'Brandvoort',
      approved: true,
    },
    ...{
      federation: 'Lowlands',
      address: '',
      vatNumber: '',
      terms: '',
      ticketLogoUrl: null,
      refusalReason: null,
    },
  };
  server.on('GET /promoter', () => saved);
  server.on('PUT /promoter', async ({ body }) => {
    await answered;
    return body.version === saved.version ? saveElsewhere(body) : refusal(409, 'saved_meanwhile');
  });
  await signIn(owner);
  await renderApp('/promoter/profile');
  await screen.findByLabelText('Federation');
});

test('a newer save is shown first, its logo stays, and a clash is the user’s to settle', async () => {
  type('Federation', 'Mine');
  type('VAT number', 'NL01');
  saveElsewhere({ federation: 'Theirs', address: 'Kade 4', ticketLogoUrl: '/api/pictures/logo.png' });
  await press('Save');

  expect(await screen.findByRole('radio', { name: 'Yours: Mine' })).toBeChecked();
  expect(screen.getByText('Kade 4')).toBeOnTheScreen();
  expect(saved.vatNumber).toBe('');
  fireEvent.press(screen.getByRole('radio', { name: 'Theirs: Theirs' }));
  await press('Back to the form');
  await press('Save');
  await screen.findByText('Saved');
  expect(saved).toMatchObject({
    federation: 'Theirs',
    vatNumber: 'NL01',
    address: 'Kade 4',
    ticketLogoUrl: '/api/pictures/logo.png',
  });
});

test('an untouched form follows the record, and an edited one does not take the newer version unseen', async () => {
  saveElsewhere({ federation: 'Second' });
  await act(() => queryClient.invalidateQueries());
  await shows('Federation', 'Second');

  type('VAT number', 'NL01');
  saveElsewhere({ federation: 'Third' });
  await act(() => queryClient.invalidateQueries());
  await press('Save');
  await screen.findByText('Changed in the meantime');
  expect(saved.federation).toBe('Third');
});

test('typing during a save is kept for the next save', async () => {
  type('Federation', 'Mine');
  const answer = await startSlowSave();
  type('VAT number', 'NL01');
  await answer();
  await screen.findByText('Saved');
  await shows('VAT number', 'NL01');
  await press('Save');
  await waitFor(() => expect(saved).toMatchObject({ federation: 'Mine', vatNumber: 'NL01', version: 3 }));
});

describe('when the sign-in ends', () => {
  async function interrupt(reason: Parameters<typeof endSession>[0]) {
    await act(() => endSession(reason));
    await waitFor(() => expect(screen.queryByLabelText('Federation')).toBeNull());
  }

  test.each(['expired', 'password_changed'] as const)(
    'as %s, typing comes back, merged and without a password',
    async (reason) => {
      type('IBAN', 'DE89370400440532013000');
      fireEvent.changeText(await screen.findByLabelText('Your password'), 'secret');
      await interrupt(reason);
      saveElsewhere({ address: 'Kade 4' });
      await act(() => signIn(owner));

      await press('Back to the form');
      await shows('IBAN', 'DE89370400440532013000');
      await shows('Address', 'Kade 4');
      await shows('Your password', '');
    },
  );

  test('another account never sees the typing, and its sign-in discards it', async () => {
    type('Federation', 'Mine');
    await interrupt('expired');
    await act(() => signIn(other));
    await shows('Federation', 'Lowlands');
    await interrupt('expired');
    await act(() => signIn(owner));
    await shows('Federation', 'Lowlands');
  });

  test('by signing out, nothing is kept', async () => {
    type('Federation', 'Mine');
    await act(signOut);
    await act(() => signIn(owner));
    act(() => navigationRef.navigate('PromoterProfile'));
    await shows('Federation', 'Lowlands');
  });
});
