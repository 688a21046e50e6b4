import type { Download } from './download';

/** Left free for the system, since Android counts some space that apps cannot use. */
export const SPACE_MARGIN = 200_000_000;

export interface Conditions {
  connection: 'wifi' | 'cellular' | 'none';
  wifiOnly: boolean;
  /** Of the account that is signed in, if any. */
  householdId: string | null;
}

function obstacleTo(download: Download, conditions: Conditions): Download['reason'] {
  if (conditions.connection === 'none') return 'network';
  if (conditions.householdId !== download.householdId) return 'sign-in';
  return conditions.wifiOnly && conditions.connection === 'cellular' ? 'wifi' : null;
}

const isWanted = ({ state, reason }: Download) =>
  state !== 'done' && state !== 'failed' && reason !== 'viewer';

/** Pauses what may not run, frees what may again, and keeps exactly one of those downloading. */
export function arrangeQueue<D extends Download>(downloads: D[], conditions: Conditions): D[] {
  const ready = downloads.filter((each) => isWanted(each) && !obstacleTo(each, conditions));
  const running = ready.find(({ state }) => state === 'downloading') ?? ready[0];

  return downloads.map((download) => {
    if (!isWanted(download)) return download;
    const reason = obstacleTo(download, conditions);
    const turn = download === running ? 'downloading' : 'queued';
    const state = reason ? 'paused' : turn;
    const unchanged = state === download.state && reason === download.reason;
    return unchanged ? download : { ...download, state, reason };
  });
}

/** Counts what the downloads that are already waiting have yet to write. */
export function hasRoomFor(bytes: number, freeBytes: number, downloads: Download[]): boolean {
  const promised = downloads
    .filter(({ state }) => state !== 'failed')
    .reduce((sum, { bytesTotal, bytesDone }) => sum + bytesTotal - bytesDone, 0);
  return bytes + promised + SPACE_MARGIN <= freeBytes;
}
