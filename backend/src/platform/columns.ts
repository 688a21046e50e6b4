import { randomUUID } from 'node:crypto';
import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Ids are compared byte by byte, which indexes much faster than a language's collation. */
export const id = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const randomId = () => id().primaryKey().$defaultFn(randomUUID);

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
