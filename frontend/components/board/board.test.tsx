import type { Entrant, Registration } from '@csm/contract/schemas/registrations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { server } from '@/test/server';

const event = {
  id: 'gala',
  name: 'Harbour Fight Night',
  posterUrl: null,
  startsAtLocal: '2027-03-06T19:30:00',
  venueName: 'Dokhal',
  city: 'Amsterdam',
  country: 'NL',
  categories: ['kickboxing'],
  status: 'published',
  past: false,
} as Registration['event'];

const timo: Entrant = {
  ...{ id: 'timo', version: 4, fighterId: 'fighter', name: 'Timo Vlietstra', gender: 'm', age: 26 },
  ...{ gymId: 'gym', gymName: 'Dockside Gym', category: 'kickboxing', class: 'b', weightKg: 70.2 },
  ...{ state: 'entered', matchId: null, eligible: true, licenceRunsOut: false },
};

it('hands the fighter link to the phone’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const entry = {
    ...timo,
    eventId: event.id,
    event,
    history: [],
    linkCode: 'K7Q2MX',
    songFormat: null,
    ticketsSold: 0,
  };
  server.on('GET /registrations/timo', entry);
  await signIn(anAccount(['fighter']));
  await renderApp('/fighter/registrations/timo');

  fireEvent.press(await screen.findByRole('button', { name: 'Share link' }));
  const message = expect.stringMatching(/Harbour Fight Night: https?:\/\/\S+\/events\/gala\?code=K7Q2MX$/);
  expect(share).toHaveBeenCalledWith({ message });
});

it('removes a fighter from the board only after the question', async () => {
  server.on('GET /galas/gala/board', { event, registrations: [timo], matches: [], nextWantedMailAt: null });
  server.on('POST /registrations/timo/remove', {});
  await signIn(anAccount(['matchmaker']));
  await renderApp('/boards/gala');

  fireEvent.press(await screen.findByRole('button', { name: 'Actions: Timo Vlietstra' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  await screen.findByText('Remove Timo Vlietstra from the board?');
  expect(server.callsTo('POST /registrations/timo/remove')).toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await waitFor(() => expect(server.callsTo('POST /registrations/timo/remove')).toHaveLength(1));
});
