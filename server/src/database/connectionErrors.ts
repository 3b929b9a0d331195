import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources and operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'ENOTFOUND', 'EPIPE', 'ETIMEDOUT'];
// pg gives its own connection errors no code.
const CLIENT_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** True when the statement failed because the database is down, restarting or overloaded. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(code);
  return SOCKET_ERROR_CODES.includes(code) || CLIENT_MESSAGE_PATTERN.test(message);
}
