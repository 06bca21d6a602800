import { z } from 'zod';

/**
 * `refused`: this recipient will never get the mail. `throttled`: the server wants less from us for now. `dropped`: it
 * closed the connection without a word. `other`: anything else, which a later try or the operator may mend.
 */
export type SmtpFailure = 'refused' | 'throttled' | 'dropped' | 'other';

const smtpError = z.object({
  code: z.string(),
  command: z.string().optional(),
  response: z.string().optional(),
  responseCode: z.int().optional(),
});

/** The subject and detail of an enhanced status code (RFC 3463): `1.1` of `550 5.1.1`. */
const STATUS = /^\d{3}[ -][245]\.(\d{1,3}\.\d{1,3})\b/;
const MAILBOX_STATUS = /^(1\.(1|2|3|4|6|10)|2\.[012])$/;
const SENDER_STATUS = /^1\.[78]$/;
/** Too many connections at Exchange, congestion, a spent quota, and Gmail's rate limit. */
const BUSY_STATUS = /^(3\.2|4\.5|7\.28)$/;

const ABOUT_MAILBOX = /mailbox (is )?full|over ?quota|user unknown|no such (user|mailbox)/i;
const ABOUT_LIMIT =
  /too (many|much|fast)|\brate\b|rate.?limit|throttl|slow down|(sending|daily|hourly|connection|message)s? (limit|quota)|max\w* (e-?mails|messages|connections)/i;
/** Servers often save these up for `RCPT TO`. They hit every mail until the operator mends them, so none may be lost. */
const ABOUT_US = /relay|auth|starttls|sender|client host|helo|ehlo|block|blacklist|spam|not verified/i;

export function classifyFailure(error: unknown): SmtpFailure {
  const { code, command, response = '', responseCode } = smtpError.safeParse(error).data ?? {};
  if (!responseCode) return code === 'ECONNECTION' || code === 'ESOCKET' ? 'dropped' : 'other';

  const status = STATUS.exec(response)?.[1] ?? '';
  // Whoever typed the address must not decide how the reply is read.
  const text = response.replace(/\S*@\S*/g, '');
  const permanent = responseCode >= 500;
  const aboutThisMail = command === 'RCPT TO' || command === 'DATA';

  if (responseCode === 421 || (!permanent && command === 'CONN')) return 'throttled';
  if (BUSY_STATUS.test(status)) return 'throttled';
  if (aboutThisMail && (MAILBOX_STATUS.test(status) || ABOUT_MAILBOX.test(text)))
    return permanent && !/\bsender\b/i.test(text) ? 'refused' : 'other';
  if (ABOUT_LIMIT.test(text)) return 'throttled';
  if (command !== 'RCPT TO' || SENDER_STATUS.test(status) || ABOUT_US.test(text)) return 'other';
  return responseCode === 501 || responseCode >= 550 ? 'refused' : 'other';
}
