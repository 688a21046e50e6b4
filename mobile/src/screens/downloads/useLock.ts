import { MINUTE } from '@afterglow/core/time';
import { useNow } from '../../hooks/useNow';
import { licenseTime, useDownloads, type StoredDownload } from '../../store/downloads';
import { signedInHousehold, useSession } from '../../store/session';

/** Why a finished download will not play, as far as the list can tell. The player checks the licence. */
export function useLock({ state, householdId, licenseExpiresAt }: StoredDownload) {
  const ours = useSession(signedInHousehold) === householdId;
  const now = useNow(MINUTE);
  const judgedAt = useDownloads((stored) => licenseTime(now, stored));
  if (state !== 'done') return null;
  if (!ours) return 'signedOut';
  return licenseExpiresAt && Date.parse(licenseExpiresAt) > judgedAt ? null : 'expired';
}
