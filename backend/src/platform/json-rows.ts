import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { onlyRow, type Database } from './database';

// Thousands of rows travel several times quicker as one JSON value than cell by cell.
// Their instants are epoch milliseconds.

type Columns<Row> = Record<keyof Row & string, PgColumn>;

const isInstant = (column: PgColumn) => column.getSQLType().startsWith('timestamp');

const listOf = (
  columns: Record<string, PgColumn>,
  write: (field: string, column: PgColumn) => SQL,
) =>
  sql.join(
    Object.entries(columns).map(([field, column]) => write(field, column)),
    sql`, `,
  );

/** `selection` is whatever follows "where". */
export async function selectRows<Row>(
  db: Database,
  table: PgTable,
  columns: Columns<NoInfer<Row>>,
  selection: SQL | undefined,
): Promise<Row[]> {
  const cells = listOf(columns, (field, column) => {
    const value = isInstant(column) ? sql`(date_part('epoch', ${column}) * 1000)::bigint` : column;
    return sql`${value} as ${sql.identifier(field)}`;
  });
  const { rows } = await db.execute<{ found: Row[] | null }>(
    sql`select json_agg(found) as found from (select ${cells} from ${table} where ${selection}) found`,
  );
  return onlyRow(rows).found ?? [];
}

/** Adds the rows, or replaces these columns of those whose id is taken. */
export async function upsertRows<Field extends string>(
  db: Database,
  table: PgTable,
  columns: Record<Field, PgColumn>,
  rows: Record<NoInfer<Field> | 'id', unknown>[],
) {
  const name = (field: string) => sql`${sql.identifier(toSnakeCase(field))}`;
  const names = listOf(columns, name);
  const types = listOf(columns, (field, column) => {
    const type = isInstant(column) ? 'double precision' : column.getSQLType();
    return sql`${sql.identifier(field)} ${sql.raw(type)}`;
  });
  const values = listOf(columns, (field, column) => {
    const given = sql`${sql.identifier(field)}`;
    return isInstant(column) ? sql`to_timestamp(${given} / 1000)` : given;
  });
  const newValues = listOf(columns, (field) => sql`excluded.${name(field)}`);
  await db.execute(sql`
    insert into ${table} (${names})
    select ${values} from json_to_recordset(${JSON.stringify(rows)}) as given(${types})
    on conflict (id) do update set (${names}) = (${newValues})`);
}
