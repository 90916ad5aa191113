import pino, {type DestinationStream, type Logger} from 'pino';

/** Keeps only fields without user data: a PostgreSQL error's `detail`, for one, quotes the failing row. */
function serializeError(error: Error & {code?: string}): object {
  return {type: error.name, message: error.message, code: error.code, stack: error.stack};
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({sync: false}),
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
