import { libraryAt } from '@afterglow/core/catalogue/entitlements';
import type { Entitlement } from '@afterglow/core/catalogue/sales-contract';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { orNotFound } from '../platform/refusal';
import { entitlements, titles, type EntitlementRow, type TitleRow } from './tables';
import { toTitle } from './titles';

export function toEntitlement(row: EntitlementRow, title: TitleRow): Entitlement {
  return {
    ...row,
    acquiredAt: row.acquiredAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    title: toTitle(title),
  };
}

async function select(db: Database, householdId: string, condition: SQL | undefined) {
  const rows = await db
    .select()
    .from(entitlements)
    .innerJoin(titles, eq(titles.id, entitlements.titleId))
    .where(and(eq(entitlements.householdId, householdId), condition))
    .orderBy(entitlements.acquiredAt);
  return rows.map((row) => toEntitlement(row.entitlements, row.titles));
}

export async function libraryOf(db: Database, householdId: string, now: number) {
  const running = or(isNull(entitlements.expiresAt), gt(entitlements.expiresAt, new Date(now)));
  return libraryAt(await select(db, householdId, running), now);
}

/** Every rental and purchase of one title, ended ones too, oldest first. */
export const historyOf = (db: Database, householdId: string, titleId: string) =>
  select(db, householdId, eq(entitlements.titleId, titleId));

export async function findEntitlement(db: Database, householdId: string, id: string) {
  const [entitlement] = await select(db, householdId, eq(entitlements.id, id));
  return orNotFound(entitlement, 'purchase');
}
