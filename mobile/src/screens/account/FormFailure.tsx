import { t } from 'i18next';
import { refusalCodeOf, refusalIn } from '../../api/ApiError';
import { InlineNotice } from '../../components/InlineNotice';
import { describeFailure } from '../../i18n/describeFailure';

export function describeAccountFailure(error: unknown): string {
  const code = refusalCodeOf(error);
  if (code === 'wrong_credentials' || code === 'wrong_code' || code === 'mail_unavailable') {
    return t(`failure.${code}`, { ns: 'account' });
  }
  const waitSec = refusalIn(error)?.retryAfterSec;
  return typeof waitSec === 'number'
    ? t('failure.wait', { ns: 'account', minutes: Math.ceil(waitSec / 60) })
    : describeFailure(error);
}

export function FormFailure({ error }: { error: Error | null }) {
  return error && <InlineNotice tone="error" message={describeAccountFailure(error)} />;
}
