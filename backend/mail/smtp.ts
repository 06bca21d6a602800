import { createTransport } from 'nodemailer';

import { isLoopback } from '../support/network-address';
import type { Mail } from './layout';

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export function smtpMailer(url: string): Mailer {
  const { hostname, username } = new URL(url);
  const local = isLoopback(hostname);
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 8,
    maxMessages: Infinity,
    // A relay on this machine has no certificate to check. Elsewhere, a password never travels in the clear.
    ignoreTLS: local,
    requireTLS: !local && username !== '',
    // Well inside a job's expiry, so that a silent server means a retry and not a second copy.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return { send: async (mail) => void (await transport.sendMail(mail)), close: () => transport.close() };
}
