import { type DestinationStream, type Logger, pino } from 'pino';

/** pg puts the failing row in an error's `detail`, and the connection settings in its `client`. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

/** Writes JSON lines to standard output, or to `destination`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
