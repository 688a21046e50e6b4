import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { hasRoomFor } from '@afterglow/core/downloads/queue';
import { focusManager } from '@tanstack/react-query';
import type { Basics } from '../app/services';
import { findDownload, useDownloads, type StoredDownload } from '../store/downloads';
import { isInContact, signedInHousehold, useSession, type Session } from '../store/session';
import { useSettings } from '../store/settings';
import type { TitleCard } from '../store/titleCard';
import { ARTWORK_KINDS, artworkFile, keepArtwork } from './artwork';
import { fetchLicense, forgetLicense, isDueForRenewal } from './licenses';
import { startRunner } from './runner';
import { scratchOf } from './transfer';

export interface DownloadService {
  add(titleId: string, title: TitleCard, purchase: Entitlement): Promise<'added' | 'no-space'>;
  pause(id: string): Promise<void>;
  /** Also retries a failed download. */
  resume(id: string): Promise<void>;
  remove(download: StoredDownload): Promise<void>;
}

const householdInContact = (session: Session) =>
  isInContact(session) ? signedInHousehold(session) : null;

export function startDownloads(basics: Basics): DownloadService {
  const { files } = basics.device;
  const runner = startRunner(basics);

  /** Fetches again whatever a finished download lacks on disk, and renews licences. */
  async function reconcile() {
    const { report, amend } = await runner;
    for (const download of useDownloads.getState().downloads) {
      const { id, titleId, state, localPath, bytesTotal, householdId } = download;
      if (state !== 'done') continue;
      if ((await files.sizeOf(localPath)) !== bytesTotal) report(id, { type: 'lost' });
      if (householdId !== householdInContact(useSession.getState())) continue;
      if (isDueForRenewal(download, basics.clock.now())) {
        const renewed = await fetchLicense(basics, download).catch(() => null);
        if (renewed) amend(id, { licenseExpiresAt: renewed.license.expiresAt });
      }
      if (findDownload(titleId)?.state === 'done') await keepArtwork(basics.device, download);
    }
  }

  void reconcile();
  focusManager.subscribe((focused) => void (focused && reconcile()));
  basics.clock.onJump(reconcile);
  useSession.subscribe((session, before) => {
    if (householdInContact(session) !== householdInContact(before)) void reconcile();
  });

  return {
    async add(titleId, title, { id: entitlementId, householdId }) {
      const { change, amend } = await runner;
      const quality = useSettings.getState().downloadQuality;
      const wanted = { titleId, title, entitlementId, quality };
      const { bytesTotal, sha256, license } = await fetchLicense(basics, wanted);
      const free = await files.freeBytes();
      const ownership = { entitlementId, householdId, licenseExpiresAt: license.expiresAt };
      const kept = findDownload(titleId);
      if (kept) {
        // Another household that uses this phone may have fetched the same film.
        amend(kept.id, ownership);
        return 'added';
      }
      if (free !== null && !hasRoomFor(bytesTotal, free, useDownloads.getState().downloads)) {
        await forgetLicense(basics, titleId);
        return 'no-space';
      }
      const download: StoredDownload = {
        ...wanted,
        ...ownership,
        id: titleId,
        state: 'queued',
        reason: null,
        failures: 0,
        bytesTotal,
        bytesDone: 0,
        sha256,
        localPath: `${titleId}.mp4`,
      };
      change((downloads) => [...downloads, download]);
      return 'added';
    },
    pause: async (id) => (await runner).report(id, { type: 'pause' }),
    resume: async (id) => (await runner).report(id, { type: 'resume' }),
    async remove({ id, titleId, localPath }) {
      const { halt, change } = await runner;
      await halt(id);
      // The entry goes last, so that an interrupted removal leaves no file that nothing lists.
      const pictures = ARTWORK_KINDS.map((kind) => artworkFile(titleId, kind));
      for (const name of [localPath, scratchOf(localPath), ...pictures]) await files.remove(name);
      await forgetLicense(basics, titleId);
      change((downloads) => downloads.filter((download) => download.id !== id));
    },
  };
}
