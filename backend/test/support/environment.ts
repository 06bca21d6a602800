import type { SmtpSink } from './smtp-sink';

export const OPERATOR = 'operator@example.org';

/** What a test server needs besides its storage. It trusts one proxy, so that each test client can name its address. */
export const serverEnvironment = (mail: SmtpSink) => ({
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1:0',
  SMTP_URL: mail.url,
  OPERATOR_EMAILS: OPERATOR,
  TRUST_PROXY: '1',
  LOG_LEVEL: 'error',
});
