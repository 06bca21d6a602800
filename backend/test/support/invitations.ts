import { makeAccount } from './accounts';
import { ok, type Client } from './client';
import type { TestServer } from './server';
import { mailedToken } from './sign-in';

/** Invites an address through a gym's or gala's call, and reads the token from the mail. */
export async function invitationToken(server: TestServer, sender: Client, path: string, email: string) {
  const earlier = server.mail.to(email).filter(({ text }) => text?.includes('/invite#')).length;
  const membership = await ok(sender.post(path, { email }));
  return { membership, token: await mailedToken(server, email, '/invite', earlier + 1) };
}

/** A second manager of the gym. */
export async function addManager(server: TestServer, gym: Client & { gymId: string }) {
  const coach = await makeAccount(server);
  const { token } = await invitationToken(server, gym, `/gyms/${gym.gymId}/managers`, coach.email);
  await ok(coach.post('/invitations/accept', { token }));
  return coach;
}
