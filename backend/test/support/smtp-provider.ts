import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startSmtpSink } from './smtp-sink';

export const LOGIN = { username: 'csm@example.org', password: 'p@ss:word/1' };

/** A key and a certificate for 127.0.0.1, in one text. */
async function selfSigned(): Promise<string> {
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout -';
  return (await promisify(execFile)('openssl', request.split(' '))).stdout;
}

const reply = (text: string) => Object.assign(new Error(text.slice(4)), { responseCode: parseInt(text) });

/** A sink that acts as a mail provider does: it wants STARTTLS and a login, and has limits. */
export async function startSmtpProvider() {
  const pem = await selfSigned();
  const open = new Set<string>();
  const logins: { secure: boolean }[] = [];
  const recipients: string[] = [];
  const rules = {
    maxConnections: Infinity,
    /** Each gives the reply that refuses, such as `550 5.1.1 No such user`, or nothing. */
    onSender: (): string | undefined => undefined,
    onRecipient: (() => undefined) as (address: string) => string | undefined | Promise<string | undefined>,
  };
  const sink = await startSmtpSink({
    key: pem,
    cert: pem,
    authOptional: false,
    // So that a password in the clear would be seen, and not merely refused.
    allowInsecureAuth: true,
    disabledCommands: [],
    onConnect({ id }, done) {
      if (open.size >= rules.maxConnections) return done(reply('421 4.7.0 Too many connections'));
      open.add(id);
      done();
    },
    onClose: ({ id }) => void open.delete(id),
    onAuth({ username, password }, { secure }, done) {
      logins.push({ secure });
      const known = username === LOGIN.username && password === LOGIN.password;
      done(known ? null : reply('535 5.7.8 Invalid credentials'), { user: username });
    },
    onMailFrom(_sender, _session, done) {
      const refusal = rules.onSender();
      done(refusal ? reply(refusal) : null);
    },
    async onRcptTo({ address }, _session, done) {
      recipients.push(address);
      const refusal = await rules.onRecipient(address);
      done(refusal ? reply(refusal) : null);
    },
  });
  const triesOf = (address: string) => recipients.filter((each) => each === address).length;
  return { ...sink, certificate: pem, open, logins, rules, triesOf };
}

/** On loopback, the mailer must be asked for the TLS that it insists on elsewhere. */
export const withLogin = (url: string, login = LOGIN): string =>
  Object.assign(new URL(url), login, { search: 'requireTLS=true' }).href;
