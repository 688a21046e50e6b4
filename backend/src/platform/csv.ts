import { foldText } from '@afterglow/core/text';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { z } from 'zod';
import { Refusal } from './refusal';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 20;
const MAX_ROW_LENGTH = 100_000;
const MAX_PROBLEMS_SHOWN = 10;

const LENIENT: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
};

/** Refuses a whole file, naming its first few problems. Does nothing when there are none. */
export function refuseProblems(problems: string[]) {
  if (problems.length === 0) return;
  const shown = problems.slice(0, MAX_PROBLEMS_SHOWN);
  if (problems.length > shown.length) shown.push('There are more problems after these.');
  throw new Refusal('invalid_request', [...shown, 'Nothing was changed.'].join('\n'));
}

const columnKey = (heading: string) => foldText(heading).replaceAll(' ', '');

function findHeader(lines: string[], required: string[]) {
  let nearest = { index: 0, delimiter: ',', missing: required };
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const headings = line.slice(0, MAX_ROW_LENGTH).split(delimiter).map(columnKey);
      const missing = required.filter((name) => !headings.includes(columnKey(name)));
      if (missing.length < nearest.missing.length) nearest = { index, delimiter, missing };
    }
  }
  refuseProblems(nearest.missing.map((name) => `The header row has no "${name}" column.`));
  return nearest;
}

/** The header and the rows under it, as trimmed cells. */
function readTable(content: string, required: string[]) {
  const text = content.replace(/\r\n?/g, '\n');
  if (/[\0\uFFFD]/.test(text)) refuseProblems(['This is not UTF-8 text. Save it as "CSV UTF-8".']);

  const firstLines = text.split('\n', MAX_ROWS_ABOVE_HEADER + 1);
  const { index, delimiter } = findHeader(firstLines, required);
  const start = firstLines.slice(0, index).reduce((sum, line) => sum + line.length + 1, 0);
  try {
    const [header = [], ...records] = parse(text.slice(start), { ...LENIENT, delimiter });
    return { headings: header.map(columnKey), records, firstRow: index + 2 };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = index + Number(error.records) + 1;
    throw new Refusal('invalid_request', `Row ${row} is too long, or a quote in it is not closed.`);
  }
}

/**
 * Reads a table as people save it: with any usual separator, a title above the header, empty rows,
 * and headings in any order, case or spacing ("Rent price" is the field `rentPrice`).
 *
 * Each field of the schema is a column, and is given its trimmed cell. A field that accepts
 * `undefined` is an optional column, and gets that for an empty cell. One bad row refuses the
 * file. `row` is the number that a spreadsheet shows.
 */
export function readCsv<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  content: string,
  schema: Schema,
): (z.output<Schema> & { row: number })[] {
  const fields = Object.entries(schema.shape).map(([name, field]) => ({
    name,
    key: columnKey(name),
    optional: field.safeParse(undefined).success,
  }));
  const required = fields.filter(({ optional }) => !optional).map(({ name }) => name);
  const { headings, records, firstRow } = readTable(content, required);
  const columns = fields.map((field) => ({ ...field, at: headings.indexOf(field.key) }));

  const problems = columns
    .filter(({ key, at }) => headings.lastIndexOf(key) !== at)
    .map(({ name }) => `The header row has more than one "${name}" column.`);
  const rows = [];
  for (const [index, record] of records.entries()) {
    if (problems.length > MAX_PROBLEMS_SHOWN) break;
    const row = firstRow + index;
    const cells = record.map((cell) => cell.trim());
    if (!cells.some(Boolean)) continue;
    if (cells.slice(headings.length).some(Boolean)) {
      problems.push(`Row ${row} has more cells than the header. Quote text that has a separator.`);
      continue;
    }
    const given: Record<string, string | undefined> = {};
    for (const { name, at, optional } of columns) {
      given[name] = cells[at] || (optional ? undefined : '');
    }
    const { data, error } = schema.safeParse(given);
    if (data) rows.push(Object.assign(data, { row }));
    for (const { path, message } of error?.issues ?? []) {
      problems.push(`${[`Row ${row}`, ...path.slice(0, 1)].join(', ')}: ${message}`);
    }
  }
  refuseProblems(problems);
  return rows;
}
