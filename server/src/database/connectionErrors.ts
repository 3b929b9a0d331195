import pg from 'pg';

const LOCK_NOT_AVAILABLE = '55P03';
// The SQLSTATE classes connection exception, insufficient resources, operator intervention and system error;
// then read_only_sql_transaction and idle_in_transaction_session_timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57|58|25006|25P03)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg gives its own connection errors no code.
const CLIENT_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** True when the statement failed because the database is down, restarting, overloaded, full or read-only. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(code);
  return SOCKET_ERROR_CODES.includes(code) || CLIENT_MESSAGE_PATTERN.test(message);
}

export function isLockTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
}
