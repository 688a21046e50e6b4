import { Readable } from 'node:stream';
import type { ListedAiring, StoredAiring } from '@afterglow/core/guide/airing';
import { GUIDE_REACH_DAYS } from '@afterglow/core/guide/contract';
import { reviseChannel } from '@afterglow/core/guide/revision';
import { DAY, MINUTE, toIso } from '@afterglow/core/time';
import { lte } from 'drizzle-orm';
import type pg from 'pg';
import { channels, type ChannelRow } from '../../channels/tables';
import type { Warn } from '../../imports/warnings';
import type { Database } from '../../platform/database';
import { Refusal } from '../../platform/refusal';
import type { Storage } from '../../platform/storage';
import { enqueueGuideFollowUps } from '../follow-ups';
import { programs } from '../tables';
import { mapChannels } from './channel-mapping';
import type { GuideFile, ReadOptions } from './guide-file';
import { loadIdentities } from './identities';
import { createProgramWriter } from './program-writer';
import { storedOn } from './stored-airings';

/** The guide's first day is shown from its midnight, so one more day is kept than it reaches. */
const KEPT_MS = (GUIDE_REACH_DAYS + 1) * DAY;

interface Import extends Pick<ReadOptions, 'onProgress'> {
  storage: Storage;
  guide: GuideFile;
  warn: Warn;
}

interface Pair {
  guideId: string;
  targets: ChannelRow[];
}

/** Gives the results in order, while the next few are already on their way. */
const loadingAhead = <Item, Loaded>(
  items: Item[],
  load: (item: Item) => Promise<Loaded>,
): AsyncIterable<Loaded> => Readable.from(items).map(load, { concurrency: 3 });

const shifted = (airings: ListedAiring[], by: number) =>
  by === 0
    ? airings
    : airings.map((airing) => ({ ...airing, start: airing.start + by, end: airing.end + by }));

/** Which of our channels each of the guide's fills. Reports those left over on either side. */
async function pairChannels(tx: Database, { guide, warn }: Import) {
  const ours = await tx.select().from(channels).orderBy(channels.number);
  const mapped = mapChannels(ours, guide);
  const pairs = guide.idsWithPrograms.flatMap((guideId) => {
    const targets = mapped.get(guideId);
    if (!targets)
      warn(
        'unknown-channel',
        `Channel ${guideId} is not in the line-up, so its programs were skipped`,
      );
    mapped.delete(guideId);
    return targets ? { guideId, targets } : [];
  });
  for (const { id, name } of [...mapped.values()].flat()) {
    warn('not-covered', `${name} (${id}) has no programs in this guide and keeps those it had`);
  }
  if (pairs.length > 0) return pairs;
  throw new Refusal(
    'invalid_request',
    `None of the guide's channels, such as "${guide.idsWithPrograms[0]}", is in the line-up. ` +
      'Import the line-up first, or use "channels set ID --guide-id".',
  );
}

/** Revises every channel that the guide covers. `connection` is the transaction's own. */
export async function applyGuide(tx: Database, connection: pg.PoolClient, work: Import) {
  const { storage, guide, warn } = work;
  const pairs = await pairChannels(tx, work);
  const identities = await loadIdentities(tx);
  const writer = createProgramWriter(connection);
  const counts = { added: 0, changed: 0, removed: 0, unchanged: 0, tooOld: 0, channels: 0 };
  const changedChannels: string[] = [];

  // Whoever imports a wholly old guide means to look at it, so nothing of it is dropped.
  const weekAgo = storage.clock.now() - KEPT_MS;
  const isHistoric = guide.latestMoment <= weekAgo;
  if (guide.latestMoment < storage.clock.now()) {
    warn(
      'outdated',
      `This guide ended at ${toIso(guide.latestMoment)}, so it has nothing that is on now or later`,
    );
  }

  // Other writers are waiting their turn, so a second connection sees the same programs.
  const load = ({ guideId, targets }: Pair) =>
    Promise.all([
      guide.airingsOn(guideId),
      Promise.all(
        targets.map(async (target) => ({
          ...target,
          stored: await storedOn(storage.db, target.id),
        })),
      ),
    ]);

  async function revise(listed: ListedAiring[], target: ChannelRow & { stored: StoredAiring[] }) {
    const { id, guideShiftMin, stored } = target;
    const airings = shifted(listed, guideShiftMin * MINUTE).filter(
      ({ end }) => isHistoric || end > weekAgo,
    );
    const revision = reviseChannel(stored, airings, identities.on(id));
    await writer.add(id, revision);

    const { added, changed, removed, unchanged } = revision;
    counts.added += added.length;
    counts.changed += changed.length;
    counts.removed += removed.length;
    counts.unchanged += unchanged;
    counts.tooOld += listed.length - airings.length;
    counts.channels++;
    if (added.length + changed.length + removed.length > 0) changedChannels.push(id);
  }

  try {
    for await (const [listed, targets] of loadingAhead(pairs, load)) {
      work.onProgress?.(`Stored ${counts.channels} channels`);
      for (const target of targets) await revise(listed, target);
    }
  } finally {
    await writer.finish();
  }
  await identities.save();
  if (!isHistoric) await tx.delete(programs).where(lte(programs.end, new Date(weekAgo)));
  if (changedChannels.length > 0) await enqueueGuideFollowUps(tx, changedChannels);

  const missingLogos = pairs.flatMap(({ guideId, targets }) => {
    const url = guide.declared.get(guideId)?.logoUrl;
    return targets.flatMap(({ id, logo }) => (url && !logo ? { id, url } : []));
  });
  return { counts, missingLogos };
}
