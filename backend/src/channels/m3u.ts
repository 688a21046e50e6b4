import { MEGABYTE, readWholeText, type Source } from '../imports/source';
import { oneLine } from '../imports/text';
import type { Warn } from '../imports/warnings';
import { Refusal } from '../platform/refusal';

export const MAX_CHANNEL_NUMBER = 99_999;
export const MAX_NAME_LENGTH = 200;
const MAX_CHANNELS = 5000;
const MAX_LINE_LENGTH = 16_000;
const MAX_SIZE = 10 * MEGABYTE;

const FEED_ADDRESS = /^(https?|udp|rtp|srt|rtsp|rtmps?):\/\/\P{Cc}+$/iu;
const HLS_TAG = /^#EXT-X-(TARGETDURATION|STREAM-INF)/im;
/** An attribute with its value quoted or bare, or else the comma that starts the name. */
const ATTRIBUTE_OR_NAME = /(?<![\w-])([\w-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s,]*))|,(.*)/gs;
const HEADER_NAMES = new Map([
  ['user-agent', 'User-Agent'],
  ['referer', 'Referer'],
  ['referrer', 'Referer'],
  ['origin', 'Origin'],
  ['cookie', 'Cookie'],
  ['authorization', 'Authorization'],
]);

export interface LineupEntry {
  name: string;
  number: number | null;
  group: string | null;
  guideId: string | null;
  guideShiftMin: number;
  logoUrl: string | null;
  url: string;
  headers: Record<string, string>;
}

/** All that the lines of one entry say, by lower-case attribute name. */
type Facts = Map<string, string>;

const factName = (key: string) => key.toLowerCase().replace(/^http-/, '');

function readInfo(line: string): Facts {
  const facts: Facts = new Map();
  for (const [, key = 'name', ...values] of line.matchAll(ATTRIBUTE_OR_NAME)) {
    const value = values.find(Boolean)?.trim();
    if (value && !facts.has(factName(key))) facts.set(factName(key), value);
  }
  return facts;
}

function readOption(line: string, facts: Facts) {
  const [, key = 'extgrp', value] = /^#(?:EXTGRP:|EXTVLCOPT:([\w-]+)=)(.+)/i.exec(line) ?? [];
  if (value) facts.set(factName(key), value.replaceAll('"', ''));
}

function toEntry(facts: Facts, addressLine: string, warn: Warn): LineupEntry | null {
  const [url = '', options] = addressLine.split('|');
  for (const [key, value] of new URLSearchParams(options)) facts.set(factName(key), value);

  const text = (...keys: string[]) =>
    keys.map((key) => oneLine(facts.get(key) ?? '', MAX_NAME_LENGTH)).find(Boolean) ?? null;

  function numeric(keys: string[], isValid: (value: number) => boolean) {
    const written = text(...keys);
    if (written === null) return null;
    const value = Number(written.replace(',', '.'));
    if (isValid(value)) return value;
    warn('bad-number', `${keys[0]} "${written}" cannot be used and was ignored`);
    return null;
  }

  const name = text('name', 'tvg-name', 'tvg-id');
  if (!name) {
    warn('no-name', 'an entry has no name and was skipped');
    return null;
  }
  if (!FEED_ADDRESS.test(url)) {
    warn('bad-address', `"${name}" was skipped, as its address is not that of a network stream`);
    return null;
  }

  const headers: Record<string, string> = {};
  for (const [key, value] of facts) {
    const header = HEADER_NAMES.get(key);
    if (header) headers[header] = oneLine(value, MAX_LINE_LENGTH);
  }
  const shiftHours = numeric(['tvg-shift'], (hours) => Math.abs(hours) <= 24);
  return {
    name,
    number: numeric(
      ['tvg-chno', 'channel-number'],
      (value) => Number.isInteger(value) && value >= 1 && value <= MAX_CHANNEL_NUMBER,
    ),
    group: text('extgrp', 'group-title'),
    guideId: text('tvg-id'),
    guideShiftMin: Math.round((shiftHours ?? 0) * 60),
    logoUrl: oneLine(facts.get('tvg-logo') ?? '', MAX_LINE_LENGTH) || null,
    url: url.trim(),
    headers,
  };
}

function linesOf(content: string): string[] {
  const refuse = (message: string) => new Refusal('invalid_request', message);
  const lines = content.split(/\r\n|\r|\n/).map((line) => line.trim());
  if (!lines.some((line) => /^#EXTM3U/i.test(line))) {
    throw refuse('This is not an M3U line-up: it has no #EXTM3U line');
  }
  if (HLS_TAG.test(content)) throw refuse("This is one stream's HLS playlist, not a line-up");
  const garbled = lines.findIndex((line) => line.includes('\uFFFD'));
  if (garbled >= 0) throw refuse(`Line ${garbled + 1} is not UTF-8. Save the line-up as UTF-8.`);
  return lines;
}

/** Reads an M3U line-up. A bad entry is reported by its line and never spoils the next. */
export async function readLineup(source: Source, warn: Warn): Promise<LineupEntry[]> {
  const lines = linesOf(await readWholeText(source, MAX_SIZE));
  const starts = lines.flatMap((line, index) => (/^#EXTINF/i.test(line) ? index : []));
  if (starts.length > MAX_CHANNELS) {
    throw new Refusal('too_large', `A line-up may have ${MAX_CHANNELS} channels at most`);
  }

  const entries = new Map<string, LineupEntry>();
  for (const [position, start] of starts.entries()) {
    const warnHere: Warn = (kind, message) => warn(kind, `Line ${start + 1}: ${message}`);
    const block = lines.slice(start, starts[position + 1]);
    if (block.some((line) => line.length > MAX_LINE_LENGTH)) {
      warnHere(
        'long-line',
        `an entry with a line of over ${MAX_LINE_LENGTH} characters was skipped`,
      );
      continue;
    }
    const facts = readInfo(block[0] ?? '');
    const address = block.find((line) => line && !line.startsWith('#'));
    if (!address) {
      warnHere('no-address', `"${facts.get('name') ?? ''}" has no address and was skipped`);
      continue;
    }
    for (const line of block.slice(1, block.indexOf(address))) readOption(line, facts);
    const entry = toEntry(facts, address, warnHere);
    if (!entry) continue;
    const key = `${entry.name}\n${entry.url}`;
    if (entries.has(key))
      warnHere('duplicate', `"${entry.name}" is listed again and was taken once`);
    else entries.set(key, entry);
  }

  if (entries.size === 0) {
    throw new Refusal(
      'invalid_request',
      'The line-up has no channel with a name and a stream address',
    );
  }
  return [...entries.values()];
}
