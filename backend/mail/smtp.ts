import { createTransport } from 'nodemailer';

import { isLoopback } from '../support/network-address';
import type { Mail } from './layout';

export const MAX_CONNECTIONS = 16;

export interface Mailer {
  send(mail: Mail, signal?: AbortSignal): Promise<void>;
  close(): void;
}

/** A relay on this machine has no certificate to check. Elsewhere, a password never travels in the clear. */
export function tlsRulesFor(url: string): { ignoreTLS: boolean; requireTLS: boolean } {
  const { hostname, username, searchParams } = new URL(url);
  const local = isLoopback(hostname);
  const requireTLS = searchParams.get('requireTLS') === 'true' || (!local && username !== '');
  return { ignoreTLS: local && !requireTLS, requireTLS };
}

export function smtpMailer(url: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    // The lanes keep within it by themselves, so no mail waits for a connection: see throttle.ts.
    maxConnections: MAX_CONNECTIONS,
    // An idle connection still counts against the provider's limit, which other processes share.
    idleTimeout: 5000,
    maxMessages: Infinity,
    ...tlsRulesFor(url),
    // Well inside a job's expiry, so that a silent server means a retry and not a second copy.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    send: async (mail, signal) => void (await transport.sendMail({ ...mail, signal })),
    close: () => transport.close(),
  };
}
