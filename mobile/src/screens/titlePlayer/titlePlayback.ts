import { getTitleStream } from '@afterglow/core/catalogue/playback-contract';
import { SECOND } from '@afterglow/core/time';
import { createStore } from 'zustand';
import { refusalCodeOf } from '../../api/ApiError';
import type { Basics } from '../../app/services';
import { isLicensed } from '../../downloads/licenses';
import type { VideoSource } from '../../platform/video';
import { createPlayback, type Fault } from '../../player/playback';
import { findDownload } from '../../store/downloads';
import { findPosition, usePositions } from '../../store/positions';

const MOST_DECODER_FAULTS = 2;

/** Why the title cannot play until the viewer does something. */
export type Obstacle = 'notEntitled' | 'signIn' | 'locked' | 'unreachable' | 'unplayable';

export type TitlePlayback = ReturnType<typeof createTitlePlayback>;

/** Plays a film or an episode from its saved position: the download if there is one, else a stream. */
export function createTitlePlayback(basics: Basics, titleId: string) {
  const facts = createStore(() => ({
    durationMs: 0,
    ended: false,
    obstacle: null as Obstacle | null,
  }));
  const isDownloaded = () => findDownload(titleId)?.state === 'done';
  // Kept across faults: a rental that has expired meanwhile may finish, but gets no new address.
  let source: VideoSource | undefined;

  async function findSource(): Promise<VideoSource> {
    const download = findDownload(titleId);
    if (download && isDownloaded() && (await isLicensed(basics, titleId))) {
      return { uri: await basics.device.files.uriOf(download.localPath), format: 'mp4' };
    }
    const { url } = await basics.api.call(getTitleStream, { params: { id: titleId } });
    return { uri: url, format: 'hls' };
  }

  function obstacleIn(error: unknown): Obstacle {
    const code = refusalCodeOf(error);
    if (code === 'sign_in_required' || code === 'session_expired') return 'signIn';
    if (code === 'not_entitled' || code === 'not_found') return 'notEntitled';
    return isDownloaded() ? 'locked' : 'unreachable';
  }

  function giveUp(obstacle: Obstacle): never {
    playback.stop();
    facts.setState({ obstacle });
    throw new Error(obstacle);
  }

  async function locate(fault: Fault | null): Promise<{ source: VideoSource }> {
    await usePositions.loaded;
    const { position, faults } = playback.store.getState();
    if (fault === 'decoder' && faults > MOST_DECODER_FAULTS) giveUp('unplayable');
    if (!source || fault === 'refused' || isDownloaded()) {
      source = await findSource().catch((error: unknown) => giveUp(obstacleIn(error)));
    }
    const startSec = position === null ? findPosition(titleId)?.positionSec : position / SECOND;
    return { source: { ...source, startSec } };
  }

  const playback = createPlayback({
    locate,
    positionOf({ positionSec, seekableSec }) {
      if (seekableSec > 0) facts.setState({ durationMs: seekableSec * SECOND });
      return positionSec * SECOND;
    },
  });

  function start() {
    if (facts.getState().ended) playback.store.setState({ position: 0, paused: false });
    facts.setState({ ended: false, obstacle: null });
    source = undefined;
    playback.start();
  }

  function end() {
    playback.store.setState({ position: facts.getState().durationMs });
    playback.stop();
    facts.setState({ ended: true });
  }

  return { playback, facts, start, end };
}
