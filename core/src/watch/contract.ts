import { z } from 'zod';
import { Id, typedText } from '../api/fields';
import { defineRoute } from '../api/route';

export const listWatchLogos = defineRoute({
  method: 'get',
  path: '/watch/logos',
  summary: 'Channel logos that are small enough to travel inside a message to a watch',
  access: 'anyone',
  query: z.object({ channels: typedText(1000).describe('Comma-separated channel ids') }),
  response: z.array(z.object({ channelId: Id, png: z.base64() })),
});
