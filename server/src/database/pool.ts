import { Socket } from 'node:net';

import pg from 'pg';
import type { Logger } from 'pino';

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// Releases the locks of a connection whose client terminated or became unreachable.
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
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

type Options = {
  /** The longest wait for a lock in one attempt of `retryOnLockTimeout`. */
  lockTimeoutMs?: number;
  silenceTimeoutMs?: number;
  /** Runs on each new connection before any other use. A rejection discards the connection. */
  verifyConnection?: (client: pg.ClientBase) => Promise<void>;
};

export type DatabasePool = pg.Pool & {
  /**
   * Starts a timer that destroys every connection, which fails their statements, unless it is refreshed within
   * `silenceTimeoutMs`. A failover can leave connections open that never answer. A timeout per statement could not
   * tell those from a long statement.
   */
  startSilenceTimer: () => NodeJS.Timeout;
};

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { lockTimeoutMs = 250, silenceTimeoutMs = CONNECTION_TIMEOUT_MS, verifyConnection }: Options = {},
): DatabasePool {
  const sockets = new Set<Socket>();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: () => {
      const socket = new Socket();
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it; its type says void
    onConnect: async (client) => {
      // Statements, because PgBouncer refuses these settings as startup parameters.
      await client.query(
        `${SESSION_SETTINGS}; SET lock_timeout = ${lockTimeoutMs};
         SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`,
      );
      await verifyConnection?.(client);
    },
    types,
  });

  // An 'error' event without a listener ends the process. The pool listens to idle clients only.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', logConnectionError);

  const destroyConnections = (): void => {
    logger.error({ silenceTimeoutMs }, 'Database is not responding; destroying every connection');
    for (const socket of sockets) socket.destroy();
  };
  return Object.assign(pool, { startSilenceTimer: () => setTimeout(destroyConnections, silenceTimeoutMs) });
}
