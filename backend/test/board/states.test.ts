import { registrationStates, type RegistrationState } from '@csm/contract/schemas/codes';
import { addHours } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { makeBout, makeEntry, pair, type Entry } from '../support/board';
import { ok, refusal } from '../support/client';
import { makeGym, type TestGym } from '../support/fighters';
import { makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
let gym: TestGym;
let gala: { id: string };

beforeAll(async () => {
  [promoter, gym] = [await makePromoter(server), await makeGym(server)];
  gala = await makeGala(server, promoter);
});

const read = (entry: Entry) => ok(promoter.get(`/registrations/${entry.id}`));
const historyOf = async (entry: Entry) => (await read(entry)).history.map(({ state }) => state);
const act = (entry: Entry, action: string) => entry.gym.post(`/registrations/${entry.id}/${action}`);

async function entryIn(state: RegistrationState, at = gala): Promise<Entry> {
  if (state === 'matched' || state === 'confirmed') {
    const confirmed = state === 'confirmed';
    return (await makeBout(server, promoter, at, { red: { gym }, blue: { gym }, confirmed })).red;
  }
  const entry = await makeEntry(server, at, { gym });
  if (state === 'withdrawn') await ok(act(entry, 'withdraw'));
  if (state === 'cancelled') await ok(promoter.post(`/registrations/${entry.id}/remove`));
  return entry;
}

const actions = {
  enter: (entry: Entry) => gym.post('/registrations', entry.body),
  withdraw: (entry: Entry) => act(entry, 'withdraw'),
  restore: (entry: Entry) => act(entry, 'restore'),
  pair: async (entry: Entry) =>
    pair(promoter, entry, await makeEntry(server, { id: entry.body.eventId }, { gym })),
  remove: (entry: Entry) => promoter.post(`/registrations/${entry.id}/remove`),
};

const allowed: Record<RegistrationState, Partial<Record<keyof typeof actions, RegistrationState>>> = {
  entered: { withdraw: 'withdrawn', pair: 'matched', remove: 'cancelled' },
  withdrawn: { enter: 'entered', restore: 'entered', remove: 'cancelled' },
  matched: { withdraw: 'withdrawn', remove: 'cancelled' },
  confirmed: { remove: 'cancelled' },
  cancelled: { enter: 'entered' },
};

describe.each(registrationStates)('a registration that is %s', (from) => {
  for (const [name, action] of Object.entries(actions)) {
    const to = allowed[from][name];
    it(to ? `becomes ${to} by ${name}` : `refuses ${name}`, async () => {
      const entry = await entryIn(from);
      const before = await historyOf(entry);
      expect((await action(entry)).status).toBe(to ? 200 : 409);
      expect((await read(entry)).state).toBe(to ?? from);
      expect(await historyOf(entry)).toEqual(to ? [...before, to] : before);
    });
  }
});

describe('a bout', () => {
  it('takes both fighters from entered to confirmed, once', async () => {
    const { id, red, blue } = await makeBout(server, promoter, gala, { confirmed: true });
    expect(await refusal(promoter.post(`/matches/${id}/confirm`))).toBe('409 bout_confirmed');
    for (const entry of [red, blue])
      expect(await historyOf(entry)).toEqual(['entered', 'matched', 'confirmed']);
  });

  it.each([false, true])('cancels both registrations (confirmed: %s), and stays off', async (confirmed) => {
    const { id, red, blue } = await makeBout(server, promoter, gala, { confirmed });
    expect((await ok(promoter.post(`/matches/${id}/cancel`))).status).toBe('cancelled');
    for (const entry of [red, blue]) expect((await read(entry)).state).toBe('cancelled');
    expect(await refusal(promoter.post(`/matches/${id}/confirm`))).toBe('409 bout_cancelled');
  });

  it('falls when a fighter is withdrawn, and the opponent can be entered again on the same history', async () => {
    const { id, red, blue } = await makeBout(server, promoter, gala);
    await ok(act(red, 'withdraw'));
    expect((await ok(promoter.get(`/matches/${id}`))).status).toBe('cancelled');
    expect(await historyOf(red)).toEqual(['entered', 'matched', 'withdrawn']);

    const again = await ok(blue.gym.post('/registrations', { ...blue.body, weightKg: 72.5 }));
    expect(again).toMatchObject({ id: blue.id, linkCode: blue.linkCode, weightKg: 72.5 });
    expect(await historyOf(blue)).toEqual(['entered', 'matched', 'cancelled', 'entered']);
  });

  it('leaves a fighter’s next bout alone when it is cancelled a second time', async () => {
    const { id, red } = await makeBout(server, promoter, gala);
    await ok(promoter.post(`/matches/${id}/cancel`));
    await ok(red.gym.post('/registrations', red.body));
    await ok(actions.pair(red));
    await ok(promoter.post(`/matches/${id}/cancel`));
    expect((await read(red)).state).toBe('matched');
  });
});

describe('the gala', () => {
  it('cancels every registration and bout when it is cancelled', async () => {
    const doomed = await makeGala(server, promoter);
    const entries: Entry[] = [];
    for (const state of registrationStates) entries.push(await entryIn(state, doomed));
    await ok(promoter.post(`/galas/${doomed.id}/cancel`));

    for (const entry of entries) {
      const history = await historyOf(entry);
      expect(history.indexOf('cancelled')).toBe(history.length - 1);
    }
    expect(await ok(promoter.get(`/galas/${doomed.id}/board`))).toMatchObject({
      registrations: [],
      matches: [],
    });
    expect(await refusal(actions.enter(entries[0]))).toBe('409 gala_cancelled');
  });

  it('closes entries at its start, and the board a day later', async () => {
    const startsAt = addHours(server.clock.now(), 1).toISOString();
    const tonight = await makeGala(server, promoter, { startsAt });
    const withdrawn = await entryIn('withdrawn', tonight);
    const [red, blue] = [await entryIn('entered', tonight), await entryIn('entered', tonight)];

    server.clock.advance({ hours: 1 });
    expect(await refusal(actions.restore(withdrawn))).toBe('409 entries_closed');
    expect(await refusal(actions.enter(withdrawn))).toBe('409 entries_closed');
    const { id } = await ok(pair(promoter, red, blue));

    server.clock.advance({ hours: 24 });
    expect(await refusal(promoter.post(`/matches/${id}/cancel`))).toBe('409 gala_finished');
    expect(await refusal(actions.withdraw(red))).toBe('409 gala_finished');
  });
});
