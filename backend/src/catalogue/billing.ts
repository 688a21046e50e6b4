import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { toDecimal } from '@afterglow/core/catalogue/money';
import { TZDate } from '@date-fns/tz';
import { stringify } from 'csv-stringify';
import { and, eq, lt, sql } from 'drizzle-orm';
import { households } from '../context/tables';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { charges, entitlements } from './tables';

const PAGE_LENGTH = 5000;

const COLUMNS = {
  chargeId: charges.id,
  chargedAt: charges.chargedAt,
  household: households.reference,
  type: entitlements.type,
  titleId: entitlements.titleId,
  title: charges.titleName,
  amount: charges.amount,
  currency: charges.currency,
};

interface Period {
  from: Date;
  until: Date;
}

export function monthIn(month: string, timeZone: string): Period {
  const [, year, number] = /^(2\d{3})-(0?[1-9]|1[0-2])$/.exec(month) ?? [];
  if (!year) throw new Refusal('invalid_request', 'Give the month as YYYY-MM, such as 2027-01');
  const firstOf = (index: number) => new Date(+new TZDate(Number(year), index, 1, timeZone));
  const from = firstOf(Number(number) - 1);
  if (Number.isNaN(+from)) throw new Refusal('invalid_request', `Unknown time zone: ${timeZone}`);
  return { from, until: firstOf(Number(number)) };
}

/** Oldest first, read a page at a time so that a month of any size fits in memory. */
export async function* chargesIn(db: Database, { from, until }: Period) {
  let last: { chargedAt: Date; chargeId: string } | undefined = { chargedAt: from, chargeId: '' };
  while (last) {
    const afterLast = sql`(${charges.chargedAt}, ${charges.id}) > (${last.chargedAt}, ${last.chargeId})`;
    const page = await selectPage(db, and(afterLast, lt(charges.chargedAt, until)));
    for (const charge of page) {
      const amount = toDecimal(charge.amount, charge.currency);
      yield { ...charge, chargedAt: charge.chargedAt.toISOString(), amount };
    }
    last = page[PAGE_LENGTH - 1];
  }
}

const selectPage = (db: Database, condition: ReturnType<typeof and>) =>
  db
    .select(COLUMNS)
    .from(charges)
    .innerJoin(entitlements, eq(entitlements.id, charges.entitlementId))
    .innerJoin(households, eq(households.id, entitlements.householdId))
    .where(condition)
    .orderBy(charges.chargedAt, charges.id)
    .limit(PAGE_LENGTH);

/** A spreadsheet opens it with its accents intact, and takes no name for a formula. */
export function writeBillingCsv(db: Database, period: Period, destination: Writable) {
  const csv = stringify({
    header: true,
    columns: Object.keys(COLUMNS),
    bom: true,
    escape_formulas: true,
    // Where the list separator is a semicolon, an unquoted one would start a cell of its own.
    quoted_match: /[;\t\r\n]/,
  });
  return pipeline(chargesIn(db, period), csv, destination);
}
