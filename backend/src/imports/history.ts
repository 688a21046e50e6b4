import { and, desc, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import type { Database } from '../platform/database';
import type { Storage } from '../platform/storage';
import { causeOf, nameOf, type Source } from './source';
import { imports, type ImportRow } from './tables';

type Kind = ImportRow['kind'];

/** Good and failed imports are counted apart, so no run of failures hides the last good one. */
const KEPT = 10;

/** Runs an import and records how it went. */
export async function recordImport<Report extends object>(
  { db, clock, log }: Storage,
  kind: Kind,
  source: Source,
  run: () => Promise<Report>,
): Promise<Report> {
  async function record(outcome: { report: Report } | { failure: string }) {
    const alike = and(
      eq(imports.kind, kind),
      ('report' in outcome ? isNull : isNotNull)(imports.failure),
    );
    const newest = db
      .select({ id: imports.id })
      .from(imports)
      .where(alike)
      .orderBy(desc(imports.id))
      .limit(KEPT);
    try {
      await db
        .insert(imports)
        .values({ kind, source: nameOf(source), finishedAt: new Date(clock.now()), ...outcome });
      await db.delete(imports).where(and(alike, notInArray(imports.id, newest)));
    } catch (err) {
      log.warn({ err, kind }, "could not record an import's outcome");
    }
  }

  try {
    const report = await run();
    await record({ report });
    return report;
  } catch (error) {
    await record({ failure: causeOf(error) });
    throw error;
  }
}

/** `recent` is newest first. */
export async function importHistory(db: Database, kind: Kind) {
  const recent = await db
    .select()
    .from(imports)
    .where(eq(imports.kind, kind))
    .orderBy(desc(imports.id));
  return { recent, lastGood: recent.find(({ failure }) => failure === null) ?? null };
}
