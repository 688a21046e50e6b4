import path from 'node:path';
import { Argument, Option, program } from 'commander';
import { drawStrip, STRIP_SCALE } from '../../dev/studio/strip';
import build from '../support/build';
import { startTourWorld, TOUR_PARTS, walk } from '../tour/tour';
import { makeContentAwkward } from './awkward';
import { capture, SIZES } from './capture';

const ROOT = path.resolve(import.meta.dirname, '../..');

const STRIP_STOPS = [
  'live-watching',
  'guide-grid',
  'recordings-list',
  'store-front',
  'playback-series',
];

program
  .name('npm run screenshots --')
  .description('Tours the app, and saves a picture of every screen and state in screenshots/.')
  .addArgument(new Argument('[parts...]', 'the parts to tour; all by default').choices(TOUR_PARTS))
  .addOption(new Option('--sizes <sizes...>', 'all by default').choices(Object.keys(SIZES)))
  .option('--norwegian', 'set the phone to Norwegian')
  .option('--large', 'set the text size to 200%')
  .option('--awkward', 'use very long names and other scripts, and no artwork')
  .option('--strip', "redraw the README's docs/screens.webp from the parts that it shows")
  .parse();

const { sizes = Object.keys(SIZES), strip, ...variant } = program.opts();
const folder = `${ROOT}/screenshots/${Object.keys(variant).sort().join('-') || 'plain'}`;
const device = {
  locale: variant.norwegian ? 'nb-NO' : 'en-GB',
  path: variant.large ? '/phone.html?textScale=2' : '/phone.html',
};

async function captureParts(world) {
  for (const part of program.args.length > 0 ? program.args : TOUR_PARTS) {
    console.log(`Touring ${part}`);
    await walk(world, part, (name, phone) => capture(phone, `${folder}/${name}`, sizes), device);
  }
  return folder;
}

async function captureStrip(world) {
  const screenshots = [];
  for (const wanted of STRIP_STOPS) {
    const keep = async (name, phone) => {
      if (name === wanted) await capture(phone, `${folder}/${name}`, ['phone']);
    };
    await walk(world, wanted.split('-')[0], keep, { ...device, deviceScaleFactor: STRIP_SCALE });
    screenshots.push(`${folder}/${wanted}.phone.png`);
  }
  const file = `${ROOT}/docs/screens.webp`;
  await drawStrip(screenshots, file);
  return file;
}

await build();
const world = await startTourWorld();
try {
  if (variant.awkward) await makeContentAwkward(world.backend.platform);
  console.log(`Saved ${await (strip ? captureStrip : captureParts)(world)}`);
} finally {
  await world.stop();
}
