import type { DownloadEvent } from '@afterglow/core/downloads/download';
import { hasRoomFor } from '@afterglow/core/downloads/queue';
import { SECOND } from '@afterglow/core/time';
import type { Basics } from '../app/services';
import type { StoredDownload } from '../store/downloads';
import { keepArtwork } from './artwork';
import { fetchLicense } from './licenses';
import { transferFilm } from './transfer';

const RETRY_PAUSES_MS = [0, SECOND, 4 * SECOND, 12 * SECOND];

interface Progress {
  signal: AbortSignal;
  report(event: DownloadEvent): void;
  amend(change: Partial<StoredDownload>): void;
}

const pause = (ms: number | undefined, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    setTimeout(resolve, ms);
    signal.addEventListener('abort', () => resolve());
  });

/** One try at finishing a download. It reports how it ended, and never rejects. */
export async function attemptDownload(
  basics: Basics,
  download: StoredDownload,
  { signal, report, amend }: Progress,
) {
  const { files } = basics.device;
  let { bytesDone } = download;

  async function isOutOfSpace() {
    const free = await files.freeBytes().catch(() => null);
    return free !== null && !hasRoomFor(download.bytesTotal - bytesDone, free, []);
  }

  try {
    await pause(RETRY_PAUSES_MS[download.failures], signal);
    if (await isOutOfSpace()) return report({ type: 'failure', reason: 'space' });

    const licensed = await fetchLicense(basics, download, signal);
    const { bytesTotal, sha256, license } = licensed;
    const operatorReplacedVideo = sha256 !== download.sha256;
    if (operatorReplacedVideo) await files.remove(download.localPath);
    amend({ bytesTotal, sha256, licenseExpiresAt: license.expiresAt });

    await keepArtwork(basics.device, download, signal);
    await transferFilm(files, download.localPath, licensed, {
      signal,
      onProgress: (bytes) => report({ type: 'progress', bytesDone: (bytesDone = bytes) }),
    });
    report({ type: 'verified' });
  } catch {
    report({ type: 'failure', reason: (await isOutOfSpace()) ? 'space' : 'transfer' });
  }
}
