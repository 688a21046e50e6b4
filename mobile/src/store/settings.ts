import { DownloadQuality } from '@afterglow/core/catalogue/playback-contract';
import { z } from 'zod';
import { createStoredState } from './storedState';

export const useSettings = createStoredState(
  'settings',
  z.object({
    lastChannelId: z.string().nullable().catch(null),
    favouriteChannelIds: z.array(z.string()).catch([]),
    subtitleLanguage: z.string().nullable().catch(null),
    audioLanguage: z.string().nullable().catch(null),
    downloadQuality: DownloadQuality.catch('standard'),
    wifiOnlyDownloads: z.boolean().catch(true),
  }),
);

export const useIsFavourite = (channelId: string) =>
  useSettings((settings) => settings.favouriteChannelIds.includes(channelId));

export function toggleFavouriteChannel(channelId: string) {
  useSettings.setState(({ favouriteChannelIds: ids }) => ({
    favouriteChannelIds: ids.includes(channelId)
      ? ids.filter((id) => id !== channelId)
      : [...ids, channelId],
  }));
}
