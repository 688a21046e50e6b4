import { endOf } from '@afterglow/core/catalogue/entitlements';
import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { HOUR, MINUTE } from '@afterglow/core/time';
import Clock from 'lucide-react-native/icons/clock';
import { Badge } from '../../components/Badge';
import { formatTimeLeft } from '../../i18n/format';

const ENDING_SOON_MS = 6 * HOUR;

/** Whole hours, then minutes. Near the end it rounds down, to promise no time that is not there. */
function roughly(left: number): number {
  if (left >= ENDING_SOON_MS) return Math.round(left / HOUR) * HOUR;
  return left - (left % (left >= HOUR ? HOUR : MINUTE));
}

export function TimeLeft({ rental, now }: { rental: Entitlement; now: number }) {
  const left = endOf(rental) - now;
  const soon = left < ENDING_SOON_MS;
  return (
    <Badge icon={Clock} tone={soon ? 'warning' : 'info'} label={formatTimeLeft(roughly(left))} />
  );
}
