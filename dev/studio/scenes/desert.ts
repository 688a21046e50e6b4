import { mix, scatter, sway, times, wrap, type Scene } from '../motion';
import { disc, down, glow, layer, line, oval, rect, shape, wash, WIDTH } from '../paint';
import { birds, haze, ridge, vignette } from '../scenery';

const DARK = '#1f0a12';
const GROUND = 432;
const BUTTE =
  'M-130 0-76-48-68-132-50-140-8-138-2-96 6-96 10-134 30-130 36-84 48-82 52-118 62-116 68-46 130 0Z';
const HORSE =
  'M-52-84Q-30-92-6-84 14-86 26-96 42-120 58-122L60-132 66-121Q76-112 88-92L82-85 62-98Q52-82 46-62 38-46 18-47-10-43-28-52-58-46-60-68Z';

const passing = (t: number, laps: number, phase: number) => mix(1060, -100, wrap(t * laps + phase));

function leg(t: number, x: number, phase: number) {
  layer({ x, y: -60, turn: 0.34 * sway(t, 14, phase) }, () => {
    shape('M-11-6H11L4 32H-4Z', DARK);
    layer({ y: 30, turn: 0.7 * Math.max(0, -sway(t, 14, phase + 0.25)) }, () =>
      line('M0 0V28H3', DARK, 6),
    );
  });
}

function rider(t: number) {
  [-46, 30, -42, 34].forEach((x, index) => leg(t, x, index / 4));
  layer({ y: 1.2 * sway(t, 28) }, () => {
    shape(HORSE, DARK);
    shape(`M-54-82Q-82-80 ${-80 + 4 * sway(t, 7)}-30-64-48-58-70Z`, DARK);
    layer({ x: -6, y: -84, turn: 0.04 * sway(t, 14) }, () => {
      shape(`M${-28 + 2 * sway(t, 21)} 2-12-42Q0-50 11-42L14 2Z`, DARK);
      line('M6-36 18-20 32-18', DARK, 7);
      line('M32-18Q56 2 86-8', DARK, 1.2);
      disc(1, -54, 8, DARK);
      shape('M-21-63Q-12-59-8-62L-6-73Q1-70 8-73L10-62Q16-60 23-64 18-55 1-56-16-55-21-63Z', DARK);
    });
  });
}

export const desert: Scene = (t) => {
  wash(down(40, 400, '#5c1a4f', '#d1373f', '#ff8a33', '#ffd070'));
  glow(500, 290, 460, '#ffd98a', 0.9);
  disc(500, 290, 138, down(152, 400, '#fffbe0', '#ffc94f'));
  scatter('streaks', 10, (random) =>
    haze(
      random(0, WIDTH) + 20 * sway(t, 1, random()),
      random(80, 250),
      random(160, 300),
      '#a82a4a',
      0.55,
    ),
  );
  shape(ridge('badlands', 400, 50, 6), '#ee8a4a');
  layer({ x: 700, y: 396, scale: 0.55 }, () => shape(BUTTE, down(-140, 0, '#c9503f', '#e87a45')));
  layer({ x: 150, y: 410, scale: 1.45 }, () => shape(BUTTE, down(-140, 0, '#7d2238', '#c9503a')));
  layer({ x: 880, y: 410, scale: [-1.2, 1.1] }, () =>
    shape(BUTTE, down(-140, 0, '#8f2a3a', '#c9503a')),
  );
  rect(0, 402, WIDTH, 60, down(402, 440, '#d15c38', '#8f2c2e'));
  haze(480, 404, 620, '#ffd08a', 0.6);
  scatter('cacti', 4, (random, index) =>
    layer({ x: passing(t, 1, index / 4), y: GROUND, scale: random(0.5, 1.05) }, () =>
      line('M0 0V-104M0-40Q-24-38-24-56V-76M0-54Q22-52 22-68V-88', '#4a1420', 12),
    ),
  );
  times(10, (puff) => {
    const age = wrap(t * 4 + puff / 10);
    glow(470 - age * 300, GROUND - age * 26, 20 + age * 50, '#ffc98a', 0.35 * sway(age, 0.5));
  });
  layer({ x: 330, y: GROUND, scale: 0.88 }, () => rider(t + 0.03));
  layer({ x: 510, y: GROUND, scale: 1.15 }, () => rider(t));
  rect(0, GROUND, WIDTH, 110, DARK);
  scatter('scrub', 30, (random, index) =>
    layer({ x: passing(t, 1, random()), y: GROUND + 1, scale: random(0.5, 1.2) }, () =>
      index % 2 ? oval(0, 0, 12, 5, DARK) : line('M-9-12 0 0-2-18M5-15 0 0 12-9', DARK, 1.6),
    ),
  );
  birds(t, 140, '#3d1026');
  vignette(0.35);
  for (const y of [0, 492]) rect(0, y, WIDTH, 48, '#000000');
};
