import type { ColumnType } from 'kysely';

/** A `timestamptz`, which is read as ISO text. */
export type Moment = ColumnType<string, Date | string, Date | string>;

/** A `date`, as `YYYY-MM-DD`. */
export type Day = string;

/** A `jsonb`, which is written as JSON text. */
export type Json<Value> = ColumnType<Value, string, string>;
