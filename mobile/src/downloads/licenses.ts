import { checkDownloadLicense, DOWNLOAD_LICENSE_MS } from '@afterglow/core/catalogue/license';
import { licenseDownload, LicensedDownload } from '@afterglow/core/catalogue/playback-contract';
import { HOUR } from '@afterglow/core/time';
import type { Basics } from '../app/services';
import { licenseTime, useDownloads, type StoredDownload } from '../store/downloads';
import { signedInHousehold, useSession } from '../store/session';

const KeptLicense = LicensedDownload.pick({ license: true, publicKey: true });

const secretName = (titleId: string) => `license.${titleId}`;

type Wanted = Pick<StoredDownload, 'titleId' | 'entitlementId' | 'quality' | 'title'>;

/** Gets a fresh licence into the keychain, along with a fresh address for the file. */
export async function fetchLicense({ api, device }: Basics, wanted: Wanted, signal?: AbortSignal) {
  const { titleId, entitlementId, quality, title } = wanted;
  const licensed = await api.call(licenseDownload, {
    params: { entitlementId },
    body: { quality, episodeId: title.seriesId ? titleId : undefined },
    signal,
  });
  await device.secrets.write(secretName(titleId), JSON.stringify(KeptLicense.parse(licensed)));
  // The server's word also corrects a phone whose clock once ran ahead.
  useDownloads.setState({ latestSeen: Date.parse(licensed.license.issuedAt) });
  return licensed;
}

/** A licence that is under an hour old is not worth a call. */
export const isDueForRenewal = ({ licenseExpiresAt }: StoredDownload, now: number) =>
  licenseExpiresAt === null ||
  Date.parse(licenseExpiresAt) - licenseTime(now) < DOWNLOAD_LICENSE_MS - HOUR;

export const forgetLicense = ({ device }: Basics, titleId: string) =>
  device.secrets.remove(secretName(titleId));

/** Whether the kept licence lets this download play now. Needs no network. */
export async function isLicensed({ device, clock }: Basics, titleId: string): Promise<boolean> {
  const kept = await device.secrets.read(secretName(titleId));
  if (kept === null) return false;
  const { license, publicKey } = KeptLicense.parse(JSON.parse(kept));
  const now = licenseTime(clock.now());
  useDownloads.setState({ latestSeen: now });
  const householdId = signedInHousehold(useSession.getState());
  return checkDownloadLicense(license, publicKey, { titleId, householdId, now }) === 'valid';
}
