import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from '../../platform/media-store/media-store';
import { orNotFound } from '../../platform/refusal';
import { digestOf } from '../digest';
import { pack, sendPlaylist, writeFileHead } from './send';

/** No part starts with a dot, so a name cannot lead out of its folder. */
const FILE_NAME = /^(?:\w[\w.-]{0,99}\/){0,4}\w[\w.-]{0,99}\.(\w{1,5})$/;

/** Serves a file of a film or a download from a media store folder. */
export async function serveStoredFile(
  media: MediaStore,
  folder: string,
  name: string,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const extension = orNotFound(FILE_NAME.exec(name)?.[1], 'file');
  const key = `${folder}/${name}`;
  if (extension === 'm3u8') {
    const playlist = orNotFound(await media.read(key), 'file');
    return sendPlaylist(request, response, pack(playlist.toString()));
  }
  const size = orNotFound(await media.size(key), 'file');
  const range = writeFileHead(
    request,
    response,
    { extension, id: `${digestOf(key)}-${size}` },
    size,
  );
  if (range) await pipeline(await media.stream(key, range), response);
  else response.end();
}
