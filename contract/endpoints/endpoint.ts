import type { ZodObject, ZodType } from 'zod';

import type { Permission } from '../rules/permissions';
import type { Role } from '../schemas/codes';

/**
 * Who may make a call; policies then decide on the record. `public` works the same with a dead token. `optional` is
 * open to guests but answers 401 to a dead token, so that the app refreshes it and the account is credited.
 */
export type Access = 'public' | 'optional' | 'account' | 'operator' | readonly Role[];

/** A reply that is no record: 204, 202 with `{}`, a file, an HTML page, or server-sent events. */
export type OtherReply = 'none' | 'accepted' | 'file' | 'page' | 'events';

export type VersionedRecord = 'gala' | 'promoter' | 'gym' | 'fighter' | 'registration' | 'match';

export interface Endpoint {
  access: Access;
  /** What a member needs at the gym, gala or promoter that the call is about. */
  permission?: Permission;
  summary: string;
  params?: ZodType;
  query?: ZodType;
  headers?: ZodObject;
  body?: ZodType;
  /** The body also takes `version`: that of this record as the sender saw it. A stale one is 409. */
  versionOf?: VersionedRecord;
  /** The request body is a file of at most this size, whatever its content type. */
  uploadBytes?: number;
  /** Fields that the schema does not name are dropped. */
  reply: ZodType | OtherReply;
  /** The statuses that carry `reply`, where 200 is not the only one. */
  statuses?: readonly number[];
  /**
   * Every call but a GET takes an `Idempotency-Key` and acts once. `none` is for one that answers a token or a secret,
   * or changes no record. With `ledger`, the route hands the key to a service that stores it with its order.
   */
  idempotency?: 'none' | 'ledger';
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Marks the answer to a call whose `Idempotency-Key` had made the change before. */
export const REPLAYED_HEADER = 'idempotent-replayed';

export const takesIdempotencyKey = (method: Method, { idempotency }: Endpoint): boolean =>
  method !== 'GET' && idempotency !== 'none';

export type EndpointTable = Record<`${Method} /${string}`, Endpoint>;
