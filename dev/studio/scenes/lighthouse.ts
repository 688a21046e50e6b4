import { scatter, sway, times, type Scene } from '../motion';
import {
  across,
  disc,
  down,
  faded,
  glow,
  layer,
  line,
  oval,
  rect,
  shape,
  wash,
  WIDTH,
  type Point,
} from '../paint';
import { birds, haze, ridge, stars, vignette } from '../scenery';

const HORIZON = 340;
const TOWER = 'M-30 0-19-170H19L30 0Z';
const ISLANDS = ridge('islands', HORIZON + 26, 80, 7);

function swell(t: number, row: number) {
  const y = HORIZON + 46 + row * row * 4 + row * 16;
  const crest = times(97, (step): Point => [
    step * 10,
    y +
      (3 + row * 2) *
        (sway(step / 96, 7 - row, t * 3 + row * 0.37) + 0.4 * sway(step / 96, 13 - row, -t * 2)),
  ]);
  shape(
    [...crest, [WIDTH, 540], [0, 540]],
    down(y - 10, y + 60, faded('#27608f', 0.5 + row * 0.12), '#0b1f47'),
  );
  line(crest, across(0, WIDTH, '#ffc9a050', '#ffe0b0d0', '#9fd0f050', '#9fd0f030'), 1.6);
}

function station(t: number) {
  rect(20, -44, 96, 46, across(20, 116, '#f7dcc9', '#9a8fb3'));
  shape('M14-42 34-70H104L124-42Z', '#7d2433');
  for (const x of [50, 84]) rect(x, -32, 14, 17, '#ffd166');
  shape(TOWER, '#fff3e6');
  layer({ within: TOWER }, () => [-136, -68].forEach((y) => rect(-32, y, 64, 34, '#e0343c')));
  shape(TOWER, across(-26, 30, '#ffb87a30', '#1a1a5a00', '#1a1a5a90'));
  rect(-15, -204, 30, 32, '#fff0b0');
  line('M-27-172H27M-26-172V-184H26V-172M-15-172V-204M15-172V-204', '#241a38', 2.5);
  shape('M-21-203Q0-232 21-203Z', '#a3242f');
  layer({ y: -190, light: true }, () => {
    glow(0, 0, 120, '#ffd98a', 0.9 - 0.4 * Math.abs(sway(t, 2, 0.1)));
    for (const side of [-1, 1]) {
      const reach = side * 820 * sway(t, 2, 0.1) + 0.1;
      for (const spread of [46, 76])
        shape(
          `M0-6 ${reach} ${-spread}V${spread}L0 6Z`,
          across(0, reach, '#ffe9b058', '#ffe9b000'),
        );
    }
  });
}

function boat() {
  line('M-6-20V-78M-6-72 46-22M-6-72-48-18', '#1a1733', 1.6);
  rect(-36, -42, 30, 28, '#f2dfd0', 3);
  rect(-29, -36, 16, 9, '#ffc94a');
  shape('M-52-18Q10-12 54-27L40 8H-44Z', '#b82e35');
  line('M-52-18Q10-12 54-27', '#fff3e6', 3);
}

export const lighthouse: Scene = (t) => {
  wash(down(0, HORIZON, '#14275e', '#3f5499', '#d9808a', '#ffc67d'));
  stars(t, 50, 110);
  glow(300, 310, 380, '#ffc27a', 0.9);
  disc(300, 300, 36, '#fff3cf');
  scatter('dusk', 16, (random, index) =>
    haze(
      random(0, WIDTH) + 26 * sway(t, 1, random()),
      random(90, 280),
      random(120, 280),
      index % 2 ? '#ffb59a' : '#54478f',
      0.75,
    ),
  );
  shape(ISLANDS, down(280, HORIZON, '#7a5a94', '#b8798f'));
  rect(0, HORIZON, WIDTH, 200, down(HORIZON, 430, '#e09a8a', '#35598f'));
  scatter('glitter', 60, (random) => {
    const depth = random(2, 56);
    oval(
      300 + random(-1, 1) * (26 + depth),
      HORIZON + depth,
      random(6, 22),
      1,
      faded('#fff3cf', 0.5 + 0.5 * sway(t, 8, random())),
    );
  });
  swell(t, 0);
  layer(
    { x: 420 + 30 * sway(t), y: 402 + 3 * sway(t, 3), turn: 0.06 * sway(t, 3, 0.2), scale: 0.9 },
    boat,
  );
  swell(t, 1);
  layer({ x: 730, y: 318 }, () => station(t));
  shape(
    'M560 470 596 402 628 388 650 336 690 314H860L910 338 960 330V470Z',
    down(314, 460, '#43365e', '#12142e'),
  );
  shape(
    'M690 314 650 336 628 388 596 402 572 450 640 410 668 352 716 330 700 392 748 326 800 314Z',
    down(314, 450, '#c47f78', '#3a3057'),
  );
  scatter('surf', 12, (random) =>
    glow(random(560, 760), 436, 30 + 16 * sway(t, 3, random()), '#eaf4ff', 0.6),
  );
  for (const row of [2, 3, 4]) swell(t, row);
  birds(t, 190, '#241f4a');
  vignette(0.35);
};
