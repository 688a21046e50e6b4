import { cycle, seededRandom } from '../../random';
import { INK, scoreBar } from '../captions';
import { mix, scatter, sway, times, wrap, type Scene } from '../motion';
import {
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
import { vignette } from '../scenery';

/** Places on the pitch are in metres: along it from the centre, and away from the camera. */
const ATTACK: Point[] = [
  [14, 30],
  [22, 12],
  [37, 15],
  [31, 31],
  [39, 47],
  [23, 52],
  [43, 33],
  [4, 16],
  [3, 46],
];
const DEFENCE: Point[] = [
  [20, 36],
  [27, 20],
  [41, 20],
  [37, 36],
  [44, 43],
  [29, 46],
  [45, 28],
  [11, 22],
];
const PASSES = [0, 1, 2, 3, 6, 4, 5, 3];
const BOARDS = [
  ['KYSTBANK', '#1248c9'],
  ['fjellbrus', '#e5303f'],
  ['NORDLINE', '#0c1633'],
] as const;

const PLAYERS = [
  ...ATTACK.map((home) => ({ home, shirt: '#ee2b3b', shorts: '#ffffff' })),
  ...DEFENCE.map((home) => ({ home, shirt: '#f4f8ff', shorts: '#16308f' })),
  { home: [49, 34] as Point, shirt: '#ffd91f', shorts: '#17141a' },
].map((player, index) => ({ ...player, phase: seededRandom('player', index)() }));
type Player = (typeof PLAYERS)[number];

const placeOf = ({ home: [x, z], phase }: Player, t: number): Point => [
  x + 2.6 * sway(t, 2, phase),
  z + 3 * sway(t, 3, phase * 3),
];

const zoomAt = (z: number) => 1750 / (z + 70);
const project = (t: number, [x, z]: Point): Point => [
  480 + (x - 31 + 3 * sway(t, 1, 0.25)) * zoomAt(z),
  -236 + 31 * zoomAt(z),
];

function stands(t: number) {
  layer({ x: project(t, [31, 74])[0] - 560 }, () => {
    scatter('crowd', 1320, (random, seat) => {
      const [x, y] = [
        (seat % 120) * 9.4 + random(0, 4),
        Math.floor(seat / 120) * 10.5 + random(0, 3),
      ];
      if (seat % 20 === 0) return;
      rect(
        x - 3.5,
        y + 2,
        7,
        8,
        cycle(['#a82633', '#9aa6c2', '#27345e', '#7d1f2c'], random(0, 4)),
        2,
      );
      disc(x, y, 2.3, '#b98d74');
    });
    times(8, (index) => {
      const [name, color] = cycle(BOARDS, index);
      rect(index * 140, 116, 140, 26, color);
      text(name, [index * 140 + 70, 135], 17, '#ffffff', { font: 'heavy', align: 'center' });
    });
  });
  rect(0, 0, WIDTH, 116, down(0, 116, '#060a20d0', '#060a2020'));
}

function pitch(t: number) {
  const flat = (points: Point[]) => points.map((point) => project(t, point));
  const box = (x1: number, z1: number, x2: number, z2: number) =>
    flat([
      [x1, z1],
      [x2, z1],
      [x2, z2],
      [x1, z2],
      [x1, z1],
    ]);
  const circle = (x: number) =>
    times(121, (step): Point => [
      x + 9.15 * sway(step / 120, 1, 0.25),
      34 + 9.15 * sway(step / 120),
    ]);
  times(20, (stripe) =>
    shape(
      box((stripe - 4) * 5.25, -4, (stripe - 2.9) * 5.25, 74),
      stripe % 2 ? '#2f9440' : '#3aa64a',
    ),
  );
  glow(480, 320, 520, '#e8ff9a', 0.28);
  const arc = flat(circle(41.5).filter(([x]) => x <= 36.1));
  for (const marking of [
    box(-30, 0, 52.5, 68),
    box(0, 0, 0, 68),
    box(36, 14, 52.5, 54),
    box(47, 25, 52.5, 43),
    flat(circle(0)),
    arc,
  ]) {
    line(marking, '#ffffffd0', 2.2);
  }
  const raised = (point: Point, height: number): Point => [
    project(t, point)[0],
    project(t, point)[1] - height,
  ];
  times(12, (cord) => {
    const z = 29 + cord * 0.9;
    line([raised([52.5, z], 50), raised([54.5, z], 44), raised([55.5, z], 0)], '#ffffff80', 1);
  });
  line(
    [raised([52.5, 29], 0), raised([52.5, 29], 50), raised([52.5, 39], 50), raised([52.5, 39], 0)],
    '#ffffff',
    3.5,
  );
}

function runner(t: number, { shirt, shorts, phase }: Player) {
  const skin = cycle(['#f0bd98', '#8a5636', '#d69c72'], phase * 30);
  oval(5, 0, 14, 3.5, '#06280f60');
  layer({ slant: 0.14 * sway(t, 2, phase + 0.25) }, () => {
    for (const side of [-1, 1]) {
      const stride = side * sway(t, 26, phase);
      line(`M${side * 2}-20 ${side * 2 + stride * 5}-11`, skin, 4.2);
      line(
        `M${side * 2 + stride * 5}-10 ${stride * 9 - 1} ${Math.min(0, stride * 5) - 1}`,
        shirt,
        3.6,
      );
      line(`M${side * 5}-36 ${side * 8 - stride * 2}-29 ${side * 7 - stride * 5}-24`, skin, 3);
    }
    rect(-6, -25, 12, 9, shorts, 2);
    rect(-6.5, -39, 13, 16, shirt, 4);
    disc(0, -44.5, 4.4, '#2b1a14');
    disc(0.4, -43, 3.8, skin);
  });
}

function ball(t: number) {
  const pass = t * PASSES.length;
  const [from, to] = [pass, pass + 1].map((turn) =>
    placeOf(cycle(PLAYERS, cycle(PASSES, turn)), t),
  ) as [Point, Point];
  const flight = 1 - (1 - Math.max(0, wrap(pass) - 0.4) / 0.6) ** 1.5;
  const [x, y] = project(t, [mix(from[0], to[0], flight) + 0.7, mix(from[1], to[1], flight)]);
  oval(x + 2, y + 1, 6, 2, '#06280f70');
  disc(x, y - 4 - sway(flight, 0.5) * cycle([4, 36], pass), 5, '#ffffff');
}

export const football: Scene = (t) => {
  wash('#141a36');
  pitch(t);
  stands(t);
  for (const player of PLAYERS.toSorted((a, b) => placeOf(b, t)[1] - placeOf(a, t)[1])) {
    const place = placeOf(player, t);
    const [x, y] = project(t, place);
    layer({ x, y, scale: zoomAt(place[1]) / 15 }, () => runner(t, player));
  }
  ball(t);
  vignette(0.4);
  const clock = `67:${20 + Math.floor(t * 16)}`;
  scoreBar(
    [48, 36],
    [
      ['', 8, '#ee2b3b'],
      ['HAV', 76, INK],
      ['2 – 1', 80, '#c6ff2e', INK],
      ['FJE', 76, INK],
      ['', 8, '#5c8dff'],
      [clock, 88, '#ffffff', INK],
    ],
    40,
  );
};
