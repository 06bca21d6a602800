import type { z } from 'zod';

import type { Seen } from '../schemas/common';
import type { endpoints } from './all';

type Endpoints = typeof endpoints;
type Part = 'params' | 'query' | 'headers' | 'body';

export type EndpointName = keyof Endpoints;

/** The endpoints whose entry has this shape, such as `{ reply: 'file' }`. */
export type EndpointWith<Shape> = {
  [Name in EndpointName]: Endpoints[Name] extends Shape ? Name : never;
}[EndpointName];

/** Adds `version` to the body of an endpoint that has `versionOf`. */
type WithVersion<Name extends EndpointName, Of extends Part, Declared> = [Endpoints[Name], Of] extends [
  { versionOf: string },
  'body',
]
  ? ([Declared] extends [never] ? unknown : Declared) & Seen
  : Declared;

/** One part of a request, as its caller writes it. */
export type InputOf<Name extends EndpointName, Of extends Part> = WithVersion<
  Name,
  Of,
  Endpoints[Name] extends Record<Of, infer Schema extends z.ZodType> ? z.input<Schema> : never
>;

/** One part of a request, as its route gets it. */
export type ParsedOf<Name extends EndpointName, Of extends Part> = WithVersion<
  Name,
  Of,
  Endpoints[Name] extends Record<Of, infer Schema extends z.ZodType> ? z.output<Schema> : unknown
>;

type Given<Name extends EndpointName, Of extends Part> = [InputOf<Name, Of>] extends [never]
  ? { [Key in Of]?: never }
  : object extends InputOf<Name, Of>
    ? { [Key in Of]?: InputOf<Name, Of> }
    : { [Key in Of]: InputOf<Name, Of> };

/** What a caller gives. A part whose fields are all optional may be left out. */
export type RequestOf<Name extends EndpointName> = Given<Name, 'params'> &
  Given<Name, 'query'> &
  Given<Name, 'headers'> &
  Given<Name, 'body'>;

export type ReplyOf<Name extends EndpointName> = Endpoints[Name]['reply'] extends infer Reply
  ? Reply extends z.ZodType
    ? z.output<Reply>
    : Reply extends 'none' | 'accepted'
      ? void
      : unknown
  : never;
