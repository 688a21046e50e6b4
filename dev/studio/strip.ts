import { writeFile } from 'node:fs/promises';
import { createCanvas, loadImage, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import { colors } from '../../mobile/src/theme/colors';

export const STRIP_SCALE = 1.5;

const [width, height] = [390, 844];
const [MARGIN, GAP, BEZEL, CORNER] = [64, 56, 10, 22];

function paintDusk(pen: SKRSContext2D, size: { width: number; height: number }) {
  const dusk = pen.createLinearGradient(0, 0, 0, size.height);
  dusk.addColorStop(0, colors.panel);
  dusk.addColorStop(0.55, '#3A1730');
  dusk.addColorStop(1, colors.ember);
  pen.fillStyle = dusk;
  pen.roundRect(0, 0, size.width, size.height, CORNER);
  pen.fill();
}

function paintPhone(pen: SKRSContext2D, screen: Image, left: number) {
  pen.save();
  pen.translate(left, MARGIN);
  pen.beginPath();
  pen.roundRect(-BEZEL, -BEZEL, width + 2 * BEZEL, height + 2 * BEZEL, CORNER + BEZEL);
  Object.assign(pen, { fillStyle: '#000', strokeStyle: colors.field, lineWidth: 3 });
  pen.fill();
  pen.stroke();
  pen.beginPath();
  pen.roundRect(0, 0, width, height, CORNER);
  pen.clip();
  pen.drawImage(screen, 0, 0, width, height);
  pen.restore();
}

/** Sets phone screenshots side by side, for the README. */
export async function drawStrip(screenshots: string[], file: string) {
  const size = {
    width: 2 * MARGIN + screenshots.length * (width + GAP) - GAP,
    height: 2 * MARGIN + height,
  };
  const canvas = createCanvas(size.width * STRIP_SCALE, size.height * STRIP_SCALE);
  const pen = canvas.getContext('2d');
  pen.scale(STRIP_SCALE, STRIP_SCALE);
  paintDusk(pen, size);
  for (const [index, screenshot] of screenshots.entries()) {
    paintPhone(pen, await loadImage(screenshot), MARGIN + index * (width + GAP));
  }
  await writeFile(file, await canvas.encode('webp', 86));
}
