import pg from 'pg';

const LOST_CONNECTION_CODE = /^(08|57P0|53300|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOST)/;

// pg gives these failures of its own no code.
const LOST_CONNECTION_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying/;

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

export function isDatabaseUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // Whatever its cause, a fatal error is one that ended or refused the connection.
  if (error instanceof pg.DatabaseError && error.severity === 'FATAL') return true;
  return 'code' in error
    ? LOST_CONNECTION_CODE.test(String(error.code))
    : LOST_CONNECTION_MESSAGE.test(error.message);
}

/** Whether a unique or foreign key refused the write: the named one, or any. */
export function violatesKey(error: unknown, constraint?: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === UNIQUE_VIOLATION || error.code === FOREIGN_KEY_VIOLATION) &&
    (constraint === undefined || error.constraint === constraint)
  );
}
