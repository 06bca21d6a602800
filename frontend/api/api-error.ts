import type { ErrorReply } from '@csm/contract/schemas/common';

type Kind = 'offline' | 'timeout' | 'refused';

/** Every failed call ends as this, with a `message` that is ready to show. */
export class ApiError extends Error {
  readonly kind: Kind;
  /** The HTTP status, or 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  /** The server's text per input, keyed by the field's path. */
  readonly fields: Record<string, string>;

  constructor(kind: Kind, { code, message, fields = {} }: ErrorReply, status = 0) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** The record is gone or no longer this user's, so a cached copy must not be shown or kept. */
export const isWithheld = (error: Error | null): boolean =>
  error instanceof ApiError && [403, 404].includes(error.status);

/** The server gave no verdict, so a write may or may not have counted. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);
