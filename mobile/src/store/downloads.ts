import { Download } from '@afterglow/core/downloads/download';
import { z } from 'zod';
import { createStoredState, listOfReadable } from './storedState';
import { TitleCard } from './titleCard';

const StoredDownload = Download.extend({ title: TitleCard });
export type StoredDownload = z.infer<typeof StoredDownload>;

/** Written by the download service alone. */
export const useDownloads = createStoredState(
  'downloads',
  z.object({
    downloads: listOfReadable(StoredDownload),
    /** The latest time that the app has known, so that turning the clock back renews no licence. */
    latestSeen: z.number().catch(0),
  }),
);

export const findDownload = (titleId: string, { downloads } = useDownloads.getState()) =>
  downloads.find((download) => download.titleId === titleId);

export const useDownload = (titleId: string) =>
  useDownloads((state) => findDownload(titleId, state));

/** The time by which licences are judged. */
export const licenseTime = (now: number, { latestSeen } = useDownloads.getState()) =>
  Math.max(now, latestSeen);
