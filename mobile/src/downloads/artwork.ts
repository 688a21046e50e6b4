import type { Device } from '../platform/device';
import type { StoredDownload } from '../store/downloads';
import { fetchUnlessStalled } from './transfer';

export const ARTWORK_KINDS = ['poster', 'backdrop'] as const;
export type ArtworkKind = (typeof ARTWORK_KINDS)[number];

export const artworkFile = (titleId: string, kind: ArtworkKind) => `${titleId}.${kind}.webp`;

/** A picture that cannot be had does not hold the film back; initials stand in for it. */
export async function keepArtwork(
  { files, backendUrl }: Device,
  { titleId, title }: StoredDownload,
  signal: AbortSignal,
) {
  for (const kind of ARTWORK_KINDS) {
    const name = artworkFile(titleId, kind);
    const path = title[`${kind}Url`];
    if (path === '' || (await files.sizeOf(name)) > 0) continue;
    const request = { url: backendUrl + path, signal, onProgress: () => undefined };
    const answer = await fetchUnlessStalled(files, name, request).catch(() => null);
    if (answer?.status !== 200) await files.remove(name);
  }
}
