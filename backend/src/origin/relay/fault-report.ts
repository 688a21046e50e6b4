import { isNull } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Storage } from '../../platform/storage';
import { FeedFault } from '../feed/client';
import { feeds } from '../tables';

/**
 * Gives a function that passes on a read of a relayed feed, and keeps its fault for the operator.
 * No viewer waits for that.
 */
export function createFaultReport({ db, log }: Storage, channelId: string, stopped: AbortSignal) {
  const inTurn = pLimit(1);
  let noted: { part: string; fault: string | null } | undefined;

  const save = (fault: string | null) =>
    db
      .insert(feeds)
      .values({ channelId, fault })
      // Once a node copies the channel, the fault is that node's to tell.
      .onConflictDoUpdate({
        target: feeds.channelId,
        set: { fault },
        setWhere: isNull(feeds.nodeId),
      })
      .catch((err: unknown) => log.warn({ err }, "could not note the feed's state"));

  /** A fault stands until the part that had it is read again. */
  function note(part: string, fault: string | null) {
    const isNews = fault !== noted?.fault && (!noted?.fault || noted.part === part);
    if (!isNews || stopped.aborted) return;
    noted = { part, fault };
    void inTurn(save, fault);
  }

  return async <Result>(part: string, read: Promise<Result>) => {
    try {
      const result = await read;
      note(part, null);
      return result;
    } catch (error) {
      if (error instanceof FeedFault) note(part, error.message);
      throw error;
    }
  };
}
