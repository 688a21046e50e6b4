import { endOf } from '@afterglow/core/catalogue/entitlements';
import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { HOUR, MINUTE } from '@afterglow/core/time';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { formatDuration } from '../../i18n/format';

const ENDING_SOON_MS = 6 * HOUR;

export function TimeLeft({ rental, now }: { rental: Entitlement; now: number }) {
  const { t } = useTranslation('catalogue');
  const left = endOf(rental) - now;
  const soon = left < ENDING_SOON_MS;
  const time = formatDuration(soon ? Math.max(MINUTE, left) : Math.round(left / HOUR) * HOUR);
  return <Badge icon={Clock} tone={soon ? 'warning' : 'info'} label={t('timeLeft', { time })} />;
}
