import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';
import type { Warn } from '../../imports/warnings';
import { Refusal } from '../../platform/refusal';

const MAX_DEPTH = 32;
const MAX_TAG_LENGTH = 1_000_000;
const MAX_FIELDS = 200;
const MAX_TEXT_LENGTH = 20_000;

const [ROOT, RECORD, FIELD] = [1, 2, 3];
const UNKNOWN_ESCAPE = /&(?!amp;|lt;|gt;|quot;|apos;|#\d+;|#x[\da-f]+;)(\w+;)?/gi;

export interface XmlField {
  name: string;
  /** As written: pass a value to `decodeHTMLStrict` to use it. */
  attributes: Record<string, string | undefined>;
  text: string;
}

/** A child of `<tv>`, such as a `<programme>`, with those of its own children that were asked for. */
export interface XmlRecord extends Omit<XmlField, 'text'> {
  line: number;
  fields: XmlField[];
}

/** Tells the line of a position in streamed text. Positions must be asked for in order. */
function createLineCounter() {
  let [chunk, chunkStart, line, nextBreak] = ['', 0, 1, -1];
  function lineAt(position: number) {
    while (nextBreak >= 0 && chunkStart + nextBreak < position) {
      line++;
      nextBreak = chunk.indexOf('\n', nextBreak + 1);
    }
    return line;
  }
  /** Returns where the chunk starts. */
  function add(next: string) {
    lineAt(Infinity);
    [chunkStart, chunk, nextBreak] = [chunkStart + chunk.length, next, next.indexOf('\n')];
    return chunkStart;
  }
  return { add, lineAt };
}

/**
 * Streams the records of an XMLTV document, a few at a time. Stray ampersands and HTML entities,
 * which real guides have, are forgiven; a broken structure is not. No DTD is read.
 */
export async function* readRecords(
  text: AsyncIterable<string>,
  fieldNames: Set<string>,
  warn: Warn,
): AsyncGenerator<XmlRecord[]> {
  const lines = createLineCounter();
  const finished: XmlRecord[] = [];
  let record: XmlRecord | undefined;
  let field: XmlField | undefined;
  let [depth, lastOpenedAt, inCdata, sawRoot] = [0, 0, false, false];
  /** Text is decoded only when whole, since a chunk may end inside an entity. */
  let undecoded = '';

  const line = () => lines.lineAt(parser.endIndex);
  function refuse(message: string): never {
    throw new Refusal('invalid_request', message);
  }

  function checkEscapes(written: string) {
    const stray = written
      .match(UNKNOWN_ESCAPE)
      ?.find((escape) => decodeHTMLStrict(escape) === escape);
    if (stray)
      warn('ampersand', `Line ${line()}: "${stray}" is not valid XML and was kept as written`);
  }

  function flushText() {
    if (!field) return;
    if (undecoded.includes('&')) checkEscapes(undecoded);
    field.text += decodeHTMLStrict(undecoded);
    undecoded = '';
  }

  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        lastOpenedAt = parser.endIndex;
        depth++;
        if (depth === ROOT) {
          if (name !== 'tv')
            refuse(`This is not an XMLTV guide: it has <${name.slice(0, 40)}> in place of <tv>`);
          sawRoot = true;
        } else if (depth === RECORD) {
          record = { name, attributes, line: line(), fields: [] };
        } else if (
          depth === FIELD &&
          record &&
          fieldNames.has(name) &&
          record.fields.length < MAX_FIELDS
        ) {
          record.fields.push((field = { name, attributes, text: '' }));
          if (attributes.src?.includes('&')) checkEscapes(attributes.src);
        } else if (name === 'programme') {
          refuse(`Line ${line()}: a <programme> starts inside another element`);
        } else if (depth > MAX_DEPTH) {
          refuse(`Line ${line()}: elements may be nested ${MAX_DEPTH} deep at most`);
        } else if (field && name === 'br') undecoded += ' ';
      },
      onclosetag(name, isImplied) {
        // Markup inside a field, such as <br> in a synopsis, need not be closed.
        const isSelfClosing = parser.endIndex === lastOpenedAt;
        if (isImplied && !isSelfClosing && depth <= FIELD)
          refuse(`Line ${line()}: <${name.slice(0, 40)}> is never closed`);
        if (depth === FIELD) {
          flushText();
          field = undefined;
        } else if (depth === RECORD && record) finished.push(record);
        depth--;
      },
      ontext(piece) {
        if (!field || field.text.length + undecoded.length > MAX_TEXT_LENGTH) return;
        if (inCdata) field.text += piece;
        else undecoded += piece;
      },
      oncdatastart() {
        flushText();
        inCdata = true;
      },
      oncdataend: () => void (inCdata = false),
    },
    { xmlMode: true, decodeEntities: false },
  );

  for await (const chunk of text) {
    if (lines.add(chunk) - parser.startIndex > MAX_TAG_LENGTH) {
      refuse(`A tag or comment may be ${MAX_TAG_LENGTH} characters long at most`);
    }
    parser.write(chunk);
    yield finished.splice(0);
  }
  if (!sawRoot) refuse('This is not an XMLTV guide: it is empty, or has no <tv> element');
  if (depth > 0) refuse(`The guide is cut off: it ends on line ${line()}, before </tv>`);
}
