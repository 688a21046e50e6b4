import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import xcode from 'xcode';

const IOS = `${import.meta.dirname}/../../mobile/ios`;

const { project } = xcode.project(`${IOS}/Afterglow.xcodeproj/project.pbxproj`).parseSync().hash;
const objects = Object.assign({}, ...Object.values(project.objects));

const follow = (references) => references.map(({ value }) => objects[value]);
const root = objects[project.rootObject];
const targetNamed = (name) => follow(root.targets).find((target) => target.name === name);
const phone = targetNamed('Afterglow');
const watch = targetNamed('AfterglowWatch');

const settingsOf = (target, name) =>
  follow(objects[target.buildConfigurationList].buildConfigurations).find(
    (configuration) => configuration.name === name,
  ).buildSettings;

test('every reference leads to an object', () => {
  const references = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
  expect(references.filter((id) => !objects[id])).toEqual([]);
});

test.each(['Debug', 'Release'])('the %s watch app is a companion to the phone app', (name) => {
  const {
    PRODUCT_BUNDLE_IDENTIFIER: phoneId,
    MARKETING_VERSION,
    CURRENT_PROJECT_VERSION,
  } = settingsOf(phone, name);
  expect(watch.productType).toBe('"com.apple.product-type.application"');
  expect(settingsOf(watch, name)).toMatchObject({
    SDKROOT: 'watchos',
    TARGETED_DEVICE_FAMILY: 4,
    PRODUCT_BUNDLE_IDENTIFIER: `${phoneId}.watchkitapp`,
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: phoneId,
    MARKETING_VERSION,
    CURRENT_PROJECT_VERSION,
  });
});

test('the phone app builds the watch app and embeds it', () => {
  expect(follow(phone.dependencies).map(({ target }) => objects[target])).toContain(watch);

  // Xcode reports a cycle if the embedding comes after scripts that read the finished app.
  const phases = follow(phone.buildPhases);
  const embed = phases[phases.findIndex(({ isa }) => isa === 'PBXResourcesBuildPhase') + 1];
  expect(embed).toMatchObject({
    isa: 'PBXCopyFilesBuildPhase',
    dstSubfolderSpec: 16,
    dstPath: '"$(CONTENTS_FOLDER_PATH)/Watch"',
  });
  expect(follow(embed.files).map(({ fileRef }) => fileRef)).toEqual([watch.productReference]);
});

test("the watch target builds exactly the files in the watch app's folder", () => {
  const group = follow(objects[root.mainGroup].children).find(({ path }) => path === watch.name);
  const onDisk = readdirSync(`${IOS}/${group.path}`)
    .filter((name) => !name.startsWith('.'))
    .sort();
  const builtBy = (phase) =>
    follow(follow(watch.buildPhases).find(({ isa }) => isa === phase).files)
      .map(({ fileRef }) => objects[fileRef].path)
      .sort();

  expect(
    follow(group.children)
      .map(({ path }) => path)
      .sort(),
  ).toEqual(onDisk);
  expect(builtBy('PBXSourcesBuildPhase')).toEqual(onDisk.filter((name) => name.endsWith('.swift')));
  expect(builtBy('PBXResourcesBuildPhase')).toEqual(
    onDisk.filter((name) => !name.endsWith('.swift')),
  );
});
