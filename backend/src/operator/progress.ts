import { SECOND } from '@afterglow/core/time';

const CLEAR_LINE = '\r\x1b[K';
const LOGGED_EVERY_MS = 3 * SECOND;

/** Shows progress on one changing line of a terminal, and now and then in a log. */
export function withProgress<Result>(
  work: (onProgress: (step: string) => void) => Promise<Result>,
) {
  const { stderr } = process;
  if (stderr.isTTY) {
    return work((step) => stderr.write(CLEAR_LINE + step)).finally(() => stderr.write(CLEAR_LINE));
  }
  let loggedAt = performance.now();
  return work((step) => {
    if (performance.now() - loggedAt < LOGGED_EVERY_MS) return;
    loggedAt = performance.now();
    console.error(step);
  });
}
