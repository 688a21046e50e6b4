import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Drizzle's messages quote the query's parameters, which may be secret; the driver's do not. */
export function withoutQueryParameters(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function describeError(thrown: unknown) {
  const error = withoutQueryParameters(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Log errors under the key `err`, which keeps only their name, code, message and stack. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
