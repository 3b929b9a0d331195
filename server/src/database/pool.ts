import pg from 'pg';
import type { Logger } from 'pino';

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
// The planner's defaults suit long queries on rotating disks. These statements are short and read cached pages.
const SESSION_SETTINGS =
  "SET TimeZone = 'UTC'; SET DateStyle = 'ISO'; SET jit = off; SET random_page_cost = 1.1";

/** Converts `2027-01-31 18:29:00.5+00`, the format that `SESSION_SETTINGS` selects, to ISO 8601. */
function convertTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const { builtins } = pg.types;

// Rows hold the API's representations. pg's default for DATE is a local Date, which shifts the day when it
// is serialized east of UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (value) => value);
types.setTypeParser(builtins.TIMESTAMPTZ, convertTimestamp);
types.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it; its type says void
    onConnect: (client) => client.query(SESSION_SETTINGS),
    // Releases the locks of an instance that terminated without closing its connection.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });

  // An 'error' event without a listener ends the process. The pool listens to idle clients only.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', logConnectionError);
  return pool;
}
