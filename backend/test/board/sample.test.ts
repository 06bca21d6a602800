import { expect, it } from 'vitest';

import { DEMO_PASSWORD } from '../../demo/people';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer('demo');

async function readAs(role: string, path: string) {
  const login = { email: `${role}@example.com`, password: DEMO_PASSWORD };
  const { accessToken } = await ok(server.guest().post('/auth/login', login));
  return ok(server.guest({ authorization: `Bearer ${accessToken}` }).get(path));
}

it('gives the demo’s matchmaker two fighters to pair, its fighter a bout and its gym an internal one', async () => {
  const [first] = (await readAs('matchmaker', '/boards?when=coming')).items;
  const { registrations } = await readAs('matchmaker', `/galas/${first.id}/board`);
  const unpaired = registrations.filter(({ state }) => state === 'entered');
  expect(unpaired.map(({ weightKg }) => weightKg)).toEqual(expect.arrayContaining([70.2, 71.1]));

  const [{ status, red }] = (await readAs('fighter', '/fighter/matches')).items;
  expect(status).toBe('confirmed');
  const { items } = await readAs('gym', `/gyms/${red.gymId}/matches`);
  expect(items.filter((bout) => bout.red.gymId === bout.blue.gymId)).toHaveLength(1);
});
