/** `npm run make:clips -- [NAME…]` encodes the named clips and tunes, or all. Needs ffmpeg. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import {
  CLIP_NAMES,
  CLIP_SECONDS,
  FRAME_RATE,
  pictureFile,
  RENDITIONS,
  SEGMENT_SECONDS,
  tuneFile,
  type ClipName,
  type Tune,
} from '../clips/clips';
import type { Scene } from './motion';
import { perform, SAMPLE_RATE, SCORES } from './music';
import { canvas, HEIGHT, pen, WIDTH } from './paint';

const AAC_FRAME = 1024;
const FRAGMENTED = `-f mp4 -fflags +bitexact -frag_duration ${SEGMENT_SECONDS * 1e6}
  -movflags empty_moov+default_base_moof+negative_cts_offsets+skip_trailer`;

const flags = (text: string) => text.trim().split(/\s+/);

async function ffmpeg(input: Iterable<Buffer>, format: string, outputs: string[]) {
  const child = spawn('ffmpeg', [...flags(`-v error -y ${format} -i -`), ...outputs], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[code]] = await Promise.all([once(child, 'exit'), pipeline(input, child.stdin)]);
  if (code !== 0) throw new Error(`ffmpeg ended with code ${code}`);
}

function* framesOf(scene: Scene) {
  const count = CLIP_SECONDS * FRAME_RATE;
  for (let frame = 0; frame < count; frame++) {
    pen.reset();
    scene(frame / count);
    yield Buffer.from(canvas.data());
  }
}

async function encodePicture(clip: ClipName) {
  const scenes = (await import(`./scenes/${clip}.ts`)) as Record<ClipName, Scene>;
  // "stitchable" gives every clip the same header, so that a channel can cut between them.
  const outputs = RENDITIONS.flatMap((rendition) => [
    ...flags(`-vf scale=${rendition.width}:${rendition.height}:out_color_matrix=bt709
      -pix_fmt yuv420p -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
      -c:v libx264 -preset medium -profile:v high -level 3.1 -crf 26 -threads 2
      -maxrate ${rendition.bandwidth * 0.55} -bufsize ${rendition.bandwidth * 0.6}
      -x264-params stitchable=1:keyint=${SEGMENT_SECONDS * FRAME_RATE}:scenecut=0:aq-mode=3
      ${FRAGMENTED}`),
    pictureFile(clip, rendition),
  ]);
  const format = `-f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FRAME_RATE}`;
  await ffmpeg(framesOf(scenes[clip]), format, outputs);
}

function encodeTune(tune: Tune) {
  // The encoder puts one frame of its own first, so it is given one fewer.
  const samples = perform(SCORES[tune]).slice(0, -AAC_FRAME);
  return ffmpeg([Buffer.from(samples.buffer)], `-f f32le -ar ${SAMPLE_RATE} -ac 1`, [
    ...flags(`-c:a aac -b:a 32k -streamid 0:2 -use_stream_ids_as_track_ids 1 ${FRAGMENTED}`),
    tuneFile(tune),
  ]);
}

const asked = process.argv.slice(2);
const isWanted = (name: string) => asked.length === 0 || asked.includes(name);

for (const tune of (Object.keys(SCORES) as Tune[]).filter(isWanted)) await encodeTune(tune);
for (const clip of CLIP_NAMES.filter(isWanted)) {
  await encodePicture(clip);
  console.log(`Encoded ${clip}`);
}
