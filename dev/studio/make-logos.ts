/** `npm run make:logos` draws the channel logos that the head-end publishes. */
import { writeFile } from 'node:fs/promises';
import { children } from './logos/children';
import { documentary } from './logos/documentary';
import { general } from './logos/general';
import { leisure } from './logos/leisure';
import { screen } from './logos/screen';
import { sport } from './logos/sport';
import { canvas, layer } from './paint';

const SIZE = 256;

const logos = { ...general, ...sport, ...screen, ...documentary, ...children, ...leisure };

canvas.width = canvas.height = SIZE;
for (const [id, draw] of Object.entries(logos)) {
  layer({ scale: SIZE / 100 }, draw);
  await writeFile(
    `${import.meta.dirname}/../head-end/logos/${id}.webp`,
    await canvas.encode('webp', 95),
  );
}
