import { cycle, seededRandom } from '../random';
import { mix, scatter, sway, times, wrap } from './motion';
import {
  disc,
  down,
  faded,
  glow,
  HEIGHT,
  layer,
  line,
  outward,
  shape,
  wash,
  WIDTH,
  type Paint,
  type Point,
} from './paint';

export function stars(t: number, count: number, bottom: number) {
  scatter('stars', count, (random, index) => {
    const [x, y] = [random(0, WIDTH), random(0, bottom)];
    const shine = random(0.3, 0.8) + 0.2 * sway(t, 4, random());
    disc(x, y, random(0.4, 1.2), faded('#ffffff', shine));
    if (index % 20 === 0) glow(x, y, 7, '#cfe0ff', shine);
  });
}

/** Land from the bottom of the frame up to a jagged skyline, two frames wide. */
export function ridge(seed: string, base: number, height: number, peaks = 6): Point[] {
  const random = seededRandom(seed);
  const octaves = times(5, (octave) =>
    times(peaks * 2 ** octave, (index) => random(0, 0.65) + (index % 2) * 0.35),
  );
  const steps = peaks * 16;
  const skyline = times(2 * steps + 1, (step): Point => {
    const rise = octaves.reduce((sum, heights, octave) => {
      const at = (step / steps) * heights.length;
      return sum + mix(cycle(heights, at), cycle(heights, at + 1), wrap(at)) * 0.45 ** octave;
    }, 0);
    return [(step / steps) * WIDTH, base - (rise / 1.5) * height];
  });
  return [...skyline, [2 * WIDTH, HEIGHT], [-WIDTH, HEIGHT]];
}

/** A ridge whose slopes to the right of each summit lie in shade. */
export function mountains(outline: Point[], lit: Paint, shade: Paint) {
  shape(outline, lit);
  layer({ within: outline }, () =>
    outline.forEach(([x, y], index) => {
      const around = outline.slice(Math.max(0, index - 3), index + 4);
      if (around.some(([, other]) => other < y)) return;
      const random = seededRandom(Math.round(y));
      const spine = times(12, (step): Point => [x + step * random(-2, 4), y + step * 18]);
      shape([...spine, [x + 150, y + 200], [x + 62, y + 44], [x + 50, y - 30]], shade);
    }),
  );
}

export function pine(x: number, y: number, height: number, paint: Paint) {
  const outline =
    'M0-100 9-76 4-77 15-52 8-54 21-29 12-31 27-7 3-9V4H-3V-9L-27-7-12-31-21-29-8-54-15-52-4-77-9-76Z';
  layer({ x, y, scale: height / 100 }, () => shape(outline, paint));
}

export function cloud(x: number, y: number, scale: number, top: string, bottom = top) {
  const outline = 'M-60 20a20 20 0 0 1 2-40a28 28 0 0 1 38-16a36 36 0 0 1 66 10a23 23 0 0 1 12 46Z';
  layer({ x, y, scale }, () => shape(outline, down(-50, 20, top, bottom)));
}

/** A soft, flat streak of mist or high cloud. */
export function haze(x: number, y: number, width: number, color: string, strength: number) {
  layer({ x, y, scale: [1, 0.12] }, () => glow(0, 0, width, color, strength));
}

export function birds(t: number, y: number, color: string) {
  scatter('birds', 7, (random) => {
    const flap = 4 * sway(t, 28, random());
    const x = mix(-40, WIDTH + 40, wrap(t + random(0.1, 0.24)));
    layer({ x, y: y + random(-26, 26) + 6 * sway(t, 2), scale: random(0.6, 1) }, () =>
      line(`M-10 ${flap}Q-4-5 0 0Q4-5 10 ${flap}`, color, 1.8),
    );
  });
}

export function vignette(strength = 0.45) {
  const clear = '#00000000';
  wash(outward(WIDTH / 2, HEIGHT / 2, 600, clear, clear, faded('#000008', strength)));
}
