import { cycle } from '../../random';
import { lowerThird } from '../captions';
import { scatter, sway, times, TURN, wrap, type Scene } from '../motion';
import {
  across,
  between,
  disc,
  down,
  ellipse,
  faded,
  glow,
  layer,
  line,
  outward,
  oval,
  rect,
  shape,
  wash,
  WIDTH,
} from '../paint';
import { vignette } from '../scenery';

const SHADOW = '#04121c60';

/** Strews things evenly over a disc, each turned its own way. */
function strew(seed: string, count: number, radius: number, draw: (index: number) => void) {
  scatter(seed, count, (random, index) => {
    const [reach, angle] = [radius * Math.sqrt(random()), random()];
    layer(
      {
        x: reach * sway(angle),
        y: reach * sway(angle, 1, 0.25),
        turn: random(0, TURN),
        scale: random(0.7, 1.2),
      },
      () => draw(index),
    );
  });
}

function leaf() {
  shape('M2 3Q18-13 38 3 18 19 2 3Z', SHADOW);
  shape('M0 0Q16-18 36 0 16 18 0 0Z', down(-10, 10, '#6fcf4f', '#1f7d33'));
  line('M2 0H30', '#c4f29a90', 1);
}

function egg(index: number) {
  strew(`white ${index}`, 9, 17, () => oval(0, 0, 33, 27, '#fff8ea'));
  disc(2, 3, 20, '#d9901f50');
  disc(0, 0, 18, outward(-5, -6, 24, '#ffd53d', '#ff9412'));
  oval(-6, -7, 5, 3, '#ffffffc0');
}

function pan(t: number) {
  disc(14, 18, 218, SHADOW);
  layer({ turn: 0.5 }, () => rect(196, -24, 230, 48, down(-24, 24, '#4a4d57', '#17181d'), 22));
  disc(0, 0, 214, between([-150, -150], [150, 150], '#676b78', '#15161b'));
  disc(0, 0, 204, between([-150, -150], [150, 150], '#101115', '#3a3d47'));
  disc(0, 0, 184, outward(0, 0, 184, '#f0522a', '#dc3a1e', '#9c1f14'));
  strew('sauce', 240, 170, (index) =>
    rect(-8, -4, 16, 9, cycle(['#ff7a3d90', '#a81c1280', '#ffb02e80'], index), 4),
  );
  strew('simmer', 44, 168, (index) => {
    const age = wrap(t * 10 + index * 0.37);
    line(ellipse(0, 0, 2 + age * 8), faded('#ffc79a', 1 - age), 2);
  });
  times(5, (index) =>
    layer({ x: 108 * sway(index / 5), y: 108 * sway(index / 5, 1, 0.25) }, () => egg(index)),
  );
  strew('cheese', 26, 165, () => rect(0, 0, 9, 8, '#fff3dc', 2));
  strew('herbs', 110, 170, (index) =>
    rect(0, 0, index % 2 ? 7 : 2, 2.5, index % 2 ? '#2c8a35' : '#2b1510', 1),
  );
  times(4, (index) => layer({ turn: index * 1.5 }, leaf));
}

function slice(rind: string, flesh: string, segments: number) {
  disc(3, 4, 32, SHADOW);
  disc(0, 0, 31, rind);
  disc(0, 0, 27, '#ffffff50');
  times(segments, (index) =>
    layer({ turn: (index / segments) * TURN }, () => shape('M0-4-8-22Q0-27 8-22Z', flesh)),
  );
}

function board(t: number) {
  rect(-110, -150, 240, 330, SHADOW, 24);
  rect(-120, -164, 240, 330, across(-120, 120, '#e8b877', '#cf9450', '#dba563'), 24);
  scatter('grain', 22, (random) =>
    line(`M${random(-108, 108)}-150q${random(-12, 12)} 150 0 300`, '#8a542226', 1.4),
  );
  times(3, (index) =>
    layer({ x: -62 + index * 36, y: -108 + index * 6 }, () => slice('#e5301f', '#b81a14', 5)),
  );
  times(2, (index) =>
    layer({ x: -60 + index * 40, y: 96 - index * 16 }, () => slice('#ffd21f', '#ffc800', 8)),
  );
  layer({ x: -26, y: -8 }, () =>
    strew('chopped', 120, 44, (index) => rect(0, 0, 8, 4, cycle(['#2c8a35', '#58b843'], index), 2)),
  );
  layer({ x: 70, y: -90, turn: 0.12 + 0.1 * sway(t, 16) }, () => {
    shape('M8 6Q-26 60-22 156H12V250H20V6Z', '#04121c30');
    shape('M6 0Q-32 50-28 150H6Z', across(-30, 6, '#ffffff', '#b9c4d1', '#8794a6'));
    rect(-12, 150, 20, 92, '#2b1c18', 8);
    times(3, (rivet) => disc(-2, 170 + rivet * 26, 2.5, '#d9dee6'));
  });
}

export const kitchen: Scene = (t) => {
  wash(between([0, 0], [WIDTH, 540], '#2b7785', '#123f52'));
  times(6, (plank) => rect(0, plank * 104 - 20, WIDTH, 2.5, '#06222e80'));
  scatter('table', 70, (random) =>
    rect(random(-100, WIDTH), random(0, 540), random(80, 300), 1, '#ffffff10'),
  );
  layer({ x: 690, y: 30, turn: 0.45 }, () => {
    rect(0, 0, 330, 400, '#f5eee0', 6);
    times(8, (index) =>
      shape(`M${14 + index * 40} 0h18V400h-18ZM0 ${20 + index * 48}v18H330v-18Z`, '#d9483b50'),
    );
  });
  layer({ x: 172, y: 216, turn: -0.12 }, () => board(t));
  layer({ x: 480, y: 270 }, () => strew('basil', 26, 500, leaf));
  layer({ x: 590 + 3 * sway(t, 4), y: 250, turn: 0.05 * sway(t, 2) }, () => pan(t));
  scatter('steam', 12, (random) => {
    const age = wrap(t * 3 + random());
    glow(
      random(470, 690) + age * 70,
      random(200, 360) - age * 190,
      50 + age * 70,
      '#ffffff',
      0.2 * sway(age, 0.5),
    );
  });
  vignette();
  lowerThird([48, 424], 416, '#d9482b', 'READY IN 20 MINUTES', 'Eggs in spiced tomato sauce');
};
