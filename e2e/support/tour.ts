import { readdirSync, readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { ok, type Client } from '../../backend/test/support/client';

/** What a screen does with the server: shows its records, has a button that changes them, or both. */
type Use = 'reads' | 'writes' | 'both' | 'neither';

interface Tour {
  stops: Record<string, Use>;
  /** Values for the ids in the screens' paths. */
  ids?: (person: Client) => Promise<Record<string, string>>;
}

const first = async (person: Client, path: string) => (await ok(person.get(path))).items[0];

export const tours = {
  guest: {
    stops: {
      Events: 'reads',
      EventDetail: 'reads',
      Checkout: 'both',
      Door: 'writes',
      Demo: 'neither',
      Login: 'writes',
      SignUp: 'writes',
      ForgotPassword: 'writes',
      ResetPassword: 'neither',
      NotFound: 'neither',
    },
    ids: async (guest) => ({
      eventId: (await ok(guest.get('/events'))).items.find((event) => event.ticketsOnSale).id,
    }),
  },
  fighter: {
    stops: {
      Passport: 'reads',
      Registrations: 'reads',
      RegistrationDetail: 'both',
      FighterMatches: 'reads',
      FighterBout: 'reads',
      Records: 'both',
      FighterProfile: 'both',
      MyTickets: 'reads',
      Order: 'reads',
      ConfirmOrder: 'neither',
      Inbox: 'reads',
      More: 'neither',
    },
    ids: async (fighter) => ({
      registrationId: (await first(fighter, '/fighter/registrations')).id,
      matchId: (await first(fighter, '/fighter/matches')).id,
      orderId: (await first(fighter, '/me/orders')).id,
    }),
  },
  gym: {
    stops: {
      GymHome: 'reads',
      Roster: 'both',
      Entries: 'both',
      EnterFighters: 'reads',
      EntryDetail: 'both',
      GymMatches: 'reads',
      GymBout: 'reads',
      FightersWanted: 'reads',
      Commission: 'reads',
      Managers: 'both',
      GymProfile: 'both',
    },
    async ids(coach) {
      const gym = await first(coach, '/me/gyms');
      return {
        registrationId: (await first(coach, `/registrations?gymId=${gym.id}`)).id,
        matchId: (await first(coach, `/gyms/${gym.id}/matches`)).id,
      };
    },
  },
  promoter: {
    stops: {
      Galas: 'both',
      GalaEdit: 'both',
      Boxes: 'both',
      BoxOffice: 'both',
      Holds: 'both',
      Reports: 'reads',
      Downloads: 'both',
      Matchmakers: 'both',
      Orders: 'reads',
      OrderDetail: 'both',
      ScannerCode: 'both',
      Statements: 'both',
      Owed: 'both',
      Team: 'both',
      PromoterProfile: 'both',
    },
    async ids(promoter) {
      const gala = await first(promoter, '/galas?when=coming');
      return { eventId: gala.id, orderId: (await first(promoter, `/orders?eventId=${gala.id}`)).id };
    },
  },
  matchmaker: {
    stops: { Boards: 'reads', Board: 'both', RegistrationEdit: 'both', MatchEdit: 'both' },
    async ids(matchmaker) {
      const { id } = await first(matchmaker, '/boards?when=coming');
      const { registrations, matches } = await ok(matchmaker.get(`/galas/${id}/board`));
      return {
        eventId: id,
        registrationId: registrations.find(({ state }) => state === 'entered').id,
        matchId: matches.find(({ status }) => status === 'proposed').id,
      };
    },
  },
  operator: {
    stops: {
      // Its records are other people's, and are not kept on the device.
      Operator: 'neither',
      Home: 'writes',
      Settings: 'neither',
      NotificationSettings: 'both',
      Devices: 'both',
      ChangePassword: 'writes',
      ChangeEmail: 'writes',
      DeleteAccount: 'writes',
      Verify: 'neither',
      Invite: 'neither',
    },
  },
} satisfies Record<string, Tour>;

const tables = new URL('../../frontend/navigation/tables/', import.meta.url);

/** Each screen's path. The tables import React Native, which Node cannot load, so their source is read. */
export const screenPaths: Record<string, string> = Object.fromEntries(
  readdirSync(tables).flatMap((file) =>
    [...readFileSync(new URL(file, tables), 'utf8').matchAll(/(\w+): \{[^{}]*?\bpath: '(.+?)'/g)].map(
      ([, name, path]) => [name, path],
    ),
  ),
);

export async function stopsOf(tour: Tour, person: Client) {
  const ids = (await tour.ids?.(person)) ?? {};
  return Object.entries(tour.stops).map(([name, use]) => ({
    name,
    use,
    path: `/${screenPaths[name].replace(/:(\w+)\??/g, (_, id) => ids[id]).replace('*', 'nowhere')}`,
  }));
}

/** Moves inside the running app, as the browser's Forward button does, and waits for the screen's records. */
export async function visit(page: Page, path: string) {
  const heading = page.getByRole('heading', { level: 1 }).first();
  await expect(heading).toBeVisible();
  const left = await heading.elementHandle();
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await left!.waitForElementState('hidden');
  await expect(heading).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Wird geladen)/ })).toHaveCount(0);
}
