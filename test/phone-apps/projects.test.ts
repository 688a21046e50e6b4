import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { version } from '../../mobile/package.json';
import { fonts } from '../../mobile/src/theme/type';

const MOBILE = path.resolve(import.meta.dirname, '../../mobile');

const read = (file) => readFileSync(`${MOBILE}/${file}`, 'utf8');
const filesLike = (...patterns) =>
  execFileSync('git', ['ls-files', ...patterns], { cwd: MOBILE, encoding: 'utf8' })
    .trim()
    .split('\n');

const xcodeProject = read('ios/Afterglow.xcodeproj/project.pbxproj');

test('every manifest, resource and property list is well-formed', () => {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  for (const file of filesLike('*.xml', '*.plist', '*.xcprivacy', '*.xcscheme')) {
    expect(() => parser.parseFromString(read(file), 'text/xml'), file).not.toThrow();
  }
});

test.each(['app', 'wear'])('every resource that the Android %s module names exists', (module) => {
  const files = filesLike(`android/${module}/*.xml`, 'android/brand/*.xml');
  const defined = files.flatMap((file) => [
    file.replace(/^.*\/(\w+)[\w-]*\/(\w+)\.xml$/, '@$1/$2'),
    ...[...read(file).matchAll(/<(?:string-)?(\w+) name="(.+?)"/g)].map(
      ([, kind, name]) => `@${kind}/${name}`,
    ),
  ]);
  const named = files
    .map(read)
    .join()
    .match(/@\w+\/[\w.]+/g);
  expect(named.filter((resource) => !defined.includes(resource))).toEqual([]);
});

test.each(Object.values(fonts))('the font %s is shipped', (font) => {
  expect(existsSync(`${MOBILE}/assets/fonts/${font}.ttf`)).toBe(true);
  expect(read('ios/Afterglow/Info.plist')).toContain(`<string>fonts/${font}.ttf</string>`);
});

test("Xcode builds the phone app's files, with the version that Android gets", () => {
  for (const file of filesLike('ios/Afterglow/*.swift', 'ios/Afterglow/*.xcprivacy')) {
    expect(xcodeProject).toMatch(new RegExp(`${path.basename(file)} in (Sources|Resources) \\*/,`));
  }
  expect(new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(
    new Set([version]),
  );
});
