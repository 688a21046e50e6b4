import { cycle } from '../../random';
import { scatter, sway, times, type Scene } from '../motion';
import { disc, down, glow, layer, line, outward, rect, shape, wash, WIDTH } from '../paint';
import { birds, haze, pine, ridge, vignette } from '../scenery';

const ENVELOPE = 'M-14 92C-30 62-78 30-78-18A78 76 0 0 1 78-18C78 30 30 62 14 92Z';

const VALLEYS = [
  ['#e79a94', '#ffcfa3'],
  ['#bf748f', '#f7ae98'],
  ['#8a5286', '#dc8c90'],
  ['#533a72', '#a2648a'],
  ['#27204d', '#463069'],
].map((colors, depth) => ({
  colors,
  outline: ridge(`valley ${depth}`, 366 + depth * 50, 110, 5 - (depth >> 1)),
}));

const FLEET = [
  { x: 560, y: 246, scale: 0.16, stripes: ['#d9667a', '#f7c9a8'] },
  { x: 96, y: 236, scale: 0.24, stripes: ['#7f6bc4', '#f7d9c4'] },
  { x: 880, y: 226, scale: 0.3, stripes: ['#e2574c', '#ffd9a8'] },
  { x: 486, y: 128, scale: 0.42, stripes: ['#ffc233', '#f2762e'] },
  { x: 760, y: 130, scale: 0.66, stripes: ['#0f9ba8', '#fff3dc', '#17518f'] },
  { x: 276, y: 208, scale: 1.42, stripes: ['#e5303f', '#ff8a2b', '#ffd23f', '#fff3dc'] },
];

function balloon(t: number, stripes: string[]) {
  const flame = 0.7 + 0.3 * sway(t, 24) * sway(t, 5);
  line('M-14 92-9 112M14 92 9 112M-5 92-3 112M5 92 3 112', '#3b2430', 0.9);
  times(6, (panel) =>
    layer({ scale: [Math.cos(panel * 0.285), 1] }, () => shape(ENVELOPE, cycle(stripes, panel))),
  );
  shape(ENVELOPE, outward(40, -30, 150, '#fff2c455', '#ff9d5c00', '#3a1a5ea8'));
  layer({ within: ENVELOPE, light: true }, () => glow(0, 84, 70, '#ff9a3c', flame * 0.8));
  rect(-15, 88, 30, 6, '#4a2238', 2);
  glow(0, 99, 13, '#ffe9a0', flame);
  for (const x of [-5, 4]) disc(x, 109, 2.6, '#2c1a30');
  rect(-10, 112, 20, 15, down(112, 127, '#a8683c', '#5a3226'), 3);
  rect(-11, 111, 22, 3, '#3f2320', 2);
}

export const balloons: Scene = (t) => {
  wash(down(0, 350, '#3d5fb0', '#9a86c4', '#f7a6a0', '#ffdca0'));
  glow(650, 280, 460, '#ffe2a0', 0.9);
  disc(650, 280, 34, '#fffbe8');
  glow(650, 280, 110, '#ffffff', 0.8);
  scatter('cirrus', 12, (random) =>
    haze(
      random(0, WIDTH) + 20 * sway(t, 1, random()),
      random(30, 230),
      random(140, 300),
      '#ffe0d0',
      0.5,
    ),
  );
  VALLEYS.forEach(({ colors, outline }, depth) =>
    layer({ x: (sway(t) - 1) * (3 + depth * depth * 2) }, () => {
      const paint = down(290 + depth * 50, 400 + depth * 50, ...colors);
      haze(480 + 160 * sway(t, 1, depth / 3), 320 + depth * 50, 520, '#ffe6cf', 0.35);
      shape(outline, paint);
      if (depth < 3) return;
      scatter(`forest ${depth}`, 90, (random) => {
        const [x, y] = cycle(outline, random(0, outline.length * 0.56));
        pine(x + random(-8, 8), y + 6, random(14, 30) * (depth - 2), cycle(colors, 0));
      });
    }),
  );
  birds(t, 250, '#4a2f5e');
  FLEET.forEach(({ x, y, scale, stripes }, index) => {
    const drift = 26 * scale * sway(t, 1, index * 0.37);
    const lift = 14 * scale * sway(t, 1, index * 0.21 + 0.25);
    layer({ x: x + drift, y: y + lift, scale, turn: 0.02 * sway(t, 2, index / 5) }, () =>
      balloon(t, stripes),
    );
  });
  vignette(0.3);
};
