/** `npm run make:icons` draws the icons and launch marks of both phone apps and both watch apps. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../../mobile/src/theme/colors';
import { mark } from '../../mobile/src/theme/mark';

/** The night sky behind the mark, from its centre outwards. */
const SKY = ['#46221C', '#1D151B', colors.panel];
/** An icon's visible square, in the mark's units. */
const ICON_SIZE = 64;
const LAUNCH_MARK_POINTS = 96;

async function write(file: string, content: string | Buffer) {
  const target = path.join(import.meta.dirname, '../../mobile', file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, content);
}

function picture(pixels: number, size: number, background: 'url(#sky)' | 'none') {
  const stops = (shades: readonly string[]) =>
    shades.map((shade, index) => `<stop offset="${index / 2}" stop-color="${shade}"/>`).join('');
  const margin = (size - mark.size) / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
      <radialGradient id="sky" r="0.7">${stops(SKY)}</radialGradient>
      <linearGradient id="sun" x2="0" y2="1">${stops(mark.shades)}</linearGradient>
      <rect width="${size}" height="${size}" fill="${background}"/>
      <path transform="translate(${margin} ${margin})" d="${mark.path}" fill="url(#sun)"/>
    </svg>`),
  ).png({ compressionLevel: 9, adaptiveFiltering: true });
}

const describeAsset = (folder: string, contents: object) =>
  write(
    `${folder}/Contents.json`,
    JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2) + '\n',
  );

async function drawForApple() {
  const phone = 'ios/Afterglow/Images.xcassets';
  const catalogues = { ios: phone, watchos: 'ios/AfterglowWatch/Assets.xcassets' };
  // The App Store refuses an icon that has an alpha channel.
  const icon = await picture(1024, ICON_SIZE, 'url(#sky)').removeAlpha().toBuffer();
  for (const [platform, catalogue] of Object.entries(catalogues)) {
    await write(`${catalogue}/AppIcon.appiconset/AppIcon.png`, icon);
    await describeAsset(`${catalogue}/AppIcon.appiconset`, {
      images: [{ filename: 'AppIcon.png', idiom: 'universal', platform, size: '1024x1024' }],
    });
  }

  const images = [];
  for (const scale of [2, 3]) {
    const filename = `LaunchMark@${scale}x.png`;
    const drawn = picture(LAUNCH_MARK_POINTS * scale, mark.size, 'none');
    await write(`${phone}/LaunchMark.imageset/${filename}`, await drawn.toBuffer());
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await describeAsset(`${phone}/LaunchMark.imageset`, { images });

  const [red, green, blue] = [1, 3, 5].map((at) => `0x${colors.page.slice(at, at + 2)}`);
  const color = { 'color-space': 'srgb', components: { alpha: '1.000', red, green, blue } };
  await describeAsset(`${phone}/Page.colorset`, { colors: [{ idiom: 'universal', color }] });
}

const shaded = (outline: string, shape: string, [start, centre, end]: readonly string[]) => `
        <path android:pathData="${outline}">
            <aapt:attr name="android:fillColor">
                <gradient ${shape}
                    android:startColor="${start}" android:centerColor="${centre}" android:endColor="${end}" />
            </aapt:attr>
        </path>`;

const vector = (dp: number, size: number, shape: string, margin = (size - mark.size) / 2) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${margin}" android:translateY="${margin}">${shape}
    </group>
</vector>`;

async function drawForAndroid() {
  // Launchers show the middle two thirds of a layer.
  const layer = ICON_SIZE * 1.5;
  const outwards = `android:type="radial" android:centerX="${layer / 2}" android:centerY="${layer / 2}" android:gradientRadius="${ICON_SIZE * 0.7}"`;
  const downwards = `android:type="linear" android:startY="${mark.top}" android:endY="${mark.bottom}"`;
  const sky = shaded(`M0 0H${layer}V${layer}H0Z`, outwards, SKY);
  const sun = shaded(mark.path, downwards, mark.shades);
  const white = `\n        <path android:fillColor="#FFFFFF" android:pathData="${mark.path}" />`;
  const splashDp = 288;

  const resources = {
    'brand/drawable/ic_launcher_background': vector(108, layer, sky, 0),
    'brand/drawable/ic_launcher_foreground': vector(108, layer, sun),
    'brand/drawable/ic_launcher_monochrome': vector(108, layer, white),
    'app/src/main/res/drawable/ic_notification': vector(24, mark.size, white),
    'app/src/main/res/drawable/launch_mark': vector(
      splashDp,
      (mark.size * splashDp) / LAUNCH_MARK_POINTS,
      sun,
    ),
    'app/src/main/res/values/colors': `<resources>
    <color name="ember">${colors.ember}</color>
    <color name="page">${colors.page}</color>
</resources>`,
  };
  for (const [name, xml] of Object.entries(resources)) {
    await write(`android/${name}.xml`, `<!-- Made by npm run make:icons. -->\n${xml}\n`);
  }
}

await Promise.all([drawForApple(), drawForAndroid()]);
