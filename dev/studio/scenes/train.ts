import { cycle } from '../../random';
import { mix, scatter, sway, times, TURN, wrap, type Scene } from '../motion';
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
import { cloud } from '../scenery';

const INK = '#3a2352';
const RAILS = 448;
const PASSENGERS = [
  { wagon: '#9b5cf0', fur: '#6fd04f', ear: [11, 11] },
  { wagon: '#1fa8f0', fur: '#fff6ee', ear: [9, 28] },
  { wagon: '#ffc21f', fur: '#c47f45', ear: [13, 13] },
] as const;

const passing = (t: number, laps: number, phase: number) => mix(1100, -140, wrap(t * laps + phase));

function hills(t: number, y: number, count: number, speed: number, ...colors: string[]) {
  const top = times(97, (step): Point => [step * 10, y + 26 * sway(step / 96, count, t * speed)]);
  shape([...top, [WIDTH, 540], [0, 540]], down(y - 26, y + 110, ...colors));
}

function smile(t: number) {
  for (const side of [-1, 1]) {
    oval(side * 11, -4, 3.6, wrap(t * 4) > 0.95 ? 0.6 : 4.6, INK);
    disc(side * 20, 7, 5.5, '#ff6f9170');
  }
  shape('M-8 8H8A8 9 0 0 1-8 8Z', INK);
}

function wheel(t: number, x: number, radius: number) {
  layer({ x, y: -radius, turn: t * 12 * TURN }, () => {
    disc(0, 0, radius, INK);
    disc(0, 0, radius - 6, '#fff3d6');
    line(`M${7 - radius} 0H${radius - 7}M0 ${7 - radius}V${radius - 7}`, '#f0453d', 4);
  });
}

function engine(t: number) {
  times(7, (puff) => {
    const age = wrap(t * 4 + puff / 7);
    disc(
      128 - age ** 1.6 * 280,
      -170 - age ** 0.6 * 110,
      12 + age * 30,
      faded('#ffffff', 1.6 * (1 - age)),
    );
  });
  shape('M114-100 106-160H152L144-100Z', '#2b59d9');
  rect(100, -168, 58, 14, '#ffc21f', 7);
  rect(50, -116, 132, 84, down(-116, -32, '#ff6a55', '#d92630'), 38);
  rect(0, -160, 82, 128, down(-160, -32, '#ff6a55', '#d92630'), 10);
  rect(-10, -174, 102, 20, '#2b59d9', 10);
  rect(17, -140, 48, 44, down(-140, -96, '#e9fbff', '#9fe0ff'), 12);
  for (const x of [98, 134]) rect(x, -116, 8, 84, '#ffc21f');
  glow(184, -80, 44, '#fff3a0');
  disc(182, -80, 11, '#fff3a0');
  shape('M-6-42H178L204-8H160L150-26H-6Z', '#2b59d9');
  wheel(t, 40, 34);
  for (const x of [102, 146]) wheel(t, x, 20);
}

function wagon(
  t: number,
  { wagon: color, fur, ear: [earWidth, earHeight] }: (typeof PASSENGERS)[number],
  phase: number,
) {
  layer(
    { x: 65, y: -134 + 4 * sway(t, 16, phase), turn: 0.1 * sway(t, 8, phase), scale: 1.15 },
    () => {
      line(`M20 40 ${46 + 6 * sway(t, 24, phase)} 12`, fur, 13);
      oval(0, 48, 28, 30, fur);
      for (const side of [-1, 1]) {
        oval(side * 20, -14 - earHeight, earWidth, earHeight, fur);
        oval(side * 20, -15 - earHeight, earWidth / 2, earHeight * 0.6, '#ffb3c4');
      }
      oval(0, 0, 34, 29, fur);
      smile(t + phase);
    },
  );
  line('M120-40H156', INK, 6);
  rect(0, -90, 130, 66, color, 14);
  rect(-5, -94, 140, 14, '#fff3d6', 7);
  times(3, (dot) => disc(35 + dot * 30, -60, 7, '#ffffff80'));
  for (const x of [30, 100]) wheel(t, x, 20);
}

export const train: Scene = (t) => {
  wash(down(0, 360, '#38b6ff', '#c9f3ff'));
  ['#ff6f7d', '#ffab4a', '#ffe55c', '#74dd7a', '#8f8cff'].forEach((color, band) =>
    line(ellipse(300, 370, 290 - band * 17), color, 17.5),
  );
  layer({ x: 830, y: 104, scale: 1.5 }, () => {
    glow(0, 0, 120, '#fff6b0');
    times(12, (ray) =>
      layer({ turn: ((ray + t * 3) / 12) * TURN }, () => line('M0 43V52', '#ffc21f', 7)),
    );
    disc(0, 0, 35, '#ffdd3d');
    smile(t);
  });
  scatter('clouds', 4, (random, index) =>
    cloud(passing(t, 1, index / 4), random(70, 210), random(0.6, 1), '#ffffff', '#e0f4ff'),
  );
  hills(t, 310, 2, 1, '#8fe3b0', '#5cc99a');
  hills(t, 372, 3, 4, '#a8e65c', '#58bd45');
  scatter('orchard', 6, (random, index) =>
    layer({ x: passing(t, 2, index / 6), y: 424, scale: random(0.8, 1.2) }, () => {
      rect(-6, -60, 12, 60, '#96592f', 4);
      disc(0, -84, 40, down(-124, -44, '#3fc463', '#1c914d'));
      times(4, () => disc(random(-24, 24), random(-106, -62), 5, '#ff5a4f'));
    }),
  );
  rect(0, RAILS, WIDTH, 92, down(RAILS, 540, '#4fb83f', '#2c9440'));
  times(26, (sleeper) => rect((sleeper - wrap(t * 80)) * 40, RAILS + 4, 24, 11, '#96592f', 3));
  rect(0, RAILS, WIDTH, 6, '#6b5a8f');
  PASSENGERS.forEach((passenger, index) =>
    layer({ x: 130 + index * 154, y: RAILS }, () => wagon(t, passenger, index / 3)),
  );
  layer({ x: 596, y: RAILS, scale: [1, 1 + 0.015 * sway(t, 32)] }, () => engine(t));
  scatter('flowers', 16, (random, index) =>
    layer({ x: passing(t, 3, index / 16), y: random(486, 528) }, () => {
      times(5, (petal) =>
        disc(
          8 * sway(petal / 5),
          8 * sway(petal / 5, 1, 0.25),
          6,
          cycle(['#ffffff', '#ff9ac4'], index),
        ),
      );
      disc(0, 0, 5, '#ffd21f');
    }),
  );
};
