import { CHANNELS_CHANGED } from '@afterglow/backend/channels/lineup';
import { inNewEdition } from '@afterglow/backend/guide/edition';
import { announce } from '@afterglow/backend/platform/announcements';
import { sql } from 'drizzle-orm';

const NAMES = [
  'The Remarkably Long and Entirely True Account of the Lighthouse Keeper Who Rowed to Lisbon and Back',
  'Høyesterettsjustitiariusfullmektigassistentens hemmelighet',
  '真夜中の灯台守と消えた漁船の長い長い物語',
  'حكاية حارس المنارة الأخير',
  'Последний рейс',
];

const oneOf = (names, seed) =>
  sql`(${sql.param(names)}::text[])[1 + abs(hashtext(${sql.identifier(seed)}) % ${names.length})]`;

/** Gives everything a very long name or one in another script, and takes the artwork away. */
export const makeContentAwkward = ({ db }) =>
  inNewEdition(db, async (tx) => {
    await tx.execute(sql`update programs set title = ${oneOf([...NAMES, ''], 'title')}`);
    await tx.execute(
      sql`update titles set name = ${oneOf(NAMES, 'id')} || ' ' || arrival, poster = null, backdrop = null`,
    );
    await tx.execute(
      sql`update channels set name = name || ' International Extra HD', logo = null`,
    );
    await tx.execute(sql`update decoders set name = name || ' at the top of the stairs'`);
    await announce(tx, CHANNELS_CHANGED);
  });
