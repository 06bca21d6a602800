import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { FightRecord, RecordInput } from '@csm/contract/schemas/records';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import type { FighterRow } from '../../database/tables/fighters';
import { notFound, conflict } from '../../support/refusal';

const FIGHT = ['id', 'date', 'opponentName', 'eventName', 'result', 'method'] as const;
const sourced = (source: FightRecord['source']) => sql.lit(source).as('source');

export async function listRecords(
  ctx: Context,
  fighter: FighterRow | undefined,
  page: PageQuery,
): Promise<Page<FightRecord>> {
  if (!fighter) return { items: [], next: null };
  const { db } = ctx;
  const official = db
    .selectFrom('officialResults')
    .select([...FIGHT, sourced('official')])
    .where('licenceNumber', '=', fighter.passport);
  const own = db
    .selectFrom('ownRecords')
    .select([...FIGHT, sourced('self')])
    .where('fighterId', '=', fighter.id);
  const records = db
    .selectFrom(official.unionAll(own).as('records'))
    .selectAll()
    .select(sql<string>`${fighter.id}::uuid`.as('fighterId'));
  return readPage(records, { by: ['date', 'id'], direction: 'desc' }, page);
}

export async function addRecord(
  ctx: Context,
  fighter: FighterRow | undefined,
  input: RecordInput,
): Promise<FightRecord> {
  if (!fighter) throw conflict('profile_needed');
  return inTransaction(ctx, (tx) =>
    tx.db
      .insertInto('ownRecords')
      .values({ ...input, fighterId: fighter.id })
      .returningAll()
      .returning(sourced('self'))
      .executeTakeFirstOrThrow(),
  );
}

export const editRecord = (
  ctx: Context,
  fighterId: string,
  id: string,
  input: RecordInput,
): Promise<FightRecord> =>
  inTransaction(ctx, (tx) =>
    tx.db
      .updateTable('ownRecords')
      .set(input)
      .where('id', '=', id)
      .where('fighterId', '=', fighterId)
      .returningAll()
      .returning(sourced('self'))
      .executeTakeFirstOrThrow(notFound),
  );

export const deleteRecord = (ctx: Context, fighterId: string, id: string): Promise<FightRecord> =>
  inTransaction(ctx, (tx) =>
    tx.db
      .deleteFrom('ownRecords')
      .where('id', '=', id)
      .where('fighterId', '=', fighterId)
      .returningAll()
      .returning(sourced('self'))
      .executeTakeFirstOrThrow(notFound),
  );
