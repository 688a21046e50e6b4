import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { gunzipSync, gzipSync } from 'node:zlib';
import parseRange from 'range-parser';
import type { ByteRange } from '../../platform/media-store/media-store';
import type { Refusal } from '../../platform/refusal';

const CONTENT_TYPES = new Map([
  ['m3u8', 'application/vnd.apple.mpegurl'],
  ['ts', 'video/mp2t'],
  ['m4s', 'video/mp4'],
  ['mp4', 'video/mp4'],
  ['vtt', 'text/vtt; charset=utf-8'],
  ['aac', 'audio/aac'],
  ['ac3', 'audio/ac3'],
  ['ec3', 'audio/eac3'],
  ['mp3', 'audio/mpeg'],
  ['json', 'application/json'],
]);

/** Nothing may be stored on the way, since each request is judged anew. */
const headersFor = (extension: string): OutgoingHttpHeaders => ({
  'content-type': CONTENT_TYPES.get(extension) ?? 'application/octet-stream',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  // The grant in the address is the only credential, so a page that has it gains nothing more.
  'access-control-allow-origin': '*',
});

export function sendRefusal(response: ServerResponse, { status, body }: Refusal) {
  if (response.headersSent) response.destroy();
  else response.writeHead(status, headersFor('json')).end(JSON.stringify(body));
}

/** A playlist that is compressed once for all its viewers. */
export interface PackedPlaylist {
  gzipped: Buffer;
  plain?: Buffer;
}

export const pack = (playlist: string): PackedPlaylist => ({
  // zlib answers with a view of a much larger buffer, which the copy lets go of.
  gzipped: Buffer.from(gzipSync(playlist)),
});

export function sendPlaylist(
  request: IncomingMessage,
  response: ServerResponse,
  playlist: PackedPlaylist,
) {
  const takesGzip = /\bgzip\b(?!\s*;\s*q=0[.0]*\s*(,|$))/.test(
    request.headers['accept-encoding'] ?? '',
  );
  const body = takesGzip ? playlist.gzipped : (playlist.plain ??= gunzipSync(playlist.gzipped));
  const headers = headersFor('m3u8');
  if (takesGzip) headers['content-encoding'] = 'gzip';
  headers['content-length'] = body.length;
  response.writeHead(200, headers).end(body);
}

export interface FileFacts {
  extension: string;
  /** Names these bytes for as long as they exist, so a proxy can use it as its cache key. */
  id: string;
}

export function fileHeaders({ extension, id }: FileFacts) {
  const headers = headersFor(extension);
  headers.etag = `"${id}"`;
  headers['accept-ranges'] = 'bytes';
  return headers;
}

/** Writes the head of a file's answer, and gives the bytes that must follow it, if any. */
export function writeFileHead(
  request: IncomingMessage,
  response: ServerResponse,
  file: FileFacts,
  size: number,
): ByteRange | null {
  const headers = fileHeaders(file);
  const { range: asked, 'if-range': version = headers.etag } = request.headers;
  const ranges = asked && version === headers.etag ? parseRange(size, asked) : null;
  if (ranges === -1) {
    response.writeHead(416, { ...headers, 'content-range': `bytes */${size}` });
    return null;
  }
  const part = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 && ranges[0];
  const range = part || { start: 0, end: size - 1 };
  if (part) headers['content-range'] = `bytes ${part.start}-${part.end}/${size}`;
  headers['content-length'] = range.end - range.start + 1;
  response.writeHead(part ? 206 : 200, headers);
  return request.method === 'HEAD' || size === 0 ? null : range;
}
