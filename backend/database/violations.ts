import pg from 'pg';

/** For `.catch`: turns a broken constraint into the refusal that its name maps to, and passes on anything else. */
export const onViolation =
  (refusals: Record<string, () => Error>) =>
  (error: unknown): never => {
    throw (error instanceof pg.DatabaseError && refusals[error.constraint ?? '']?.()) || error;
  };
