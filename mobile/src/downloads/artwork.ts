import type { Device } from '../platform/device';
import type { StoredDownload } from '../store/downloads';
import { fetchUnlessStalled } from './transfer';

export const ARTWORK_KINDS = ['poster', 'backdrop'] as const;
export type ArtworkKind = (typeof ARTWORK_KINDS)[number];

export const artworkFile = (titleId: string, kind: ArtworkKind) => `${titleId}.${kind}.webp`;

/** A picture that cannot be had does not hold the film back; initials stand in for it. */
export async function keepArtwork(
  { files, backendUrl }: Device,
  { titleId, title, bytesDone }: StoredDownload,
  signal = new AbortController().signal,
) {
  for (const kind of ARTWORK_KINDS) {
    const name = artworkFile(titleId, kind);
    const path = title[`${kind}Url`];
    // Before the film has begun, a picture may have been cut off with the app.
    const isKept = bytesDone > 0 && (await files.sizeOf(name)) > 0;
    if (path === '' || isKept) continue;
    const request = { url: backendUrl + path, signal, onProgress: () => undefined };
    const answer = await fetchUnlessStalled(files, name, request).catch(() => null);
    if (answer?.status !== 200) await files.remove(name);
  }
}
