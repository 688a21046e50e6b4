import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { text as joined } from 'node:stream/consumers';
import { MINUTE } from '@afterglow/core/time';
import { DecodeStream } from 'encoding-sniffer';
import gunzipMaybe from 'gunzip-maybe';
import { withoutQueryParameters } from '../platform/logger';
import { Refusal } from '../platform/refusal';

/** A file's path, an HTTP(S) address, or the content itself. */
export type Source = string | Buffer | Readable;

export const MEGABYTE = 1_000_000;

/** Few chunks are read fastest, but V8 is slow to free texts of over 128 kB. */
const CHUNK_BYTES = 120_000;
const DOWNLOAD_TIMEOUT_MS = 15 * MINUTE;

export const isWebAddress = (location: string) => /^https?:\/\//i.test(location);

/** Safe to print and store: any part of an address but its host may be a credential. */
export function nameOf(source: Source): string {
  if (typeof source !== 'string') return 'the given content';
  return isWebAddress(source) ? (URL.parse(source)?.origin ?? 'the address') : source;
}

export function causeOf(thrown: unknown): string {
  const error = withoutQueryParameters(thrown);
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? causeOf(error.cause) : error.message;
}

async function download(address: string, timeoutMs: number) {
  const url = new URL(address);
  const headers = new Headers();
  if (url.username) {
    // fetch refuses an address with a login in it.
    const login = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    headers.set('Authorization', `Basic ${login.toString('base64')}`);
    url.username = url.password = '';
  }
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
  if (response.ok && response.body) return Readable.from(response.body, { objectMode: false });
  await response.body?.cancel();
  throw new Error(`the server answered ${response.status}`);
}

export async function openBytes(source: Source, timeoutMs: number): Promise<Readable> {
  if (typeof source !== 'string') return Readable.from(source, { objectMode: false });
  return isWebAddress(source)
    ? download(source, timeoutMs)
    : createReadStream(source, { highWaterMark: CHUNK_BYTES });
}

const overLimit = (limit: number) =>
  new Error(`it is larger than the limit of ${limit / MEGABYTE} MB`);

export async function* upTo<Chunk extends string | Buffer>(
  limit: number,
  chunks: AsyncIterable<Chunk>,
) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > limit) throw overLimit(limit);
    yield chunk;
  }
}

/** Unpacks and decodes by content, never by name. `limit` applies to the unpacked text too. */
export async function* readText(source: Source, limit: number): AsyncGenerator<string> {
  try {
    const isFile = typeof source === 'string' && !isWebAddress(source);
    if (isFile && (await stat(source)).size > limit) throw overLimit(limit);
    const bytes = await openBytes(source, DOWNLOAD_TIMEOUT_MS);
    const text = new DecodeStream({ defaultEncoding: 'utf-8' });
    // A failure in any stage surfaces where the last one is read.
    yield* upTo<string>(
      limit,
      pipeline(bytes, gunzipMaybe(), text, () => {}),
    );
  } catch (error) {
    throw new Refusal('invalid_request', `Could not read ${nameOf(source)}: ${causeOf(error)}`);
  }
}

export const readWholeText = (source: Source, limit: number) => joined(readText(source, limit));
