import type { LicensedDownload } from '@afterglow/core/catalogue/playback-contract';
import { clamp } from '@afterglow/core/numbers';
import { SECOND } from '@afterglow/core/time';
import type { FileFetch, Files } from '../platform/files';

// A dropped connection costs at most one piece: a twentieth of the film, within these bounds.
const PIECES = 20;
const SMALLEST_PIECE = 64_000;
const LARGEST_PIECE = 16_000_000;

// Android's file downloads have no read timeout of their own.
const STALL_MS = 30 * SECOND;

export const scratchOf = (localPath: string) => `${localPath}.piece`;

export async function fetchUnlessStalled(files: Files, name: string, request: FileFetch) {
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  let watchdog = setTimeout(abort, STALL_MS);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();
  try {
    return await files.fetchTo(name, {
      ...request,
      signal: transfer.signal,
      onProgress(bytes) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, STALL_MS);
        request.onProgress(bytes);
      },
    });
  } finally {
    clearTimeout(watchdog);
    request.signal.removeEventListener('abort', abort);
  }
}

/**
 * Carries on from what is on disk until the file is whole and has the right checksum. Each piece
 * lands in a scratch file first, because an error page would otherwise be written into the film.
 */
export async function transferFilm(
  files: Files,
  localPath: string,
  { url, bytesTotal, sha256 }: Pick<LicensedDownload, 'url' | 'bytesTotal' | 'sha256'>,
  { signal, onProgress }: Pick<FileFetch, 'signal' | 'onProgress'>,
) {
  const scratch = scratchOf(localPath);
  const pieceSize = clamp(Math.ceil(bytesTotal / PIECES), SMALLEST_PIECE, LARGEST_PIECE);

  async function addPiece(start: number): Promise<number> {
    const end = Math.min(start + pieceSize, bytesTotal);
    const { status, contentRange } = await fetchUnlessStalled(files, scratch, {
      url,
      headers: { Range: `bytes=${start}-${end - 1}` },
      signal,
      onProgress: (bytes) => onProgress(start + bytes),
    });
    const asAsked = status === 206 && contentRange === `bytes ${start}-${end - 1}/${bytesTotal}`;
    if (!asAsked || (await files.sizeOf(scratch)) !== end - start) {
      throw new Error(`A piece of the film did not arrive (status ${status})`);
    }
    await files.append(localPath, scratch);
    if ((await files.sizeOf(localPath)) !== end) throw new Error('A piece could not be written');
    return end;
  }

  let bytesDone = await files.sizeOf(localPath);
  try {
    while (bytesDone < bytesTotal) {
      onProgress(bytesDone);
      bytesDone = await addPiece(bytesDone);
    }
    if ((await files.sha256Of(localPath)) === sha256) return;
    await files.remove(localPath);
    bytesDone = 0;
    throw new Error('The film does not match its checksum');
  } finally {
    onProgress(bytesDone);
    await files.remove(scratch);
  }
}
