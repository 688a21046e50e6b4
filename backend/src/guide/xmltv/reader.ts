import type { GuideEntry } from '@afterglow/core/guide/timeline';
import { decodeHTMLStrict } from 'entities';
import { detached, oneLine } from '../../imports/text';
import type { Warn } from '../../imports/warnings';
import { readEpisodeNumber } from './episodes';
import { readRecords, type XmlField, type XmlRecord } from './records';
import { createTimeReader } from './times';

const MAX_NAME_LENGTH = 300;
const MAX_SYNOPSIS_LENGTH = 4000;
const MAX_ADDRESS_LENGTH = 2000;
const MAX_TIME_LENGTH = 40;
const MAX_CHANNEL_NAMES = 10;

const FIELDS = new Set([
  'title',
  'sub-title',
  'desc',
  'category',
  'keyword',
  'episode-num',
  'series-id',
  'display-name',
  'icon',
]);
const FILM_CATEGORY =
  /^((feature |tv |spiel|spille|lång)?(film|movie)s?|filme|elokuva|cin[eé]ma|cine|pel[ií]cula|ταιν[ίι]α)$/iu;

export interface XmltvOptions {
  /** The IANA zone of times that name none. UTC by default, as XMLTV says. */
  zone?: string | null;
  /** Preferred where a text comes in several languages. By default, the first. */
  language?: string | null;
}

export interface XmltvChannel {
  id: string;
  names: string[];
  logoUrl: string;
}

interface Listener {
  onChannel(channel: XmltvChannel): void;
  onEntry(channelId: string, entry: GuideEntry): void;
  /** Reading waits for this after every few programs. */
  drain(): Promise<void>;
}

const attribute = (
  of: Pick<XmlField, 'attributes'> | undefined,
  name: string,
  maxLength = MAX_NAME_LENGTH,
) => oneLine(decodeHTMLStrict(of?.attributes[name] ?? ''), maxLength);

const textOf = (field: XmlField | undefined, maxLength = MAX_NAME_LENGTH) =>
  (field && oneLine(field.text, maxLength)) || null;

const named = ({ fields }: XmlRecord, name: string) =>
  fields.filter((field) => field.name === name && field.text.trim());

/** Guides write Norwegian as `no` or `nb`, and may add a region to any language. */
const languageOf = (tag = '') =>
  tag
    .toLowerCase()
    .replace(/[-_].*/, '')
    .replace(/^n[bn]$/, 'no');

function inLanguage(fields: XmlField[], language?: string | null) {
  if (!language || fields.length < 2) return fields[0];
  return (
    fields.find(({ attributes }) => languageOf(attributes.lang) === languageOf(language)) ??
    fields.find(({ attributes }) => attributes.lang === undefined) ??
    fields.find(({ attributes }) => attributes.lang === '') ??
    fields[0]
  );
}

const toChannel = (record: XmlRecord): XmltvChannel => ({
  id: detached(attribute(record, 'id')),
  names: named(record, 'display-name')
    .slice(0, MAX_CHANNEL_NAMES)
    .map((field) => detached(textOf(field) ?? '')),
  logoUrl: detached(
    attribute(
      record.fields.find(({ name }) => name === 'icon'),
      'src',
      MAX_ADDRESS_LENGTH,
    ),
  ),
});

function toEntry(
  record: XmlRecord,
  start: number,
  stop: number | null,
  language?: string | null,
): GuideEntry {
  const text = (name: string, maxLength?: number) =>
    textOf(inLanguage(named(record, name), language), maxLength);
  const numbers = named(record, 'episode-num');
  const numberIn = (system: string) =>
    textOf(numbers.find(({ attributes }) => (attributes.system ?? 'onscreen') === system));
  const { season, episode, part } = readEpisodeNumber(numberIn('xmltv_ns'), numberIn('onscreen'));
  const title = text('title') ?? '';
  const episodeTitle = text('sub-title');
  return {
    start,
    stop,
    title,
    synopsis: text('desc', MAX_SYNOPSIS_LENGTH) ?? '',
    episodeTitle: episodeTitle?.toLowerCase() === title.toLowerCase() ? null : episodeTitle,
    category: text('category'),
    season,
    episode,
    part,
    contentId: numberIn('dd_progid'),
    publishedSeriesId: numberIn('dd_seriesid') ?? text('series-id'),
    isFilm:
      [...named(record, 'category'), ...named(record, 'keyword')].some((field) =>
        FILM_CATEGORY.test(field.text.trim()),
      ) || /^MV\d{8}/.test(numberIn('dd_progid') ?? ''),
    sharesSlot: /\/\s*[2-9]/.test(record.attributes.clumpidx ?? ''),
  };
}

/** Hands over a guide's channels and programs in the order of the file. */
export async function readXmltv(
  text: AsyncIterable<string>,
  { zone, language }: XmltvOptions,
  listener: Listener,
  warn: Warn,
) {
  const readTime = createTimeReader(zone);

  function readProgram(record: XmlRecord) {
    const warnHere: Warn = (kind, message) => warn(kind, `Line ${record.line}: ${message}`);
    const channelId = attribute(record, 'channel');
    if (!channelId) return warnHere('no-channel', 'a program names no channel and was skipped');

    const writtenStart = attribute(record, 'start', MAX_TIME_LENGTH);
    const writtenStop = attribute(record, 'stop', MAX_TIME_LENGTH);
    const start = readTime(writtenStart);
    const stop = writtenStop ? readTime(writtenStop) : null;
    if (Number.isNaN(start) || Number.isNaN(stop)) {
      const written = Number.isNaN(start) ? writtenStart : writtenStop;
      return warnHere(
        'bad-time',
        `a program was skipped, as "${written}" is not a time in a known zone`,
      );
    }
    const entry = toEntry(record, start, stop, language);
    if (!entry.title) warnHere('no-title', 'a program has no title');
    if (entry.title.includes('\uFFFD') || entry.synopsis.includes('\uFFFD')) {
      warnHere(
        'encoding',
        `"${entry.title}" has letters that are not in the encoding that the file declares`,
      );
    }
    listener.onEntry(channelId, entry);
  }

  for await (const records of readRecords(text, FIELDS, warn)) {
    for (const record of records) {
      if (record.name === 'programme') readProgram(record);
      else if (record.name === 'channel') listener.onChannel(toChannel(record));
    }
    await listener.drain();
  }
}
