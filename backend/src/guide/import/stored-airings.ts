import type { StoredAiring } from '@afterglow/core/guide/airing';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database';
import { selectRows } from '../../platform/json-rows';
import { programs } from '../tables';

const { channelId, ...airingColumns } = getTableColumns(programs);

/** In order of airing. */
export const storedOn = (db: Database, id: string) =>
  selectRows<StoredAiring>(
    db,
    programs,
    airingColumns,
    sql`${channelId} = ${id} order by ${programs.end}`,
  );
