import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { DownloadQuality } from '@afterglow/core/catalogue/playback-contract';
import { DAY } from '@afterglow/core/time';
import { and, eq, isNull, lt, notExists } from 'drizzle-orm';
import type { Database } from '../platform/database';
import type { MediaStore } from '../platform/media-store/media-store';
import type { Storage } from '../platform/storage';
import { titles, videos, type VideoRow } from './tables';

// A grant opens a whole folder, so the MP4s are kept apart from what a rental may read.
const videoFolder = (videoId: string) => `videos/${videoId}`;
export const streamFolder = (videoId: string) => `${videoFolder(videoId)}/stream`;
export const downloadFolder = (videoId: string) => `${videoFolder(videoId)}/download`;

export const downloadFile = (quality: DownloadQuality) => `${quality}.mp4`;

/** Longer than any grant, so that no running stream loses its files. */
const KEEP_UNUSED_MS = 2 * DAY;

export async function sha256Of(content: Readable): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(content, hash);
  return hash.digest('hex');
}

export async function findVideo(db: Database, id: string): Promise<VideoRow | undefined> {
  const [video] = await db.select().from(videos).where(eq(videos.id, id));
  return video;
}

/** Finds a video for a title that is about to use it, and calls off its removal. */
export async function reuseVideo(db: Database, id: string): Promise<VideoRow | undefined> {
  const [video] = await db
    .update(videos)
    .set({ unusedSince: null })
    .where(eq(videos.id, id))
    .returning();
  return video;
}

async function measureDownload(media: MediaStore, videoId: string, quality: DownloadQuality) {
  const key = `${downloadFolder(videoId)}/${downloadFile(quality)}`;
  const sha256 = await sha256Of(await media.stream(key));
  return { bytesTotal: (await media.size(key)) ?? 0, sha256 };
}

/** Makes a video usable once its stream and download folders are filled. */
export async function registerVideo({ db, media }: Storage, id: string, durationSec: number) {
  const downloads = {
    standard: await measureDownload(media, id, 'standard'),
    high: await measureDownload(media, id, 'high'),
  };
  const video: VideoRow = { id, durationSec: Math.ceil(durationSec), downloads, unusedSince: null };
  await db.insert(videos).values(video).onConflictDoUpdate({ target: videos.id, set: video });
  return video;
}

/** Notes the videos that no title uses, and removes those that were noted long enough ago. */
export async function sweepUnusedVideos({ db, media, clock }: Storage) {
  const unused = notExists(db.select().from(titles).where(eq(titles.videoId, videos.id)));
  await db
    .update(videos)
    .set({ unusedSince: new Date(clock.now()) })
    .where(and(isNull(videos.unusedSince), unused));
  const removed = await db
    .delete(videos)
    .where(and(lt(videos.unusedSince, new Date(clock.now() - KEEP_UNUSED_MS)), unused))
    .returning({ id: videos.id });
  for (const { id } of removed) await media.removeFolder(videoFolder(id));
}
