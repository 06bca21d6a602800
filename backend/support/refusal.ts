import type en from '@csm/contract/locales/en/server';
import type { TextKey, TextValues } from '@csm/contract/locales/text-key';
import type { Language } from '@csm/contract/schemas/codes';

/** Also the key of the refusal's text under `errors` in the locales. */
export type RefusalCode = TextKey<typeof en.errors>;

export type RefusalKind =
  'unauthenticated' | 'forbidden' | 'notFound' | 'conflict' | 'tooLarge' | 'invalid' | 'throttled';

interface Details {
  /** Values for the text; a function where they need the reader's language, as money and dates do. */
  values?: TextValues | ((language: Language) => TextValues);
  /** The path of the input field that the text belongs under. */
  field?: string;
  retryAfterSeconds?: number;
}

/** A rule says no. Only `http/errors.ts` turns it into a status and a text. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: RefusalCode,
    readonly details: Details = {},
  ) {
    super(code);
  }
}

/** For one decision in a batch, where a refusal is an outcome and not a failure. */
export function refusalOr<Result>(decide: () => Result): Result | Refusal {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export const unauthenticated = (code: RefusalCode = 'not_signed_in'): Refusal =>
  new Refusal('unauthenticated', code);
export const forbidden = (code: RefusalCode): Refusal => new Refusal('forbidden', code);
/** Also the answer for a record that belongs to someone else. */
export const notFound = (): Refusal => new Refusal('notFound', 'not_found');
export const conflict = (code: RefusalCode, details?: Details): Refusal =>
  new Refusal('conflict', code, details);
export const invalid = (code: RefusalCode, details?: Details): Refusal =>
  new Refusal('invalid', code, details);
export const tooLarge = (limit: string): Refusal =>
  new Refusal('tooLarge', 'too_large', { values: { limit } });

/** The text may use `{{wait}}`, which reads "in 30 seconds". */
export function throttled(seconds: number, code: RefusalCode = 'too_many_requests'): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(seconds));
  const [size, unit] =
    seconds > 172_800
      ? [86_400, 'day' as const]
      : seconds > 7200
        ? [3600, 'hour' as const]
        : seconds > 120
          ? [60, 'minute' as const]
          : [1, 'second' as const];
  const values = (language: Language): TextValues => ({
    wait: new Intl.RelativeTimeFormat(language).format(Math.ceil(retryAfterSeconds / size), unit),
  });
  return new Refusal('throttled', code, { retryAfterSeconds, values });
}
