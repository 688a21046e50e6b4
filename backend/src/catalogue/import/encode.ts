import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { MASTER_PLAYLIST } from '../../origin/grants';
import { Refusal } from '../../platform/refusal';
import type { Storage } from '../../platform/storage';
import { downloadFile, downloadFolder, registerVideo, streamFolder } from '../videos';
import { input, probe, run } from './ffmpeg';

const SEGMENT_SEC = 4;

const LADDER = [
  { width: 640, height: 360, maxKbps: 700, crf: 26 },
  { width: 960, height: 540, maxKbps: 1500, crf: 23 },
  { width: 1280, height: 720, maxKbps: 2800, crf: 22 },
  { width: 1920, height: 1080, maxKbps: 5500, crf: 21 },
];
type Rung = (typeof LADDER)[number];

/** Never larger than the source, and at least two so that the download qualities differ. */
const rungsFor = (source: { width: number; height: number }) =>
  LADDER.filter(
    ({ width, height }, index) => index < 2 || width <= source.width || height <= source.height,
  );

const words = (options: string) => options.trim().split(/\s+/);

const rungFile = (index: number) => `${index}.mp4`;

const rungOutput = ({ width, height, maxKbps, crf }: Rung, index: number) =>
  words(`
    -map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1
    -vf yadif=deint=interlaced,scale='min(${width},iw)':'min(${height},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2
    -c:v libx264 -preset veryfast -pix_fmt yuv420p -crf ${crf}
    -maxrate ${maxKbps}k -bufsize ${2 * maxKbps}k -force_key_frames expr:gte(t,n_forced*${SEGMENT_SEC})
    -c:a aac -ac 2 -ar 48000 -b:a 128k -movflags +faststart ${rungFile(index)}`);

/** Cuts the encoded rungs into HLS segments, so that no picture is encoded twice. */
function ladderArguments(rungs: Rung[], hasSound: boolean) {
  const variants = rungs.map((_, index) => `v:${index}${hasSound ? `,a:${index}` : ''}`);
  return [
    ...rungs.flatMap((_, index) => input(rungFile(index))),
    ...rungs.flatMap(({ maxKbps }, index) => words(`-map ${index} -b:v:${index} ${maxKbps}k`)),
    ...['-var_stream_map', variants.join(' ')],
    ...words(`
      -c copy -f hls -hls_time ${SEGMENT_SEC} -hls_playlist_type vod -hls_flags independent_segments
      -hls_segment_type fmp4 -hls_fmp4_init_filename %v-init.mp4
      -hls_segment_filename stream/%v-%d.m4s -master_pl_name ${MASTER_PLAYLIST} stream/%v.m3u8`),
  ];
}

/** Makes and stores a source file's streaming ladder and its two downloads. */
export async function encodeVideo(
  storage: Storage,
  id: string,
  file: string,
  onProgress: (fraction: number) => void,
) {
  const source = await probe(file);
  const rungs = rungsFor(source);
  const cwd = await mkdtemp(path.join(tmpdir(), 'afterglow-encode-'));
  const store = (key: string, name: string) =>
    storage.media.put(key, createReadStream(path.join(cwd, name)));

  try {
    await run('ffmpeg', ['-progress', 'pipe:1', ...input(file), ...rungs.flatMap(rungOutput)], {
      cwd,
      onLine(line) {
        const [, microseconds] = /^out_time_us=(\d+)$/.exec(line) ?? [];
        if (microseconds) onProgress(Math.min(1, Number(microseconds) / 1e6 / source.durationSec));
      },
    });
    // ffmpeg ends happily where a cut-off file does, and half a film must not go on sale.
    const { durationSec, hasSound } = await probe(path.join(cwd, rungFile(0)));
    if (durationSec < source.durationSec * 0.98 - 1) {
      throw new Refusal('invalid_request', 'It ends early: the file is cut off or damaged');
    }

    await mkdir(path.join(cwd, 'stream'));
    await run('ffmpeg', ladderArguments(rungs, hasSound), { cwd });
    await pLimit(8).map(await readdir(path.join(cwd, 'stream')), (name) =>
      store(`${streamFolder(id)}/${name}`, `stream/${name}`),
    );
    const top = rungs.length - 1;
    await store(`${downloadFolder(id)}/${downloadFile('standard')}`, rungFile(Math.floor(top / 2)));
    await store(`${downloadFolder(id)}/${downloadFile('high')}`, rungFile(top));
    return await registerVideo(storage, id, durationSec);
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}
