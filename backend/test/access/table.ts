import type { Access } from '@csm/contract/endpoints/endpoint';
import sharp from 'sharp';

import type { Client } from '../support/client';
import type { TestServer } from '../support/server';

/** A call that is right in every way, made by someone who may make it. */
export interface Call {
  by: Client;
  /** Fill the path's `{…}` in order. */
  params?: (string | number)[];
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
}

/**
 * What the same call gives another promoter, gym, fighter or matchmaker who has the role for it:
 * - a status: it names the owner's record, and is refused;
 * - `own`: it reads or changes the caller's own records, and the answer shows nothing of the owner's;
 * - `same`: it is meant for everyone who gets past the access rule.
 */
export type Others = 401 | 404 | 422 | 'own' | 'same';

export type Row<Scene> = [
  access: Access,
  others: Others,
  call: (scene: Scene, server: TestServer) => Call | Promise<Call>,
];

export interface Subject<Scene = any> {
  /** Makes the owner's records, afresh for each row. */
  setUp: (server: TestServer) => Promise<Scene>;
  /** By route, as `/api/openapi.json` writes it: `PUT /galas/{id}`. */
  rows: Record<string, Row<Scene>>;
}

export const subject = <Scene>(
  setUp: Subject<Scene>['setUp'],
  rows: Subject<Scene>['rows'],
): Subject<Scene> => ({ setUp, rows });

export const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
