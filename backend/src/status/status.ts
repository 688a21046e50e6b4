import { DAY, SECOND } from '@afterglow/core/time';
import { and, desc, eq, isNotNull, lt, lte, max, sql } from 'drizzle-orm';
import { channels } from '../channels/tables';
import { isOnline } from '../decoders/presence';
import { decoders } from '../decoders/tables';
import { programs } from '../guide/tables';
import { importHistory } from '../imports/history';
import { HAS_SEGMENTS } from '../origin/copy/archive';
import { countLivingNodes } from '../origin/copy/leases';
import { LEAD_TRACK } from '../origin/feed/layout';
import { feeds, segmentRuns } from '../origin/tables';
import { countJobsBehind } from '../platform/jobs';
import type { Storage } from '../platform/storage';
import { autoSwitches, isWaiting } from '../reminders/tables';

const toTenths = (value: number) => Math.max(0, Math.round(value * 10) / 10);

async function surveyChannels({ db, clock }: Storage) {
  const heardAt = db
    .select({ at: sql`${segmentRuns.cursor} -> 'heardAt'` })
    .from(segmentRuns)
    .where(
      and(eq(segmentRuns.channelId, channels.id), eq(segmentRuns.track, LEAD_TRACK), HAS_SEGMENTS),
    )
    .orderBy(desc(segmentRuns.firstSequence))
    .limit(1);
  const guideEnd = db
    .select({ end: max(programs.end) })
    .from(programs)
    .where(eq(programs.channelId, channels.id));
  const rows = await db
    .select({
      id: channels.id,
      number: channels.number,
      feedMode: channels.feedMode,
      fault: feeds.fault,
      heardAt: sql<number | null>`${heardAt}`,
      guideEnd: sql`coalesce(${guideEnd}, 'epoch')`.mapWith(programs.end),
    })
    .from(channels)
    .leftJoin(feeds, eq(feeds.channelId, channels.id))
    .orderBy(channels.number);

  const now = clock.now();
  return rows.map(({ heardAt, guideEnd, ...channel }) => {
    // A relayed feed is read only while it is watched, so it has no lag and its fault may be old.
    const isCopied = channel.feedMode === 'copy';
    return {
      ...channel,
      lagSec: isCopied && heardAt ? toTenths((now - heardAt) / SECOND) : null,
      guideDaysLeft: toTenths((guideEnd.getTime() - now) / DAY),
    };
  });
}

async function surveyGuideImports({ db }: Storage) {
  const { recent, lastGood } = await importHistory(db, 'guide');
  return {
    lastGoodAt: lastGood?.finishedAt ?? null,
    recent: recent.map(({ finishedAt, source, failure }) => ({ finishedAt, source, failure })),
  };
}

/** How the whole service is doing. Any node or command reads the same. */
export async function readStatus(storage: Storage) {
  const { db, media, clock } = storage;
  const now = new Date(clock.now());
  return {
    nodes: await countLivingNodes(db),
    channels: await surveyChannels(storage),
    guideImports: await surveyGuideImports(storage),
    decoders: {
      registered: await db.$count(decoders, isNotNull(decoders.credentialHash)),
      online: await db.$count(decoders, isOnline),
      awaitingPlan: await db.$count(decoders, lte(decoders.replanAt, now)),
    },
    lateAutoSwitches: await db.$count(autoSwitches, and(isWaiting, lt(autoSwitches.fireAt, now))),
    jobs: await countJobsBehind(db),
    disk: await media.space(),
  };
}

export type Status = Awaited<ReturnType<typeof readStatus>>;
