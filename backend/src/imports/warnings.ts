import { detached, oneLine } from './text';

const MAX_LISTED_PER_KIND = 100;
const MAX_MESSAGE_LENGTH = 300;

/** Something that an import skipped or repaired. */
interface Warning {
  kind: string;
  message: string;
}

export interface Warned {
  warnings: Warning[];
  /** By kind, including those beyond what `warnings` lists. */
  warningCounts: Record<string, number>;
}

export type Warn = (kind: string, message: string) => void;

export function collectWarnings(): [Warned, Warn] {
  const warned: Warned = { warnings: [], warningCounts: {} };
  const warn: Warn = (kind, message) => {
    const count = (warned.warningCounts[kind] ?? 0) + 1;
    warned.warningCounts[kind] = count;
    if (count > MAX_LISTED_PER_KIND) return;
    warned.warnings.push({ kind, message: detached(oneLine(message, MAX_MESSAGE_LENGTH)) });
  };
  return [warned, warn];
}
