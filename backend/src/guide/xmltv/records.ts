import { decodeHTMLStrict } from 'entities';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';
import type { Warn } from '../../imports/warnings';
import { Refusal } from '../../platform/refusal';
import { TextWindow } from './text-window';

const MAX_DEPTH = 32;
const MAX_ELEMENT_LENGTH = 1_000_000;

const [ROOT, RECORD, FIELD] = [1, 2, 3];
const UNKNOWN_ESCAPE = /&(?!amp;|lt;|gt;|quot;|apos;|#\d+;|#x[\da-f]+;)(\w{1,40};)?/gi;

const FIELDS = [
  'title',
  'desc',
  'sub-title',
  'category',
  'episode-num',
  'icon',
  'keyword',
  'series-id',
  'display-name',
] as const;
const ATTRIBUTES = ['lang', 'start', 'stop', 'channel', 'system', 'src', 'clumpidx', 'id'] as const;

export type FieldName = (typeof FIELDS)[number];
type AttributeName = (typeof ATTRIBUTES)[number];

/** With its attributes and text decoded. */
export interface XmlElement extends Record<AttributeName, string | null> {
  name: string;
  text: string;
}

/** A child of `<tv>`, such as a `<programme>`, with those of its own children that we use. */
export interface XmlRecord {
  element: XmlElement;
  line: number;
  fields: XmlElement[];
}

const elementNamed = (name: string): XmlElement => ({
  name,
  text: '',
  lang: null,
  start: null,
  stop: null,
  channel: null,
  system: null,
  src: null,
  clumpidx: null,
  id: null,
});

const refusal = (message: string) => new Refusal('invalid_request', message);

const tag = (name = '') => `<${name.slice(0, 40)}>`;

/** Works on the tokenizer's positions, so that what a guide says beyond our needs costs little. */
class RecordBuilder implements TokenizerCallbacks {
  readonly finished: XmlRecord[] = [];
  private readonly window = new TextWindow();
  private readonly open: string[] = [];
  private sawRoot = false;
  private neededFrom = 0;
  private record: XmlRecord | null = null;
  private field: XmlElement | null = null;
  /** The element whose start tag is being read, if we use it. */
  private opening: XmlElement | null = null;
  private attribute: AttributeName | undefined;
  /** Values and texts are decoded only when whole, since a chunk may end inside an entity. */
  private value = '';
  private text = '';

  constructor(private readonly warn: Warn) {}

  beforeChunk(chunk: string) {
    this.window.advance(chunk, this.neededFrom);
    if (this.window.carriedLength > MAX_ELEMENT_LENGTH) {
      this.refuse(
        this.neededFrom,
        `an element may be ${MAX_ELEMENT_LENGTH} characters long at most`,
      );
    }
  }

  onend() {
    if (!this.sawRoot) throw refusal('This is not an XMLTV guide: it is empty, or has no <tv>');
    if (this.open.length > 0) this.refuse(Infinity, 'the guide is cut off before </tv>');
  }

  onopentagname(start: number, end: number) {
    const name = this.window.slice(start, end);
    const depth = this.open.push(name);
    const fieldName = depth === FIELD && FIELDS.find((known) => known === name);
    this.opening = null;
    if (depth === ROOT) {
      if (name !== 'tv')
        throw refusal(`This is not an XMLTV guide: it has ${tag(name)} in place of <tv>`);
      this.sawRoot = true;
    } else if (depth === RECORD) {
      this.opening = elementNamed(name);
      this.record = { element: this.opening, line: this.window.lineAt(start), fields: [] };
    } else if (fieldName) {
      this.opening = this.field = elementNamed(fieldName);
      this.record?.fields.push(this.field);
    } else if (name === 'programme') {
      this.refuse(start, `${tag(this.open.at(-2))} is never closed`);
    } else if (depth > MAX_DEPTH) {
      this.refuse(start, `elements may be nested ${MAX_DEPTH} deep at most`);
    } else if (this.field && (name === 'br' || name === 'p')) this.text += ' ';
  }

  onattribname(start: number, end: number) {
    const name = this.opening && this.window.slice(start, end);
    this.attribute = ATTRIBUTES.find((known) => known === name);
    this.value = '';
  }

  onattribdata(start: number, end: number) {
    if (this.attribute) this.value += this.window.slice(start, end);
  }

  onattribend() {
    if (this.opening && this.attribute) this.opening[this.attribute] = this.decode(this.value);
  }

  ontext(start: number, end: number) {
    if (this.field) this.text += this.window.slice(start, end);
  }

  oncdata(start: number, end: number, markerLength: number) {
    this.flushText();
    if (this.field) this.field.text += this.window.slice(start, end - markerLength);
  }

  onclosetag(start: number, end: number) {
    const name = this.window.slice(start, end);
    const depth = this.open.lastIndexOf(name) + 1;
    // Markup inside a field, such as <br> in a synopsis, need not be balanced.
    if (depth >= FIELD || (depth > 0 && depth === this.open.length)) this.close(depth, end);
    else if (depth > 0) this.refuse(start, `${tag(this.open[depth])} is never closed`);
    else if (this.open.length < FIELD) this.refuse(start, `${tag(`/${name}`)} closes nothing`);
  }

  onselfclosingtag(end: number) {
    this.close(this.open.length, end);
  }

  onopentagend() {}
  oncomment() {}
  ondeclaration() {}
  onprocessinginstruction() {}
  onattribentity() {}
  ontextentity() {}

  private close(depth: number, position: number) {
    while (this.open.length >= depth) this.open.pop();
    if (depth === FIELD) {
      this.flushText();
      this.field = null;
    } else if (depth === RECORD && this.record) {
      this.finished.push(this.record);
      this.neededFrom = position;
    }
  }

  private flushText() {
    if (this.field) this.field.text += this.decode(this.text);
    this.text = '';
  }

  private decode(written: string) {
    if (!written.includes('&')) return written;
    const stray = written
      .match(UNKNOWN_ESCAPE)
      ?.find((escape) => decodeHTMLStrict(escape) === escape);
    if (stray)
      this.warn(
        'ampersand',
        `Line ${this.record?.line}: "${stray}" is not valid XML and was kept as written`,
      );
    return decodeHTMLStrict(written);
  }

  private refuse(position: number, problem: string): never {
    throw refusal(`Line ${this.window.lineAt(position)}: ${problem}`);
  }
}

/**
 * Streams the records of an XMLTV document, a few at a time. Stray ampersands and HTML entities,
 * which real guides have, are forgiven; a broken structure is not. No DTD is read.
 */
export async function* readRecords(text: AsyncIterable<string>, warn: Warn) {
  const builder = new RecordBuilder(warn);
  const tokenizer = new Tokenizer({ xmlMode: true, decodeEntities: false }, builder);
  for await (const chunk of text) {
    builder.beforeChunk(chunk);
    tokenizer.write(chunk);
    yield builder.finished.splice(0);
  }
  tokenizer.end();
}
