import { CHANNELS_CHANGED } from '@afterglow/backend/channels/lineup';
import { inNewEdition } from '@afterglow/backend/guide/edition';
import { announce } from '@afterglow/backend/platform/announcements';

const NAMES = [
  'The Remarkably Long and Entirely True Account of the Lighthouse Keeper Who Rowed to Lisbon and Back',
  'Høyesterettsjustitiariusfullmektigassistentens hemmelighet',
  '真夜中の灯台守と消えた漁船の長い長い物語',
  'حكاية حارس المنارة الأخير',
  'Последний рейс',
];

const pickedBy = (column) => `($1::text[])[1 + abs(hashtext(${column}) % cardinality($1::text[]))]`;

/** Gives everything a very long name or one in another script, and takes the artwork away. */
export async function makeContentAwkward({ db, pool }) {
  await pool.query(`update programs set title = ${pickedBy('title')}`, [[...NAMES, '']]);
  await pool.query(`update titles set name = ${pickedBy('id')} || ' ' || arrival`, [NAMES]);
  await pool.query(`
    update titles set poster = null, backdrop = null;
    update channels set name = name || ' International Extra HD', logo = null;
    update decoders set name = name || ' at the top of the stairs'`);
  await inNewEdition(db, (tx) => announce(tx, CHANNELS_CHANGED));
}
