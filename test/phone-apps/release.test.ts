import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { dependencies } from '../../mobile/package.json';

const ROOT = path.resolve(import.meta.dirname, '../..');
const MOBILE = `${ROOT}/mobile`;
const HERMESC = `${ROOT}/node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const BACKEND_URL = 'https://tv.example.com';

const SHIPPED = /^(core\/src\/|mobile\/(src\/|index\.js$|app\.json$)|(mobile\/)?node_modules\/)/;
const NOT_FOR_PHONES =
  /node_modules\/(@afterglow|@testing-library|hls\.js|react-dom|react-native-web)\//;

const out = await mkdtemp(path.join(tmpdir(), 'afterglow-phone-'));
afterAll(() => rm(out, { recursive: true }));

const run = promisify(execFile);

function reactNative(command, options = {}, address = BACKEND_URL) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const env = { ...process.env, NODE_ENV: undefined, BACKEND_URL: address };
  return run('node', ['../node_modules/react-native/cli.js', command, ...flags], {
    cwd: MOBILE,
    env,
  });
}

const release = (platform) => ({
  platform,
  dev: false,
  minify: false,
  'entry-file': 'index.js',
  'bundle-output': `${out}/${platform}.js`,
  'sourcemap-output': `${out}/${platform}.map`,
  'max-workers': 2,
});

describe.each([
  { platform: 'android', firebaseFile: 'android/app/google-services.json' },
  { platform: 'ios', firebaseFile: 'ios/GoogleService-Info.plist' },
])('$platform', ({ platform, firebaseFile }) => {
  const bundle = `${out}/${platform}`;

  test('the release bundle holds nothing from dev/ or test/', async () => {
    await reactNative('bundle', release(platform));

    const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
    const modules = sources
      .filter((source) => source !== '__prelude__')
      .map((source) => path.relative(ROOT, source));
    expect(modules).toContain(`mobile/src/native/watch.${platform}.ts`);
    expect(modules.filter((file) => !SHIPPED.test(file) || NOT_FOR_PHONES.test(file))).toEqual([]);

    const code = await readFile(`${bundle}.js`, 'utf8');
    expect([BACKEND_URL, '127.0.0.1:4000'].filter((address) => code.includes(address))).toEqual([
      BACKEND_URL,
    ]);
  });

  test('that bundle compiles with Hermes', async ({ skip }) => {
    skip(
      process.platform === 'linux' && process.arch !== 'x64',
      'hermesc has no build for this Linux',
    );
    await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, `${bundle}.js`]);
    expect(existsSync(`${bundle}.hbc`)).toBe(true);
  });

  test('autolinking finds every native library', async () => {
    const config = JSON.parse((await reactNative('config')).stdout);
    const unlinked = Object.keys(dependencies)
      .filter((name) => existsSync(`${ROOT}/node_modules/${name}/android`))
      .filter((name) => !config.dependencies[name]?.platforms[platform]);

    expect(config.project[platform].sourceDir).toBe(`${MOBILE}/${platform}`);
    expect(unlinked).toEqual([
      ...(existsSync(`${MOBILE}/${firebaseFile}`) ? [] : ['@react-native-firebase/crashlytics']),
      ...(platform === 'android' ? ['react-native-watch-connectivity'] : []),
    ]);
  });
});

test("codegen passes, and the app's Android modules implement what it asks for", async () => {
  await reactNative('codegen', { platform: 'all', outputPath: out });
  expect(existsSync(`${out}/build/generated/ios/ReactCodegen/ReactCodegen.podspec`)).toBe(true);

  for (const module of ['audio/AudioFocus', 'watch/WearBridge']) {
    const specs = `${out}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
    const spec = await readFile(`${specs}/Native${path.basename(module)}Spec.java`, 'utf8');
    const kotlin = await readFile(
      `${MOBILE}/android/app/src/main/java/tv/afterglow/app/${module}Module.kt`,
      'utf8',
    );
    expect(kotlin.match(/(?<=override fun )\w+/g)).toEqual(
      expect.arrayContaining(spec.match(/(?<=public abstract void )\w+/g)),
    );
  }
});

test.each(['', 'http://tv.example.com'])(
  'a release for the backend "%s" is refused',
  async (address) => {
    await expect(reactNative('bundle', release('ios'), address)).rejects.toThrow('Set BACKEND_URL');
  },
);
