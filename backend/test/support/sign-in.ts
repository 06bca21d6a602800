import { newAddress, PASSWORD } from './accounts';
import { ok } from './client';
import { eventually } from './eventually';
import type { TestServer } from './server';
import { linkIn } from './smtp-sink';

/** A caller who holds these tokens. */
export const holding = (server: TestServer, { accessToken }: { accessToken: string }) =>
  server.guest({ authorization: `Bearer ${accessToken}` });

/** An account made through the real call, with tokens that expire. */
export async function signUp(server: TestServer, fields: object = {}, from = server.guest()) {
  const reply = await ok(from.post('/auth/signup', { email: newAddress(), password: PASSWORD, ...fields }));
  return Object.assign(holding(server, reply), {
    user: reply.user,
    email: reply.user.email as string,
    refreshToken: reply.refreshToken as string,
  });
}

export const logIn = (server: TestServer, email: string, password = PASSWORD, from = server.guest()) =>
  from.post('/auth/login', { email, password });

/** The token of the nth mail to that address with a link to that page. */
export async function mailedToken(server: TestServer, to: string, page: string, nth = 1) {
  const mail = await eventually(
    `link ${nth} to ${page} for ${to}`,
    () => server.mail.to(to).filter(({ text }) => text?.includes(`${page}#`))[nth - 1],
  );
  return linkIn(mail, page).hash.slice(1);
}
