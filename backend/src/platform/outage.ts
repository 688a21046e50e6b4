import { withoutQueryParameters } from './logger';

/** The network's codes, and PostgreSQL's classes for a lost, overloaded or stopping server. */
const CODES = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P)/;

/** The driver gives these no code. */
const MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether a server that we depend on is away, so that trying again later may work. */
export function isOutage(thrown: unknown): boolean {
  const error = withoutQueryParameters(thrown);
  if (!(error instanceof Error)) return false;
  return ('code' in error && CODES.test(String(error.code))) || MESSAGES.test(error.message);
}
