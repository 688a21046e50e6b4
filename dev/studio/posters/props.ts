import { seededRandom, type Random } from '../../random';
import { scatter, times, TURN } from '../motion';
import { disc, ellipse, faded, layer, line, rect, shape, type Paint, type Point } from '../paint';
import { pine, ridge } from '../scenery';
import { EDGE, FLOOR } from './design';

const HEAD = ellipse(0, -92, 5.6, 7);
const COAT =
  'M-3-87H3L4-82 12-79Q15-77 15.5-70L17-47 13.5-45 12-60 13-28H8.5L7.5-3 10 0H2L1-28H-1L-2 0H-10L-7.5-3-8.5-28H-13L-12-60-13.5-45-17-47-15.5-70Q-15-77-12-79L-4-82Z';
const DRESS =
  'M-2.5-87H2.5L3-82 9-79Q11-77 12-68L14-49 11.5-48 8-68 6-60Q15-42 19-27Q12-23 6-24L5-2 7 0H2L1.5-24H-1.5L-2 0H-7L-5-2-6-24Q-10-24-14-26Q-12-44-6-60L-8-68-11.5-48-14-49-12-68Q-11-77-9-79L-3-82Z';
const PEOPLE = {
  man: [HEAD, COAT],
  stranger: [HEAD, COAT, ellipse(0, -95, 12, 2), 'M-6-95-5-104Q0-102 5-104L6-95Z'],
  woman: [HEAD, DRESS, 'M-6-95Q0-105 6-95Q8-87 16-83Q6-79 0-84Q-9-79-6-95Z'],
};

/** A head and shoulders that face right, around the middle of the head. */
export const PROFILE =
  'M-20-150C40-152 78-120 84-70C86-56 82-46 84-36C90-18 104 0 108 12C109 20 98 23 92 26C91 32 97 38 97 43C96 47 91 48 89 50C93 53 95 57 93 61C90 66 85 67 85 73C87 84 88 96 76 103C62 109 44 104 34 110C26 124 28 160 40 184C60 210 100 230 110 300V700H-190V300C-180 220-90 200-70 150C-60 120-62 90-76 66C-110 36-128 0-124-46C-118-110-76-148-20-150Z';

export function person(
  who: keyof typeof PEOPLE,
  x: number,
  y: number,
  height: number,
  paint: Paint,
) {
  layer({ x, y, scale: height / 100 }, () => PEOPLE[who].forEach((part) => shape(part, paint)));
}

/** Draws at every `step` from one edge of the scene to the other, with 0 in the middle. */
export function repeat(step: number, draw: (x: number, place: number) => void) {
  const reach = Math.ceil(EDGE / step) + 1;
  for (let place = -reach; place <= reach; place++) draw(place * step, place);
}

export function mirrored(draw: () => void) {
  for (const side of [1, -1]) layer({ scale: [side, 1] }, draw);
}

export function around(x: number, y: number, count: number, draw: (index: number) => void) {
  times(count, (index) => layer({ x, y, turn: (index / count) * TURN }, () => draw(index)));
}

export const ring = (x: number, y: number, radius: number, paint: Paint, width: number) =>
  line(ellipse(x, y, radius), paint, width);

export const rays = (x: number, y: number, count: number, paint: Paint) =>
  around(x, y, count, () => shape(`M0 0 ${-1570 / count}-1000H${1570 / count}Z`, paint));

export const sparkle = (x: number, y: number, size: number, paint: Paint) =>
  layer({ x, y, scale: size / 10 }, () =>
    shape('M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10Z', paint),
  );

const downToFloor = (skyline: Point[]): Point[] => [
  ...skyline,
  [2 * EDGE, FLOOR],
  [-2 * EDGE, FLOOR],
];

/** Hills, dunes or waves. */
export function swell(y: number, height: number, length: number, phase: number, paint: Paint) {
  const skyline: Point[] = [];
  repeat(4, (x) => {
    const angle = (x / length) * TURN + phase;
    skyline.push([x, y - height * (Math.cos(angle) + 0.25 * Math.sin(2.3 * angle))]);
  });
  shape(downToFloor(skyline), paint);
}

export function peaks(seed: string, base: number, height: number, paint: Paint) {
  const skyline = ridge(seed, base, height, 8).slice(0, -2);
  shape(downToFloor(skyline.map(([x, y]) => [x - EDGE, y])), paint);
}

export const forest = (y: number, height: number, paint: Paint) =>
  scatter(`forest ${y}`, 9000 / height, (random) =>
    pine(random(-EDGE, EDGE), y + random(0, 8), height * random(0.55, 1), paint),
  );

/** Stars, snow or dust. */
export const specks = (count: number, bottom: number, size: number, color = '#ffffff') =>
  scatter(`specks ${count}`, count, (random) =>
    disc(
      random(-EDGE, EDGE),
      random(0, bottom),
      size * random(0.3, 1),
      faded(color, random(0.3, 1)),
    ),
  );

export const rain = (paint: Paint) =>
  scatter('rain', 700, (random) =>
    line(`M${random(-EDGE, EDGE)} ${random(-20, 800)}l-7 26`, paint, random(0.4, 1.1)),
  );

export const flock = (x: number, y: number, count: number, paint: Paint) =>
  scatter(`flock ${x}`, count, (random) =>
    layer(
      {
        x: x + random(-70, 70),
        y: y + random(-40, 40),
        scale: random(0.5, 1.2),
        turn: random(-0.4, 0.4),
      },
      () => shape('M-13-3Q-5-8 0 0Q5-8 13-3Q5-4 0 3Q-5-4-13-3Z', paint),
    ),
  );

export function city(base: number, height: number, wall: Paint, light: string) {
  const random = seededRandom('city', base, height);
  for (let x = -EDGE; x < EDGE;) {
    const [columns, top] = [Math.round(random(3, 6)), base - height * random(0.35, 1)];
    rect(x, top, columns * 9 + 6, base - top, wall);
    if (random() < 0.3) rect(x + 12, top - 20, 2, 20, wall);
    for (let y = top + 8; y < base - 8; y += 12) {
      times(
        columns,
        (column) =>
          random() < 0.3 && rect(x + 5 + column * 9, y, 4, 6, faded(light, random(0.3, 1))),
      );
    }
    x += columns * 9 + 5;
  }
}

/** Draws a bare tree, and gives the tips of its twigs. */
export function tree(
  [x, y]: Point,
  length: number,
  paint: Paint,
  random: Random,
  turn = 0,
  forks = 7,
): Point[] {
  const tip: Point = [x + Math.sin(turn) * length, y - Math.cos(turn) * length];
  line([[x, y], tip], paint, (length * (forks + 1)) / 40);
  if (forks === 0) return [tip];
  return [-1, 1].flatMap((side) =>
    tree(
      tip,
      length * random(0.66, 0.82),
      paint,
      random,
      turn + side * random(0.22, 0.62),
      forks - 1,
    ),
  );
}

export function cartoonEye(x: number, y: number, radius: number, glance = 0) {
  disc(x, y, radius, '#ffffff');
  disc(x + glance * radius, y, radius * 0.55, '#1b1530');
  disc(x + (glance + 0.2) * radius, y - radius * 0.22, radius * 0.18, '#ffffff');
}

/** Broken lines of light on water, widening toward the viewer. */
export const glitter = (x: number, top: number, depth: number, width: number, color: string) =>
  scatter('glitter', depth / 2, (random) => {
    const near = random();
    const length = random(8, 20 + 40 * near);
    const middle = x + random(-1, 1) * random(0.2, 1) * width * (0.6 + near);
    rect(
      middle - length / 2,
      top + near * depth,
      length,
      1 + near * 1.6,
      faded(color, 0.9 - 0.7 * near),
      1,
    );
  });
