import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

// A statement takes 65,535 parameters at most, and is slow to build long before that.

/** `inArray` for any number of values. */
export const isAnyOf = (column: PgColumn, values: string[]) =>
  sql`${column} = any(${sql.param(values)})`;

/** Any number of rows as a table to select from, sent as one array for each column. */
export function rowsOf<Key extends string>(
  alias: string,
  columns: Record<Key, PgColumn>,
  rows: Record<NoInfer<Key>, unknown>[],
) {
  const keys = Object.keys(columns) as Key[];
  const names = keys.map((key) => sql.identifier(toSnakeCase(key)));
  const arrays = keys.map((key) => {
    const column = columns[key];
    const values = rows.map((row) => (row[key] == null ? null : column.mapToDriverValue(row[key])));
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType().replace(/ COLLATE .*/, ''))}[]`;
  });
  return sql`unnest${arrays} as ${sql.identifier(alias)}${names}`;
}
