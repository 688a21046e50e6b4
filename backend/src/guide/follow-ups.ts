import { z } from 'zod';
import type { Database } from '../platform/database';
import { defineJob, enqueue } from '../platform/jobs';

const payload = z.object({ channelIds: z.array(z.string()) });

export const recordingsFollowGuide = defineJob({ name: 'recordings_follow_guide', payload });

export const switchesFollowGuide = defineJob({ name: 'switches_follow_guide', payload });

/** Call inside the transaction that changed these channels' programs. */
export async function enqueueGuideFollowUps(db: Database, channelIds: string[]) {
  await enqueue(db, switchesFollowGuide, { channelIds });
  await enqueue(db, recordingsFollowGuide, { channelIds });
}
