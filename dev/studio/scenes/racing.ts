import { INK, scoreBar } from '../captions';
import { sway, times, wrap, type Scene } from '../motion';
import {
  across,
  disc,
  down,
  glow,
  layer,
  line,
  oval,
  rect,
  shape,
  text,
  wash,
  WIDTH,
  type Point,
} from '../paint';
import { haze, mountains, pine, ridge, vignette } from '../scenery';

const HORIZON = 236;
const PEAKS = ridge('circuit', HORIZON + 6, 120, 10);
const STANDINGS = [
  ['LIN', 'Leader'],
  ['OKA', '+0.8'],
  ['BER', '+1.3'],
  ['SAT', '+4.6'],
] as const;
const CARS = [
  { distance: 6, color: '#ffc81f', phase: 0.1 },
  { distance: 2.7, color: '#14b8c9', phase: 0.55 },
  { distance: 1.22, color: '#ec1f2e', phase: 0.02 },
];

const bendAt = (t: number) => sway(t, 2);

/** `side` is -1 and 1 at the track's edges. */
const project = (t: number, side: number, distance: number): Point => [
  500 + (side * 560) / distance + bendAt(t) * 250 * (1 - 1 / distance) ** 4,
  HORIZON + 320 / distance,
];

function track(t: number) {
  const edge = (side: number, near: number, far: number) =>
    times(41, (step) => project(t, side, near * (far / near) ** (step / 40)));
  const band = (half: number, color: string, near = 0.9, far = 30) =>
    shape([...edge(-half, near, far), ...edge(half, far, near)], color);
  band(1.34, '#1f8f8a');
  band(1.15, '#f7f3ec');
  times(36, (kerb) => {
    const near = 1.2 + (kerb - wrap(t * 48)) * 0.8;
    band(1.15, '#e5303f', near, near + 0.4);
  });
  band(1, '#e9e6e4');
  band(0.975, '#454857');
  band(0.4, '#3e404e');
  times(24, (index) => {
    const distance = 1 + (24 - index - wrap(t * 32)) * 1.2;
    for (const side of [-4.4, -2.5, 2.5, 4.4])
      pine(
        ...project(t, side, distance),
        520 / distance,
        Math.abs(side) > 3 ? '#2a6650' : '#17503c',
      );
  });
}

function car(t: number, color: string) {
  oval(0, 0, 170, 16, '#0a0a1480');
  for (const side of [-1, 1]) {
    layer({ scale: [side, 1] }, () => {
      rect(66, -92, 38, 56, '#1b1b22', 10);
      shape('M0-100Q70-92 84-56V-22H0Z', color);
      shape('M0-100Q70-92 84-56V-22H0Z', down(-96, -24, '#ffffff50', '#00000000', '#000000a0'));
      line('M16-54 96-52M16-30 96-44', '#101016', 5);
      rect(88, -80, 62, 82, down(-80, 2, '#50505c', '#1c1c24', '#08080c'), 16);
      rect(66, -138, 6, 92, '#14141c', 2);
    });
  }
  shape('M-24-60-9-156H9L24-60Z', color);
  shape('M-70-8-58-36H58L70-8Z', '#0d0d13');
  rect(-68, -134, 136, 30, color, 3);
  rect(-68, -104, 136, 7, '#14141c');
  text('NORDLINE', [0, -111], 21, '#ffffff', { font: 'heavy', align: 'center' });
  disc(0, -62, 9, '#22222b');
  rect(-6, -38, 12, 16, '#ff6a5c', 2);
  glow(0, -30, 36, '#ff2a2a', 0.7 + 0.3 * sway(t, 32));
}

export const racing: Scene = (t) => {
  wash(down(0, HORIZON, '#2a6fdb', '#84c0f5', '#ffeccb'));
  glow(790, 80, 260, '#fff6d6');
  layer({ x: -60 - bendAt(t) * 50 }, () => {
    times(4, (index) => haze(160 + index * 260, 50 + (index % 2) * 44, 220, '#ffffff', 0.8));
    mountains(PEAKS, down(110, HORIZON, '#f3f1fa', '#8ea6d4', '#8fb2c4'), '#3a4f9440');
  });
  rect(0, HORIZON + 8, WIDTH, 304, down(HORIZON, 460, '#a5c777', '#4c9a3f', '#2e7a35'));
  track(t);
  haze(480, HORIZON + 8, 700, '#fff3d6', 0.45);
  for (const { distance, color, phase } of CARS) {
    const gap = distance * (1 + 0.06 * sway(t, 3, phase));
    const [x, y] = project(t, 0.42 * sway(t, 2, phase + 0.2), gap);
    layer({ x, y, scale: 1.25 / gap, slant: 0.08 * bendAt(t) }, () => car(t, color));
  }
  vignette(0.35);
  scoreBar([48, 36], [['LAP 41 / 56', 176, '#ec1f2e']], 32);
  STANDINGS.forEach(([driver, gap], place) =>
    scoreBar(
      [48, 70 + place * 30],
      [
        [`${place + 1}`, 30, '#ffffff', INK],
        [driver, 66, INK],
        [gap, 80, INK, '#b9c6e8'],
      ],
      29,
    ),
  );
  rect(770, 36, 142, 62, across(770, 912, INK, '#1c2c5e'), 6);
  text(`${Math.round(296 - 70 * bendAt(t) ** 2)}`, [856, 81], 38, '#ffffff', {
    font: 'display',
    align: 'right',
  });
  text('km/h', [862, 81], 15, '#b9c6e8');
};
