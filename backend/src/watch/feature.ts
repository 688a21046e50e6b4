import { listWatchLogos } from '@afterglow/core/watch/contract';
import { LRUCache } from 'lru-cache';
import type { Lineup } from '../channels/lineup';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { readThumbnail } from '../platform/images';

/** 24 points on a screen with two pixels to the point. */
const LOGO_PIXELS = 48;

export function watchFeature({ media }: Platform, lineup: Lineup): Feature {
  const thumbnails = new LRUCache<string, Buffer>({
    max: 2000,
    fetchMethod: (name) => readThumbnail(media, name, LOGO_PIXELS),
  });

  async function logoOf(channelId: string) {
    const name = lineup.get(channelId)?.logo;
    const png = name && (await thumbnails.fetch(name));
    return png ? [{ channelId, png: png.toString('base64') }] : [];
  }

  return {
    routes: [
      handle(listWatchLogos, async ({ query }) => {
        const channelIds = new Set(query.channels.split(','));
        return (await Promise.all([...channelIds].map(logoOf))).flat();
      }),
    ],
  };
}
