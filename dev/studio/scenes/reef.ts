import { cycle, type Random } from '../../random';
import { mix, scatter, sway, times, wrap, type Scene } from '../motion';
import {
  disc,
  down,
  ellipse,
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
import { ridge, vignette } from '../scenery';

const CORALS = ['#ff6f91', '#ff9a52', '#c678f2', '#ffd166'];
const FISH = 'M24 0Q6-22-16-3L-28-12Q-24 0-28 12L-16 3Q6 22 24 0Z';
const SHELL = 'M-92 8C-76-62 50-72 78 0Q0 26-92 8Z';
const BANKS = [
  ridge('far reef', 450, 170, 4),
  ridge('reef', 510, 130, 5),
  ridge('sand', 548, 60, 3),
] as const;

function fish(color: string, stripe: string) {
  shape(FISH, color);
  layer({ within: FISH }, () => [-9, 5].forEach((x) => rect(x, -14, 5, 28, stripe)));
  disc(16, -2, 1.8, '#0b1f3a');
}

function turtle(t: number) {
  const flipper = (x: number, scale: number, phase: number, color: string) =>
    layer({ x, y: 12, scale, turn: 0.25 + 0.45 * sway(t, 5, phase) }, () =>
      shape('M14-8Q26 44-52 84-22 40-18-4Z', color),
    );
  flipper(54, 0.85, 0.08, '#3f8f73');
  flipper(-70, 0.55, 0.4, '#6fbf8a');
  shape(
    'M60-10Q88-14 100-28C128-42 150-20 146-6Q132 10 104 8 84 24 56 20Z',
    down(-34, 20, '#7fcf94', '#dcedb0'),
  );
  disc(124, -18, 5.5, '#10283a');
  disc(126, -20, 1.8, '#ffffff');
  line('M144-6Q132 0 120-4', '#2f6f5a', 1.8);
  oval(-6, 12, 80, 20, '#f0e2a8');
  shape(SHELL, down(-52, 16, '#d99a45', '#74421f'));
  layer({ within: SHELL }, () =>
    line(
      'M-80-14-52-8-34-24-6-12 18-28 44-12 70-20M-34-24-38-56M18-28 16-60M-52-8-56 16M-6-12V20M44-12 48 16',
      '#ffe2a080',
      2.5,
    ),
  );
  line('M-92 8Q0 26 78 0', '#f5cf7d', 6);
  flipper(40, 1.05, 0, '#86d49b');
}

function coral(random: Random, color: string, depth: number) {
  line('M0 0V-26', color, 4 + depth * 2.2);
  if (depth === 0) return;
  for (const side of [-1, 1]) {
    layer({ y: -26, turn: side * random(0.25, 0.65), scale: random(0.72, 0.95) }, () =>
      coral(random, color, depth - 1),
    );
  }
}

function kelp(t: number, x: number, length: number, color: string) {
  const stem = times(length, (joint): Point => [
    x + joint * 1.5 * sway(t, 2, x / 300 - joint / 16),
    540 - joint * 20,
  ]);
  line(stem, color, 4);
  stem.forEach(([x, y], joint) =>
    layer({ x, y, turn: joint % 2 ? -0.9 : -2.3 }, () => oval(20, 0, 24, 7, color)),
  );
}

export const reef: Scene = (t) => {
  wash(down(0, 540, '#3fe0e6', '#0c9bd1', '#0a55a3', '#0a2f73'));
  glow(360, -40, 420, '#eafffb');
  scatter('rays', 9, (random, ray) =>
    layer(
      { x: 360, y: -200, turn: (ray - 4.6) * 0.17 + 0.03 * sway(t, 1, random()), light: true },
      () => shape(`M0 0-${random(14, 50)} 720H30Z`, down(150, 700, '#bffff430', '#bffff400')),
    ),
  );
  shape(BANKS[0], down(280, 480, '#0b6fb3', '#0a4a96'));
  scatter('school', 60, (random) => {
    const along = wrap(t + random(0, 0.4));
    layer(
      { x: mix(1000, -40, along), y: random(110, 190) + 40 * sway(along, 1.5), scale: [-0.4, 0.3] },
      () => shape(FISH, '#d4f8ffa0'),
    );
  });
  shape(BANKS[1], down(380, 520, '#144a9c', '#1b2f7a'));
  for (const x of [40, 110, 850, 925]) kelp(t, x, 13 + (x % 7), x % 20 ? '#0f8f7d' : '#0a6b6b');
  scatter('corals', 13, (random, index) =>
    layer(
      { x: 30 + index * 76, y: 530, scale: random(0.8, 1.6), turn: 0.03 * sway(t, 2, random()) },
      () => coral(random, cycle(CORALS, index), 4),
    ),
  );
  shape(BANKS[2], down(490, 540, '#3b3a94', '#171a54'));
  scatter('sponges', 22, (random, index) => {
    const [x, size] = [random(0, WIDTH), random(14, 36)];
    oval(x, 542, size * 1.3, size, down(542 - size, 550, cycle(CORALS, index), '#4a2a80'));
  });
  layer(
    {
      x: 470 + 50 * sway(t),
      y: 232 + 16 * sway(t, 2),
      scale: 1.25,
      turn: -0.1 + 0.05 * sway(t, 2, 0.25),
    },
    () => turtle(t),
  );
  scatter('fish', 9, (random, index) =>
    layer(
      {
        x: mix(-60, 1020, wrap(t + index / 9)),
        y: random(320, 450) + 8 * sway(t, 4, random()),
        scale: random(0.7, 1.3),
        turn: 0.06 * sway(t, 24, random()),
      },
      () => (index % 3 ? fish('#ff8324', '#ffffff') : fish('#ffe03d', '#173a8f')),
    ),
  );
  scatter('bubbles', 22, (random) => {
    const rise = wrap(t * 2 + random());
    line(
      ellipse(
        cycle([190, 770], random(0, 2)) + 14 * sway(rise, 2, random()),
        mix(550, -10, rise),
        random(2, 7),
      ),
      faded('#ffffff', 0.55),
      1.3,
    );
  });
  vignette(0.3);
};
