import pg from 'pg';
import type { Logger } from 'pino';

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
// PostgreSQL's defaults suit long queries on rotating disks. These statements are short and read cached pages.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (value: string) => Date;

// Rows hold the API's representations. pg's default for DATE is a local Date, which shifts the day when it
// is serialized east of UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (value) => value);
types.setTypeParser(builtins.TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
types.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: `-c TimeZone=UTC ${PLANNER_OPTIONS}`,
    // Releases the locks of an instance that vanished without closing its connection.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });

  // An 'error' event without a listener ends the process. The pool listens to idle clients only.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', logConnectionError);
  return pool;
}
