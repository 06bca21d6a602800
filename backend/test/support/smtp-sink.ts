import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { eventually } from './eventually';

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpSink(options: SMTPServerOptions = {}) {
  const received: { to: string; mail: ParsedMail }[] = [];
  /** `holdUp` keeps the sender waiting for its answer until the promise that it gives is settled. */
  const state = {
    refusing: false,
    /** Recipients that are refused for good. */
    unknown: new Set<string>(),
    holdUp: (() => undefined) as (mail: ParsedMail) => Promise<unknown> | undefined,
  };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(
        state.unknown.has(address) ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null,
      ),
    onData(stream, session, done) {
      void simpleParser(stream).then(async (mail) => {
        await state.holdUp(mail);
        if (state.refusing) return done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
        received.push(...session.envelope.rcptTo.map(({ address }) => ({ to: address, mail })));
        done();
      }, done);
    },
    ...options,
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));

  const to = (address: string) => received.filter((entry) => entry.to === address).map(({ mail }) => mail);
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    state,
    received,
    to,
    /** The newest mail to that address whose subject or text matches. */
    waitFor: (address: string, pattern = /./) =>
      eventually(`mail to ${address} matching ${pattern}`, () =>
        to(address).findLast((mail) => pattern.test(`${mail.subject}\n${mail.text}`)),
      ),
    hangUp: () => server.connections.forEach((connection: { close(): void }) => connection.close()),
    close: () => new Promise<void>((closed) => server.close(closed)),
  };
}

/** The first link in a mail whose path starts so, such as `/verify`. */
export function linkIn(mail: { text?: string }, path: string): URL {
  const link = mail.text
    ?.match(/https?:\/\/\S+/g)
    ?.map((text) => new URL(text))
    .find((url) => url.pathname.startsWith(path));
  if (!link) throw new Error(`No link to ${path} in: ${mail.text}`);
  return link;
}
