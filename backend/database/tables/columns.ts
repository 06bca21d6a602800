import type { ColumnType, Generated } from 'kysely';

/** A `timestamptz`, which is read as ISO text. */
export type Moment = ColumnType<string, Date | string, Date | string>;

/** A `date`, as `YYYY-MM-DD`. */
export type Day = string;

/** Raised by a trigger with every change that matters to whoever acts on the row. */
export type Version = Generated<number>;

/** A `jsonb`, which is written as JSON text. */
export type Json<Value> = ColumnType<Value, string, string>;
