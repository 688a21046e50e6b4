import { parse, setOptions } from 'hls-parser';

setOptions({ silent: true });

/** A media playlist's segments, each with its `start` and `end`. */
export function segmentsOf(playlist) {
  let end;
  return parse(playlist).segments.map((segment) => {
    const start = segment.programDateTime?.getTime() ?? end;
    end = start + Math.round(segment.duration * 1000);
    return { ...segment, start, end };
  });
}

/** Asks for a channel's stream as the client's viewer, and reads it as a player would. */
export async function tuneIn(api, channelId) {
  const { status, body } = await api.get(`/channels/${channelId}/stream`);
  if (status !== 200) throw new Error(`No stream for ${channelId}: ${body.message}`);
  const urlOf = (file) => new URL(file, body.url).href;
  const get = (file) => api.get(urlOf(file));

  /** Empty until the track is served. Each has its `file` under the stream. */
  async function segments(track = 'v0') {
    const playlist = await get(`${track}/index.m3u8`);
    if (playlist.status !== 200) return [];
    return segmentsOf(playlist.body).map((one) => ({ ...one, file: `${track}/${one.uri}` }));
  }

  const media = async (track) => (await segments(track)).filter(({ gap }) => !gap);
  return { url: body.url, urlOf, get, segments, media };
}
