import type { Warned } from '../imports/warnings';

const SHOWN_PER_KIND = 3;

/** The first few warnings of each kind, and how many more there are. */
export function describeWarnings({ warnings, warningCounts }: Warned): string[] {
  return Object.entries(warningCounts).flatMap(([kind, count]) => [
    '',
    `${kind}: ${count}`,
    ...warnings
      .filter((warning) => warning.kind === kind)
      .slice(0, SHOWN_PER_KIND)
      .map(({ message }) => `  ${message}`),
    ...(count > SHOWN_PER_KIND ? [`  and ${count - SHOWN_PER_KIND} more`] : []),
  ]);
}
