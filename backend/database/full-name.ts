import { sql, type RawBuilder } from 'kysely';

/** The whole name in a row of `fighters`, by the table's alias. */
export const nameOf = (fighter: string): RawBuilder<string> =>
  sql`${sql.ref(`${fighter}.first_name`)} || ' ' || ${sql.ref(`${fighter}.last_name`)}`;
