import { t } from 'i18next';
import { ApiError, refusalCodeOf } from '../api/ApiError';

/** Words for the failures that any call can meet. Features word their own refusals first. */
export function describeFailure(error: unknown): string {
  if (error instanceof ApiError && error.failure !== 'refused')
    return t(`failure.${error.failure}`);
  const code = refusalCodeOf(error);
  switch (code) {
    case 'not_found':
    case 'too_many_requests':
    case 'sign_in_required':
    case 'other_equipment':
    case 'household_suspended':
      return t(`failure.${code}`);
    case 'session_expired':
      return t('failure.sign_in_required');
    default:
      return t('failure.other');
  }
}
