/** `npm run make:posters` draws the sample titles' art. Name some ids to draw only those. */
import { writeFile } from 'node:fs/promises';
import { artFile, SAMPLE_TITLES, STILLS, type Art } from '../catalogue/sample-titles';
import { canvas, layer } from './paint';
import { adventure } from './posters/adventure';
import { comedy } from './posters/comedy';
import { documentary } from './posters/documentary';
import { drama } from './posters/drama';
import { family } from './posters/family';
import { mystery } from './posters/mystery';
import { romance } from './posters/romance';
import { scienceFiction } from './posters/science-fiction';
import { serials } from './posters/serials';
import { thriller } from './posters/thriller';

const DESIGNS = {
  ...adventure,
  ...comedy,
  ...documentary,
  ...drama,
  ...family,
  ...mystery,
  ...romance,
  ...scienceFiction,
  ...serials,
  ...thriller,
};

/** A picture's size in pixels, and the part of the scene that it shows: its middle and height. */
interface Framing {
  pixels: readonly [width: number, height: number];
  x?: number;
  y: number;
  span: number;
}

const STILL_FRAMINGS = {
  'still-1': { y: 250, span: 440 },
  'still-2': { x: 30, y: 170, span: 210 },
  'still-3': { x: -190, y: 270, span: 330 },
  'still-4': { x: 130, y: 300, span: 250 },
};

async function save(id: string, art: Art, { pixels, x = 0, y, span }: Framing, draw: () => void) {
  [canvas.width, canvas.height] = pixels;
  const scale = canvas.height / span;
  layer({ x: canvas.width / 2 - x * scale, y: canvas.height / 2 - y * scale, scale }, draw);
  await writeFile(artFile(id, art), await canvas.encode('webp', 80));
}

const chosen = process.argv.slice(2);
for (const { id, seasons } of SAMPLE_TITLES) {
  if (chosen.length > 0 && !chosen.includes(id)) continue;
  const design = DESIGNS[id];
  if (!design) throw new Error(`${id} has no design`);
  const { scene, lettering, lift = 0 } = design;

  await save(id, 'poster', { pixels: [400, 600], y: 300, span: 600 }, () => {
    scene();
    lettering();
  });
  await save(id, 'backdrop', { pixels: [1280, 720], y: 300 + lift, span: 600 }, scene);
  for (const still of seasons ? STILLS : []) {
    const framing = STILL_FRAMINGS[still];
    await save(id, still, { ...framing, pixels: [480, 270], y: framing.y + lift }, scene);
  }
}
