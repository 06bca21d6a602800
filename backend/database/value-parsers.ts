import pg from 'pg';

const { builtins } = pg.types;

/** Counts and sums as numbers, days untouched (the driver would shift them by the local zone), moments as ISO text. */
export const valueParsers = new pg.TypeOverrides();
valueParsers.setTypeParser(builtins.INT8, Number);
valueParsers.setTypeParser(builtins.NUMERIC, Number);
valueParsers.setTypeParser(builtins.DATE, (text) => text);
valueParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
