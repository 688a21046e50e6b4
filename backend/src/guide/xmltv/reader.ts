import type { GuideEntry } from '@afterglow/core/guide/timeline';
import { memoize } from '../../imports/memoize';
import { detached, oneLine } from '../../imports/text';
import type { Warn } from '../../imports/warnings';
import { readEpisodeNumber } from './episodes';
import { readRecords, type FieldName, type XmlElement, type XmlRecord } from './records';
import { parseTime } from './times';

const MAX_NAME_LENGTH = 300;
const MAX_SYNOPSIS_LENGTH = 4000;
const MAX_ADDRESS_LENGTH = 2000;
const MAX_TIME_LENGTH = 60;
const MAX_CHANNEL_NAMES = 10;

const FILM_ID = /^MV\d{8}/;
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

const textOf = (field: XmlElement | undefined, maxLength = MAX_NAME_LENGTH) =>
  (field && oneLine(field.text, maxLength)) || null;

const isFilled = (field: XmlElement, name: FieldName) =>
  field.name === name && field.text.trim() !== '';

const saysFilm = ({ name, text }: XmlElement) =>
  (name === 'category' || name === 'keyword') && FILM_CATEGORY.test(text.trim());

/** Guides write Norwegian as `no` or `nb`, and may add a region to any language. */
const languageOf = (tag: string) =>
  tag
    .toLowerCase()
    .replace(/[-_].*/, '')
    .replace(/^n[bn]$/, 'no');

function inLanguage(fields: XmlElement[], name: FieldName, language?: string | null) {
  if (!language) return fields.find((field) => isFilled(field, name));
  const versions = fields.filter((field) => isFilled(field, name));
  if (versions.length < 2) return versions[0];
  return (
    versions.find(({ lang }) => lang && languageOf(lang) === languageOf(language)) ??
    versions.find(({ lang }) => lang === null) ??
    versions.find(({ lang }) => lang === '') ??
    versions[0]
  );
}

const toChannel = ({ element, fields }: XmlRecord): XmltvChannel =>
  detached({
    id: oneLine(element.id ?? '', MAX_NAME_LENGTH),
    names: fields
      .filter((field) => isFilled(field, 'display-name'))
      .slice(0, MAX_CHANNEL_NAMES)
      .map(({ text }) => oneLine(text, MAX_NAME_LENGTH)),
    logoUrl: oneLine(fields.find(({ name }) => name === 'icon')?.src ?? '', MAX_ADDRESS_LENGTH),
  });

function toEntry(
  { element, fields }: XmlRecord,
  start: number,
  stop: number | null,
  language?: string | null,
): GuideEntry {
  const text = (name: FieldName, maxLength?: number) =>
    textOf(inLanguage(fields, name, language), maxLength);
  const numbers = fields.filter(({ name }) => name === 'episode-num');
  const numberIn = (wanted: string) =>
    textOf(numbers.find(({ system }) => (system ?? 'onscreen') === wanted));
  const { season, episode, part } = readEpisodeNumber(numberIn('xmltv_ns'), numberIn('onscreen'));
  const title = text('title') ?? '';
  const episodeTitle = text('sub-title');
  const contentId = numberIn('dd_progid');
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
    contentId,
    publishedSeriesId: numberIn('dd_seriesid') ?? text('series-id'),
    isFilm: fields.some(saysFilm) || FILM_ID.test(contentId ?? ''),
    sharesSlot: element.clumpidx !== null && !element.clumpidx.endsWith('/1'),
  };
}

/** Hands over a guide's channels and programs in the order of the file. */
export async function readXmltv(
  text: AsyncIterable<string>,
  { zone, language }: XmltvOptions,
  listener: Listener,
  warn: Warn,
) {
  const readTime = memoize((written: string) => parseTime(written, zone));

  function readProgram(record: XmlRecord) {
    const warnHere: Warn = (kind, message) => warn(kind, `Line ${record.line}: ${message}`);
    const channelId = oneLine(record.element.channel ?? '', MAX_NAME_LENGTH);
    if (!channelId) return warnHere('no-channel', 'a program names no channel and was skipped');

    const writtenStart = record.element.start?.slice(0, MAX_TIME_LENGTH) ?? '';
    const writtenStop = record.element.stop?.slice(0, MAX_TIME_LENGTH);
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

  for await (const records of readRecords(text, warn)) {
    for (const record of records) {
      if (record.element.name === 'programme') readProgram(record);
      else if (record.element.name === 'channel') listener.onChannel(toChannel(record));
    }
    await listener.drain();
  }
}
