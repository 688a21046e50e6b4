import { Id } from '@afterglow/core/api/fields';
import { TITLE_KINDS } from '@afterglow/core/catalogue/contract';
import { z } from 'zod';
import { MEGABYTE, readWholeText } from '../../imports/source';
import { readCsv } from '../../platform/csv';
import { parseOrRefuse } from '../../platform/refusal';

const MAX_SIZE = 200 * MEGABYTE;
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const REQUIRED_COLUMNS = ['id', 'name'];
const SINGULAR_HEADINGS: Record<string, string> = { category: 'categories', director: 'directors' };

/** An empty cell keeps what the title has, and a dash clears it. */
const clearable = <Value, Cleared>(cell: z.ZodType<Value, string>, cleared: Cleared) =>
  z
    .string()
    .transform((text) => (/^[-–—]$/.test(text) ? null : text))
    .pipe(cell.nullable())
    .transform((value) => value ?? cleared)
    .optional();

const text = (maxLength: number) => z.string().max(maxLength, `Over ${maxLength} characters long`);

const id = z
  .string('Must be filled in')
  .refine((cell) => Id.safeParse(cell).success, 'May hold only A–Z, digits, - and _, 80 at most');

const wholeNumber = (min: number, max: number) =>
  z
    .string()
    .transform(Number)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `Must be a whole number from ${min} to ${max}`,
    );

const list = clearable(
  text(1000).transform((cell) => [...new Set(cell.split(/\s*[|,;\n]\s*/).filter(Boolean))]),
  [] as string[],
);

const Entry = z.object({
  id,
  name: text(200)
    .overwrite((cell) => cell.replace(/[\s\p{Cc}]+/gu, ' '))
    .optional(),
  kind: z
    .string()
    .toLowerCase()
    .overwrite((cell) => (cell === 'film' ? 'movie' : cell))
    .pipe(z.enum(TITLE_KINDS, 'Must be movie, series or episode'))
    .optional(),
  synopsis: clearable(text(4000), ''),
  year: clearable(wholeNumber(1880, 2200), null),
  ageLimit: clearable(wholeNumber(0, 21), null),
  categories: list,
  directors: list,
  cast: list,
  featured: clearable(z.stringbool('Must be yes or no'), false),
  rentPrice: clearable(text(40), null),
  buyPrice: clearable(text(40), null),
  currency: z
    .string()
    .toUpperCase()
    .refine((cell) => CURRENCIES.has(cell), 'Must be a currency code such as NOK or EUR')
    .optional(),
  series: id.optional(),
  season: wholeNumber(0, 9999).optional(),
  episode: wholeNumber(0, 9999).optional(),
  video: text(1000).optional(),
  poster: clearable(text(1000), null),
  backdrop: clearable(text(1000), null),
});
export type Entry = z.output<typeof Entry>;

/** Cells stay text here, so that a bad one costs its own row and not the file. */
const Cells = z.object(
  Object.fromEntries(
    Object.keys({ ...Entry.shape, ...SINGULAR_HEADINGS }).map((column) => [
      column,
      REQUIRED_COLUMNS.includes(column) ? z.string() : z.string().optional(),
    ]),
  ),
);

export const readSheet = async (file: string) =>
  readCsv(await readWholeText(file, MAX_SIZE), Cells);

/** Holds only the cells that are filled in. */
export function parseEntry(cells: object): Entry {
  const filled = Object.entries(cells).filter(([, cell]) => cell);
  return parseOrRefuse(
    Entry,
    Object.fromEntries(filled.map(([column, cell]) => [SINGULAR_HEADINGS[column] ?? column, cell])),
  );
}
