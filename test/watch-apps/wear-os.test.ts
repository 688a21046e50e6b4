import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { WATCH_PATIENCE_MS } from '@afterglow/core/watch/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { samples } from '../../core/test/watch/samples';

const MOBILE = path.resolve(import.meta.dirname, '../../mobile');
const WEAR = 'android/wear/src/main';
const PHONE = 'android/app/src/main';
const WEAR_CODE = `${WEAR}/java/tv/afterglow/app/wear`;
const BRIDGE_CODE = `${PHONE}/java/tv/afterglow/app/watch`;

const read = (file) => readFile(path.join(MOBILE, file), 'utf8');

async function run(command, ...args) {
  const { stdout } = await promisify(execFile)(command, args, { cwd: MOBILE }).catch((error) => {
    const isMissing = error.code === 'ENOENT';
    throw new Error(
      isMissing ? `Put ${command} on PATH; see docs/watch.md.` : error.stdout + error.stderr,
    );
  });
  return stdout.trim();
}

function asKotlin(value) {
  if (Array.isArray(value)) return `listOf<Any>(${value.map(asKotlin)})`;
  if (typeof value !== 'object') return JSON.stringify(value).replaceAll('$', '\\$');
  const pairs = Object.entries(value).map(([name, field]) => `"${name}" to ${asKotlin(field)}`);
  return `mapOf<String, Any>(${pairs})`;
}

test('the protocol code compiles and understands every sample', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'afterglow-wear-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const pairs = samples.map(({ request, reply }) => `${asKotlin(request)} to ${asKotlin(reply)}`);
  await writeFile(
    `${folder}/Samples.kt`,
    `const val EXPECTED_PATIENCE_MS = ${WATCH_PATIENCE_MS}L\nval samples = listOf(${pairs})`,
  );
  const sources = [
    `${WEAR_CODE}/protocol`,
    `${import.meta.dirname}/ProtocolCheck.kt`,
    `${folder}/Samples.kt`,
  ];

  await run('kotlinc', '-language-version', '2.1', '-d', folder, ...sources);

  expect(await run('kotlin', '-cp', folder, 'ProtocolCheckKt')).toBe(
    `${samples.length} samples understood`,
  );
});

test('the watch app and the phone app pass ktlint', async () => {
  const report = await run(
    'ktlint',
    '--log-level=error',
    `${WEAR_CODE}/**/*.kt`,
    `${PHONE}/java/**/*.kt`,
  );
  expect(report).toBe('');
});

test.each([
  ['afterglow_phone', `${WEAR_CODE}/DataLayer.kt`, `${PHONE}/res/values/wear.xml`],
  ['"/afterglow/relay"', `${WEAR_CODE}/DataLayer.kt`, `${PHONE}/AndroidManifest.xml`],
  [/["']WatchRequest["']/, `${BRIDGE_CODE}/WatchRequestService.kt`, 'src/native/watch.android.ts'],
])('both ends of the bridge use the name %s', async (name, sender, receiver) => {
  expect(await read(sender)).toMatch(name);
  expect(await read(receiver)).toMatch(name);
});

test('every string has a Norwegian translation', async () => {
  const namesIn = async (folder) =>
    (await read(`${WEAR}/res/${folder}/strings.xml`)).match(/name="\w+">/g);
  expect(await namesIn('values-nb')).toEqual(await namesIn('values'));
});
