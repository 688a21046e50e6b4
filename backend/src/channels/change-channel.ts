import { MAX_TIMESHIFT_HOURS } from '@afterglow/core/channels/contract';
import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import { inNewEdition } from '../guide/edition';
import { enqueueGuideFollowUps } from '../guide/follow-ups';
import { programs } from '../guide/tables';
import type { Source } from '../imports/source';
import { needsRemux } from '../origin/feed/needs-remux';
import { announce } from '../platform/announcements';
import { onlyRow, type Database } from '../platform/database';
import { parseOrRefuse, Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { CHANNELS_CHANGED } from './lineup';
import { storeLogo } from './logos';
import { MAX_CHANNEL_NUMBER, MAX_NAME_LENGTH } from './m3u';
import { channels, type ChannelRow } from './tables';

export const AWAY_RULES = ['open', 'signed-in', 'never'] as const;

const ChannelChanges = z
  .object({
    away: z.enum(AWAY_RULES),
    allowedHome: z.boolean(),
    timeshiftHours: z.int().min(0).max(MAX_TIMESHIFT_HOURS),
    restartAllowed: z.boolean(),
    number: z.int('Give a whole number').min(1).max(MAX_CHANNEL_NUMBER),
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    feedMode: z.enum(channels.feedMode.enumValues),
    guideId: z.string().trim().max(MAX_NAME_LENGTH),
    logo: z.custom<Source>(),
  })
  .partial();
export type ChannelChanges = z.infer<typeof ChannelChanges>;

export function awayRuleOf({ allowedAway, homeOnly }: ChannelRow): (typeof AWAY_RULES)[number] {
  if (allowedAway) return 'open';
  return homeOnly ? 'never' : 'signed-in';
}

/** By its id, or else by a guide id or name that only one channel has. */
export async function findChannel(db: Database, reference: string): Promise<ChannelRow> {
  const found = await db
    .select()
    .from(channels)
    .where(
      or(...[channels.id, channels.guideId, channels.name].map((column) => eq(column, reference))),
    );
  const channel = found.length === 1 ? found[0] : found.find(({ id }) => id === reference);
  if (channel) return channel;
  throw new Refusal(
    'not_found',
    `No channel has the id "${reference}". "channels list" shows the ids.`,
  );
}

/** A feed that does not answer just now is let through, and `status` tells how it then fares. */
async function demandRelayable(channel: ChannelRow) {
  if (await needsRemux(channel, new AbortController().signal).catch(() => false)) {
    throw new Refusal(
      'invalid_request',
      "This channel's feed is not HLS, so it can only be copied",
    );
  }
}

/** Later imports keep what is set here. Taking another channel's number swaps the two. */
export async function changeChannel(
  { db, media }: Storage,
  id: string,
  changes: ChannelChanges,
): Promise<ChannelRow> {
  const data = parseOrRefuse(ChannelChanges, changes);
  const given = Object.entries(data).flatMap(([field, value]) =>
    value === undefined ? [] : field,
  );
  if (given.length === 0) throw new Refusal('invalid_request', 'Name at least one thing to change');
  const { away, logo: picture, ...plain } = data;
  if (plain.feedMode === 'relay') await demandRelayable(await findChannel(db, id));
  const logo = picture === undefined ? undefined : await storeLogo(media, picture);

  return inNewEdition(db, async (tx) => {
    const channel = await findChannel(tx, id);
    if (plain.number) {
      await tx
        .update(channels)
        .set({ number: channel.number })
        .where(eq(channels.number, plain.number));
    }
    const rights = away && { allowedAway: away === 'open', homeOnly: away === 'never' };
    const pinned = [...new Set([...channel.pinned, ...given])];
    await announce(tx, CHANNELS_CHANGED);
    return onlyRow(
      await tx
        .update(channels)
        .set({ ...plain, ...rights, logo, pinned })
        .where(eq(channels.id, channel.id))
        .returning(),
    );
  });
}

/** Removes a channel and its listings. What was planned on it is told that they left the guide. */
export function withdrawChannel({ db }: Storage, id: string): Promise<ChannelRow> {
  return inNewEdition(db, async (tx) => {
    const channel = await findChannel(tx, id);
    await tx.delete(programs).where(eq(programs.channelId, channel.id));
    await tx.delete(channels).where(eq(channels.id, channel.id));
    await enqueueGuideFollowUps(tx, [channel.id]);
    await announce(tx, CHANNELS_CHANGED);
    return channel;
  });
}
