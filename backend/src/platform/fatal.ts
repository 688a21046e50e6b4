import { withoutQueryParameters } from './logger';

/** Ends a command with a plain message in place of a stack trace. */
export function exitWith(thrown: unknown): never {
  const error = withoutQueryParameters(thrown);
  // Node reports a refused connection as one error for each address it tried.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  for (const cause of causes) console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
