import { cycle, seededRandom } from '../../random';
import { scatter, times, TURN } from '../motion';
import { disc, down, faded, glow, layer, line, rect, shape } from '../paint';
import { EDGE, ground, LEFT, paper, RIGHT, words, type Designs } from './design';
import {
  around,
  glitter,
  mirrored,
  peaks,
  person,
  PROFILE,
  rain,
  repeat,
  ring,
  specks,
  swell,
} from './props';

const HEART = 'M0 9C-16-2-9-14 0-6C9-14 16-2 0 9Z';

export const romance: Designs = {
  'cafe-ete': {
    lift: 60,
    scene() {
      ground(0, 380, '#ffe9b8', '#fff6e0');
      disc(0, 372, 74, '#ffb347');
      ground(372, 470, '#3fb5c4', '#1a7fa8');
      glitter(0, 374, 90, 60, '#fff3c9');
      ground(470, 470, '#e9b98a');
      repeat(28, (x) => rect(x - 4, 420, 8, 52, '#fffaf0', 4));
      rect(-EDGE, 414, 2 * EDGE, 9, '#fffaf0');
      mirrored(() => {
        line(
          'M0 452H62M0 452V540Q0 560 34 566M92 500H146L152 570M96 500 88 570M146 500Q168 420 146 410T134 500',
          '#173a4a',
          6,
        );
        shape('M16 408H36Q38 428 27 431V447H34V450H18V447H25V431Q14 428 16 408Z', '#c4164c');
        scatter('lemons', 150, (random, index) => {
          const [x, y] = [
            330 + random(-100, 100) * random(0.4, 1),
            300 + random(-110, 110) * random(0.4, 1),
          ];
          if (index === 0) line('M330 330V520', '#5a3622', 10);
          disc(
            x,
            y,
            index % 8 ? 17 : 9,
            index % 8 ? cycle(['#2f7d4a', '#4a9c52'], index) : '#ffd92e',
          );
        });
        shape('M286 500H374L360 572H300Z', '#c8583a');
      });
      repeat(50, (x, stripe) => rect(x - 25, -40, 50, 170, stripe % 2 ? '#fffaf0' : '#e23b3b', 25));
    },
    lettering() {
      words('Café Été', 'script', 92, 244, '#173a4a', { turn: -0.06 });
    },
  },

  'one-umbrella': {
    scene() {
      paper('#141b26');
      const umbrella = (x: number, y: number, scale: number, colors: string[]) =>
        layer({ x, y, scale, turn: x + y }, () => {
          glow(0, 0, 96, '#000000');
          around(0, 0, 8, (panel) => shape('M0 0-23.5-56Q0-50 23.5-56Z', cycle(colors, panel)));
          disc(0, 0, 3, '#e8edf5');
        });
      const random = seededRandom('crowd');
      times(8, (row) =>
        repeat(104, (x) =>
          umbrella(x + (row % 2) * 52 + random(-9, 9), row * 90 + random(-9, 9), random(0.85, 1), [
            '#33425a',
            '#293548',
          ]),
        ),
      );
      glow(0, 225, 250, '#ff5a5a', 0.5);
      umbrella(0, 225, 1.9, ['#ff3b47', '#d91e36']);
      rain('#cfe0ff50');
      ground(380, 540, '#0c111a00', '#0c111af0');
    },
    lettering() {
      words('one', 'italic', 64, 492, '#ff6b73');
      words('umbrella', 'italic', 96, 564, '#ffffff');
    },
  },

  'letters-to-tromso': {
    lift: 120,
    scene() {
      paper('#f5ead3');
      const stamp = (
        x: number,
        y: number,
        scale: number,
        turn: number,
        [night, lights]: readonly [string, string],
      ) =>
        layer({ x, y, scale, turn }, () => {
          rect(-120, -145, 240, 290, '#ffffff');
          times(13, (hole) =>
            [-145, 145].forEach((edge) => disc(hole * 20 - 120, edge, 6, '#f5ead3')),
          );
          times(15, (hole) => mirrored(() => disc(120, hole * 20 - 140, 6, '#f5ead3')));
          layer({ within: 'M-102-127H102V127H-102Z' }, () => {
            ground(-130, -130, night);
            repeat(2, (ray) => {
              const hem = -20 + 26 * Math.sin(ray / 34) - ray / 5;
              rect(ray, hem - 90, 2, 90, down(hem - 90, hem, faded(lights, 0), lights));
            });
            peaks('tromsdal', 96, 90, '#e4eefb');
            ground(98, 98, night);
            shape('M-4 100 34 14 72 100Z', '#ffffff');
            shape('M14 100 34 46 54 100Z', '#ffb938');
          });
        });
      stamp(-370, 330, 0.7, -0.2, ['#5a1838', '#ff8fa8']);
      stamp(370, 400, 0.75, 0.25, ['#12404a', '#ffd166']);
      stamp(10, 384, 1.05, 0.08, ['#14235a', '#4df0b0']);
      for (const radius of [50, 58]) ring(-112, 490, radius, '#c4283c', 2.5);
      layer({ x: -112, y: 492, scale: 3 }, () => shape(HEART, '#c4283c'));
      times(4, (wave) => line(`M-50 ${490 + wave * 14}q25-14 50 0t50 0 50 0 50 0`, '#c4283c', 2.5));
    },
    lettering() {
      for (const y of [0, 586])
        repeat(40, (x, stripe) =>
          shape(`M${x} ${y}h26l-12 14h-26Z`, stripe % 2 ? '#c4283c' : '#1f4a9c'),
        );
      words('LETTERS TO', 'typed', 32, 78, '#c4283c', { spacing: 4 });
      words('Tromsø', 'script', 104, 176, '#14235a', { turn: -0.05 });
    },
  },

  'last-ride-of-summer': {
    scene() {
      ground(0, 460, '#3a1c71', '#d7568a', '#ffb56b');
      specks(120, 180, 1.2);
      for (const radius of [150, 138, 60]) ring(0, 205, radius, '#2a1040', 3);
      around(0, 205, 14, () => {
        line('M0 0V150', '#2a1040', 2);
        times(6, (bulb) => {
          glow(0, 30 + bulb * 24, 10, '#ffe9a8');
          disc(0, 30 + bulb * 24, 1.8, '#fffbe6');
        });
      });
      times(14, (car) =>
        layer(
          { x: 150 * Math.sin((car / 14) * TURN), y: 205 + 150 * Math.cos((car / 14) * TURN) },
          () => shape('M-13 8Q0-4 13 8H2V17H14Q14 32 0 32T-14 17H-2V8Z', '#2a1040'),
        ),
      );
      line('M-84 450 0 205 84 450', '#2a1040', 8);
      mirrored(() =>
        shape('M220 450V400Q290 380 330 326V300L356 308 333 316Q370 380 440 400V450Z', '#4a1a55'),
      );
      swell(452, 10, 900, 0, '#1a0a2c');
      person('man', -140, 454, 104, '#1a0a2c');
      person('woman', -111, 452, 96, '#1a0a2c');
    },
    lettering() {
      words('Last Ride', 'serif', 74, 526, '#ffd9a0');
      words('OF SUMMER', 'airy', 26, 568, '#ff9fb8', { spacing: 10 });
    },
  },

  'an-inch-apart': {
    scene() {
      paper('#fbe9dc');
      layer({ x: -132, y: 200 }, () => {
        disc(-112, -100, 54, '#ee4f5a');
        shape(PROFILE, down(-150, 400, '#ee4f5a', '#f58a5c'));
      });
      layer({ x: 134, y: 184, scale: [-1.05, 1.05] }, () =>
        shape(PROFILE, down(-150, 400, '#1f3a7a', '#2f7fa8')),
      );
      layer({ y: 356, scale: 2.6 }, () => shape(HEART, '#f2a81f'));
      line('M-92 170q12 10 26 2M92 152q-12 10-26 2', '#fbe9dc', 3);
    },
    lettering() {
      rect(-200, 462, 400, 140, '#fbe9dc');
      words('AN INCH', 'display', 60, 524, '#ee4f5a', LEFT);
      words('APART', 'display', 60, 578, '#1f3a7a', RIGHT);
    },
  },

  'blue-hour-trio': {
    scene() {
      paper('#0e1a3a');
      scatter('cut paper', 22, (random, index) =>
        layer(
          { x: index * 54 - 590, y: random(20, 160), turn: random(-0.12, 0.12), opacity: 0.85 },
          () =>
            rect(
              0,
              0,
              random(60, 110),
              random(180, 300),
              cycle(['#1d56c9', '#38a3e0', '#16307a', '#f2b02e', '#1d56c9'], index),
            ),
        ),
      );
      shape('M-150 150 60 132 84 440-128 452Z', '#38a3e0');
      layer({ x: -30, y: 300, turn: 0.2 }, () => {
        mirrored(() => {
          shape('M-1-116Q22-112 34-96Q74-80 62-30Q40-24 44 0T74 24Q104 124-1 128Z', '#080d20');
          line('M30-4q-12 0-6 26t-6 30', '#f2b02e', 3);
        });
        line('M0 150V-250', '#080d20', 5);
        rect(-9, -250, 18, 160, '#080d20');
        disc(3, -258, 15, '#080d20');
        for (const x of [-6, -2, 2, 6])
          line(`M${x} -240L${x * 1.8} 44 ${x / 2} 100`, '#f6efdc', 0.9);
      });
      layer({ x: 116, y: 226, turn: -1 }, () => {
        line(
          'M-90 0H40M-40 0q-22 0-22 15t22 15H10q20 0 20-15T10 0M-26-14V30M-12-14V30M2-14V30',
          '#f6efdc',
          6,
        );
        shape('M30-4Q70-6 88-32V32Q70 6 30 4Z', '#f6efdc');
      });
    },
    lettering() {
      words('blue hour', 'heavy', 74, 516, '#5cc0f5', { ...LEFT, spacing: -3 });
      words('trio', 'heavy', 74, 578, '#f2b02e', { ...LEFT, spacing: -3 });
    },
  },
};
