import pg from 'pg';

/** For `.catch`: turns a broken constraint into the refusal that its name maps to, and passes on anything else. */
export const onViolation =
  (refusals: Record<string, () => Error>) =>
  (error: unknown): never => {
    throw (error instanceof pg.DatabaseError && refusals[error.constraint ?? '']?.()) || error;
  };

/** SQLSTATE classes 22 and 23, for bad values and broken constraints: faults of the rows, not of the database. */
export const isBadData = (error: unknown): error is pg.DatabaseError =>
  error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');
