import { INK, scoreBar } from '../captions';
import { mix, scatter, sway, times, wrap, type Scene } from '../motion';
import { disc, down, glow, layer, line, oval, rect, shape, text, wash } from '../paint';
import { haze, mountains, pine, ridge } from '../scenery';

const FAR = ridge('alps', 350, 250, 8);
const NEAR = ridge('lower alps', 470, 190, 6);

/** Where something is that passes from right to left so many times in the loop. */
const passing = (t: number, laps: number, phase: number) => mix(1200, -200, wrap(t * laps + phase));

function skier(crouch: number) {
  const hip = -58 + crouch * 8;
  for (const [x, suit] of [
    [10, '#a8142e'],
    [0, '#ee2b3b'],
  ] as const) {
    line(`M${x - 70} ${-x / 2}H${x + 76}q12 0 18-8`, x ? '#c99a10' : '#ffc81f', 4.5);
    line(`M${x - 26} ${hip}L${x + 18}-42 ${x}-14`, suit, 17);
    rect(x - 10, -17 - x / 2, 26, 15, INK, 5);
  }
  layer({ x: -26, y: hip, turn: crouch * 0.1 }, () => {
    line('M0-2Q22-30 54-28', '#ee2b3b', 27);
    line('M24-21Q36-29 48-28', '#ffffff', 27);
    text('7', [28, -17], 19, INK, { font: 'heavy' });
    line('M88-6-34-26', '#2a3350', 2.2);
    line('M54-26 62 0 86-6', '#c91b33', 10);
    disc(88, -7, 6.5, INK);
    disc(76, -40, 15, down(-55, -25, '#3552a8', INK));
    rect(78, -43, 15, 10, '#ffb01f', 4);
  });
}

function gate(color: string) {
  line('M0 0V-112M44 0V-112', color, 4);
  line('M0 0-70 26M44 0-26 26', '#6f9ad640', 4);
  rect(0, -110, 44, 40, color);
  shape('M10-80 22-100 34-80Z', '#ffffff');
}

function slope(t: number) {
  scatter('tree line', 22, (random) =>
    pine(
      passing(t, 2, random()),
      4,
      random(50, 110),
      down(-100, 0, '#dcecf7', '#2b6473', '#17414f'),
    ),
  );
  rect(-200, 0, 1500, 500, down(0, 300, '#ffffff', '#e3f0ff', '#a9cbf5'));
  scatter('tracks', 26, (random) =>
    oval(passing(t, 10, random()), random(20, 300), random(60, 170), 1.6, '#7fa9e340'),
  );
  for (const y of [32, 216]) rect(-200, y, 1500, 5, '#3d9bff50');
  times(2, (index) =>
    layer({ x: passing(t, 6, index / 2), y: 50 }, () => gate(index ? '#1668e8' : '#ee2b3b')),
  );
  layer({ x: 560 + 50 * sway(t, 3), y: 104 + 18 * sway(t, 6), scale: 1.3 }, () => {
    oval(-20, 8, 100, 9, '#4d7cc450');
    scatter('spray', 46, (random) => {
      const age = wrap(t * 20 + random());
      glow(-56 - age * 230, -age * random(0, 80), 12 + age * 36, '#ffffff', 1 - age);
    });
    skier(sway(t, 12));
  });
}

export const skiing: Scene = (t) => {
  wash(down(0, 340, '#0f56c9', '#59a8f2', '#d6efff'));
  glow(800, 60, 300, '#ffffff');
  disc(800, 60, 24, '#ffffff');
  mountains(FAR, down(100, 380, '#ffffff', '#cfe2fa'), down(100, 380, '#3f66bd90', '#6f9be030'));
  haze(640, 350, 620, '#ffffff', 0.9);
  mountains(NEAR, down(280, 470, '#eef6ff', '#6f9bd1'), '#2f549c50');
  layer({ y: 220, turn: 0.24 }, () => slope(t));
  const time = `1:${(24 + t * 16).toFixed(1)}`;
  scoreBar(
    [48, 462],
    [
      ['7', 40, '#ee2b3b'],
      ['T. AURDAL', 160, INK],
      [time, 108, '#24366e'],
      ['−0.24', 90, '#12a150'],
    ],
    40,
  );
};
