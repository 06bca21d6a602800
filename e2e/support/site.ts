import { randomUUID } from 'node:crypto';

import type { Language, Role } from '@csm/contract/schemas/codes';
import type { Faults } from '@csm/contract/schemas/demo';

import { DEMO_PASSWORD, demoPeople } from '../../backend/demo/people';
import { Client, ok } from '../../backend/test/support/client';
import { OPERATOR, serverEnvironment } from '../../backend/test/support/environment';
import { spawnServer } from '../../backend/test/support/process';
import { linkIn, startSmtpSink } from '../../backend/test/support/smtp-sink';
import { storageFor } from '../../backend/test/support/templates';

export type Mode = 'demo' | 'serve';
export type Site = Awaited<ReturnType<typeof startSite>>;

/** An account that calls the API, and that `signIn` can put in a browser. */
export type Person = Client & { id: string; email: string; password: string };

interface Traits {
  role?: Role;
  email?: string;
  language?: Language;
  verified?: boolean;
}

export const PASSWORD = 'uppercut-walnut-ferry-31';

export const newAddress = () => `${randomUUID().slice(0, 13)}@example.org`;

/** The built `csm` command on a free port, with a database and a mail server of its own. */
export async function startSite(mode: Mode) {
  const [mail, storage] = await Promise.all([startSmtpSink(), storageFor(mode)]);
  const env = { ...serverEnvironment(mail), ...storage.env, DEMO_PAY_MS: '1000' };
  let server = await spawnServer(mode, env);
  const guest = () => new Client(server.url);

  async function enter(path: string, body: { email: string; password: string }): Promise<Person> {
    const { user, accessToken } = await ok(guest().post(path, body));
    const client = new Client(server.url, { authorization: `Bearer ${accessToken}` });
    return Object.assign(client, { id: user.id, email: body.email, password: body.password });
  }

  /** The link to a path such as `/reset`, from the newest mail to that address that has one. */
  const mailedLink = async (address: string, path: string) =>
    linkIn(await mail.waitFor(address, new RegExp(server.url + path)), path).href;

  async function makeAccount({ verified = true, email = newAddress(), ...traits }: Traits = {}) {
    const person = await enter('/auth/signup', { ...traits, email, password: PASSWORD });
    if (verified) {
      const token = new URL(await mailedLink(email, '/verify')).hash.slice(1);
      await ok(person.post('/auth/verify', { token }));
    }
    return person;
  }

  let operator: Promise<Person> | undefined;
  return {
    url: server.url,
    mail,
    guest,
    mailedLink,
    makeAccount,
    operator: () => (operator ??= makeAccount({ email: OPERATOR })),
    /** One of the demo's own accounts. Other tests see what is done to it. */
    sample: (who: keyof typeof demoPeople) =>
      enter('/auth/login', { email: demoPeople[who].email, password: DEMO_PASSWORD }),
    /** Sets the demo's switches. They are put back after the test. */
    setFaults: (faults: Partial<Faults>) => ok(guest().put('/demo/faults', faults)),
    /** Stops the server, and starts it on the same port and data once `whileDown` is done. */
    async restart(whileDown: () => Promise<unknown>) {
      await server.stop();
      await whileDown().finally(async () => {
        server = await spawnServer(mode, { ...env, PORT: new URL(server.url).port, PUBLIC_URL: server.url });
      });
    },
    async close() {
      await server.stop();
      await Promise.all([mail.close(), storage.remove()]);
    },
  };
}
