import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { LRUCache } from 'lru-cache';
import { listen } from '../../platform/http/listen';
import { MAX_SEGMENT_BYTES } from './media';

export const SHELVED_SEGMENTS = 5;

/**
 * A private loopback server that ffmpeg uploads HLS to, and that we read like any other feed.
 * So there are no files to clean up, and an ffmpeg that outlives us ends at its next upload.
 */
export async function openRemuxShelf() {
  const folder = `/${randomUUID()}`;
  const files = new LRUCache<string, Buffer>({ max: SHELVED_SEGMENTS + 2 });
  const uploads = new EventEmitter<{ playlist: [] }>();

  const shelf = express().set('etag', false);
  shelf
    .route(`${folder}/:name`)
    .put(express.raw({ type: () => true, limit: MAX_SEGMENT_BYTES }), (request, response) => {
      files.set(request.params.name, request.body as Buffer);
      response.end();
      if (request.params.name === 'live.m3u8') uploads.emit('playlist');
    })
    .get((request, response) => {
      const file = files.peek(request.params.name);
      response.status(file ? 200 : 404).end(file);
    });
  shelf.use(
    ((_error, request, _response, _next) => void request.destroy()) as express.ErrorRequestHandler,
  );

  const { url, close } = await listen(createServer(shelf), 0, '127.0.0.1');
  return { playlistUrl: `${url}${folder}/live.m3u8`, uploads, close };
}
