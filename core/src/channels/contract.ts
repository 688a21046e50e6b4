import { z } from 'zod';
import { ById, Id, Instant } from '../api/fields';
import { defineRoute } from '../api/route';

export const MAX_TIMESHIFT_HOURS = 3;

export const Channel = z
  .object({
    id: Id,
    name: z.string(),
    logoUrl: z.string().describe('A path on the backend; empty when the channel has no logo'),
    number: z.int(),
    group: z.string().nullable(),
    timeshiftHours: z.int().min(0).max(MAX_TIMESHIFT_HOURS),
    restartAllowed: z.boolean(),
    allowedHome: z.boolean(),
    allowedAway: z.boolean().describe('Plays away from home without sign-in'),
    homeOnly: z.boolean().describe('Never plays away from home'),
  })
  .meta({ id: 'Channel' });
export type Channel = z.infer<typeof Channel>;

export const ChannelStream = z
  .object({ channelId: Id, url: z.url(), expiresAt: Instant })
  .meta({ id: 'ChannelStream' });
export type ChannelStream = z.infer<typeof ChannelStream>;

const Stretch = z.object({ from: Instant, to: Instant }).meta({ id: 'Stretch' });

export const ChannelSignal = z
  .object({
    channelId: Id,
    live: z.boolean().describe('False while the feed delivers nothing; what is held still plays'),
    held: Stretch.nullable().describe('From the oldest picture in the window to the newest'),
    gaps: z.array(Stretch).describe('The parts of the held stretch that the feed never delivered'),
  })
  .meta({ id: 'ChannelSignal' });
export type ChannelSignal = z.infer<typeof ChannelSignal>;

export const listChannels = defineRoute({
  method: 'get',
  path: '/channels',
  summary: 'The channels that the caller may watch here, in number order',
  access: 'anyone',
  response: z.array(Channel),
});

export const listGuideChannels = defineRoute({
  method: 'get',
  path: '/guide/channels',
  summary: 'Every channel, whether or not the caller may watch it here',
  access: 'anyone',
  response: z.array(Channel),
});

export const getChannelStream = defineRoute({
  method: 'get',
  path: '/channels/{id}/stream',
  summary: "A signed address for the channel's HLS stream",
  access: 'anyone',
  params: ById,
  response: ChannelStream,
  refusals: ['not_found', 'channel_not_allowed'],
});

export const listChannelStreams = defineRoute({
  method: 'get',
  path: '/streams',
  summary: 'Signed addresses for all allowed channels, so that a channel change needs no call',
  access: 'anyone',
  response: z.array(ChannelStream),
});

export const getChannelSignal = defineRoute({
  method: 'get',
  path: '/channels/{id}/signal',
  summary: "Whether the channel's feed is alive, and which stretch of it can be played",
  access: 'anyone',
  params: ById,
  response: ChannelSignal,
  refusals: ['not_found', 'channel_not_allowed'],
});
