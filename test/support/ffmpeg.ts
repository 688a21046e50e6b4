import { spawnSync } from 'node:child_process';

/** For `test.skipIf`. Under CI nothing is skipped, so the tests fail instead. */
export const lacksFfmpeg = !process.env.CI && spawnSync('ffmpeg', ['-version']).status !== 0;

if (lacksFfmpeg) console.warn('SKIPPED: tests that need ffmpeg, which is not on PATH.');
