import { sql, type RawBuilder } from 'kysely';

/** The whole name in a row of `fighters`, by the table's alias. */
export const nameOf = (fighter: string): RawBuilder<string> =>
  sql`${sql.ref(`${fighter}.first_name`)} || ' ' || ${sql.ref(`${fighter}.last_name`)}`;

/** How a row of `users` is named in a history. */
export const ACCOUNT_NAME = sql<string>`coalesce(nullif(users.display_name, ''), users.email)`;
