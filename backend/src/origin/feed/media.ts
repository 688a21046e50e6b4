import { createDecipheriv } from 'node:crypto';
import { FeedFault, type FeedClient } from './client';
import { isSubtitleTrack } from './layout';
import type { FeedSegment, MediaResource } from './playlist';

export const MAX_SEGMENT_BYTES = 50_000_000;
const KEY_BYTES = 16;
const TS_PACKET_BYTES = 188;
const TS_SYNC_BYTE = 0x47;

function isTransportStream(bytes: Buffer) {
  let at = 0;
  while (bytes[at] === TS_SYNC_BYTE) at += TS_PACKET_BYTES;
  return at > 0 && at === bytes.length;
}

/** The boxes of a whole file end exactly where it does. */
function isMp4(bytes: Buffer) {
  let at = 0;
  let hasContent = false;
  while (at + 8 <= bytes.length) {
    hasContent ||= /mdat|moov/.test(bytes.toString('latin1', at + 4, at + 8));
    let size = bytes.readUInt32BE(at) || bytes.length - at;
    if (size === 1 && at + 16 <= bytes.length) size = Number(bytes.readBigUInt64BE(at + 8));
    if (size < 8) return false;
    at += size;
  }
  return hasContent && at === bytes.length;
}

/** Packed audio must open with the ID3 tag that carries its timestamp. */
const isPackedAudio = (bytes: Buffer) => bytes.toString('latin1', 0, 3) === 'ID3' && bytes[4] === 0;

const isWebVtt = (bytes: Buffer) => /^\uFEFF?WEBVTT(\s|$)/.test(bytes.toString('utf8', 0, 10));

const isMedia = (bytes: Buffer) =>
  [isTransportStream, isMp4, isPackedAudio, isWebVtt].some((matches) => matches(bytes));

function decrypt(bytes: Buffer, key: Buffer, iv: Buffer) {
  try {
    const cipher = createDecipheriv('aes-128-cbc', key, iv);
    return Buffer.concat([cipher.update(bytes), cipher.final()]);
  } catch {
    throw new FeedFault("The feed's key does not fit its segment");
  }
}

/** A whole segment or init segment in the clear. Anything else is refused, whatever its name. */
export async function readMedia(client: FeedClient, resource: MediaResource): Promise<Buffer> {
  let { bytes } = await client.read(resource, MAX_SEGMENT_BYTES);
  // An encrypted feed may leave its init segments in the clear.
  if (resource.encryption && !isMedia(bytes)) {
    const { bytes: key } = await client.read(resource.encryption.key, KEY_BYTES);
    bytes = decrypt(bytes, key, resource.encryption.iv);
  }
  if (!isMedia(bytes)) throw new FeedFault('The feed sent a segment that is cut off or not media');
  return bytes;
}

/** Some players go by a segment's extension, whatever the feed called it. */
export function extensionOf(track: string, { init, media }: FeedSegment) {
  if (init) return 'm4s';
  if (isSubtitleTrack(track)) return 'vtt';
  return /^[^?]*\.(aac|ac3|ec3|mp3)(\?|$)/.exec(media?.uri ?? '')?.[1] ?? 'ts';
}
