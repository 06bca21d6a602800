import type { Language } from '@csm/contract/schemas/codes';

import type { Context } from '../context';
import type { MailData, MailName } from './kinds';

/** Every string is plain text. The layout escapes it. */
export type Block =
  | { text: string }
  | { note: string }
  /** `path` is an address in the app, from `links`. */
  | { button: string; path: string }
  | { link: string; path: string }
  | { facts: [label: string, value: string][] }
  | { picture: Buffer; filename: string; caption: string; width: number };

export interface MailContent {
  to: string;
  language: Language;
  subject: string;
  blocks: Block[];
  headers?: Record<string, string>;
}

/**
 * A mail is written when it leaves, from the ids in its job. So it tells the facts of that moment, a mailed token
 * never sits in the queue, and `write` can answer null when the mail is no longer wanted.
 */
export interface MailTemplate<Name extends MailName> {
  write(ctx: Context, data: MailData[Name]): Promise<MailContent | null>;
}

/** The mail goes back into the queue for so long. */
interface Postponed {
  postponeSeconds: number;
}

export interface Renderer<Name extends MailName> {
  write(data: MailData[Name]): Promise<MailContent | Postponed | null>;
  /** Hears that the mail server took the mail, or refused its recipient for good. */
  settle?(data: MailData[Name], outcome: 'sent' | 'refused'): Promise<void>;
  /** Gives back what was set aside for a mail that did not leave. */
  release?(data: MailData[Name]): Promise<void>;
}

/** For mail that leaves by the thousand: `read` loads at once what all jobs of this kind in a batch need. */
export interface BatchMailTemplate<Name extends MailName> {
  read(ctx: Context, batch: MailData[Name][]): Promise<Renderer<Name>>;
}
