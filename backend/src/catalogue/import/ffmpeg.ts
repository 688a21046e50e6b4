import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal';

// No playlists: a file that poses as a video must not make ffmpeg open other files or addresses.
const CONTAINERS = 'mov,matroska,mpegts,mpeg,mxf,avi,flv,ogg,asf';

export const input = (file: string) => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS],
  ...['-i', `file:${file}`],
];

interface Run {
  cwd?: string;
  onLine?(line: string): void;
}

export async function run(program: 'ffmpeg' | 'ffprobe', args: string[], { cwd, onLine }: Run) {
  const child = spawn(program, ['-v', 'error', ...args], {
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let complaint = '';
  createInterface(child.stdout).on('line', (line) => onLine?.(line));
  createInterface(child.stderr).on('line', (line) => (complaint = line.split(': ').at(-1) ?? ''));
  const [exitCode] = await once(child, 'close').catch((cause: unknown) => {
    throw new Error(`Importing video needs ${program}, which could not be started`, { cause });
  });
  if (exitCode !== 0) throw new Refusal('invalid_request', `ffmpeg cannot use it: ${complaint}`);
}

const Probe = z.object({
  format: z.object({ duration: z.coerce.number().default(0) }),
  streams: z.array(
    z.object({ codec_type: z.string(), width: z.int().default(0), height: z.int().default(0) }),
  ),
});

export async function probe(file: string) {
  const lines: string[] = [];
  const wanted = ['-show_entries', 'format=duration:stream=codec_type,width,height', '-of', 'json'];
  await run('ffprobe', [...wanted, ...input(file)], { onLine: (line) => lines.push(line) });
  const { format, streams } = Probe.parse(JSON.parse(lines.join('')));
  const picture = streams.find((stream) => stream.codec_type === 'video');
  if (!picture || !format.duration) throw new Refusal('invalid_request', 'It holds no video');
  const hasSound = streams.some((stream) => stream.codec_type === 'audio');
  return { width: picture.width, height: picture.height, durationSec: format.duration, hasSound };
}
