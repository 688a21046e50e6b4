import { cycle, seededRandom } from '../../random';
import { scatter, times } from '../motion';
import { across, disc, down, glow, layer, line, rect, shape } from '../paint';
import { haze, pine } from '../scenery';
import { EDGE, FLOOR, ground, LEFT, paper, RIGHT, tagline, words, type Designs } from './design';
import {
  flock,
  forest,
  glitter,
  mirrored,
  peaks,
  person,
  PROFILE,
  repeat,
  specks,
  swell,
  tree,
} from './props';

export const drama: Designs = {
  'the-last-lighthouse': {
    scene() {
      ground(0, 400, '#071a2b', '#17455c', '#5c8f94', '#f0b77c');
      specks(160, 170, 1.1);
      scatter('storm', 26, (random) =>
        haze(random(-EDGE, EDGE), random(150, 370), random(120, 260), '#0b2436', 0.6),
      );
      layer({ x: 30, y: 118, light: true }, () =>
        mirrored(() =>
          shape('M0-5 620-110V70L0 5Z', across(0, 600, '#ffe2a0c0', '#ffd27a30', '#ffd27a00')),
        ),
      );
      ground(385, 600, '#2c6272', '#06141f');
      shape('M-150 440-96 384-60 376-34 346 96 340 132 366 170 374 240 440Z', '#08161f');
      layer({ x: 30, within: 'M-19 140H19L33 348H-33Z' }, () => {
        rect(-40, 140, 80, 210, '#f3ead8');
        for (const y of [176, 256]) rect(-40, y, 80, 40, '#c8402f');
        rect(-40, 140, 80, 210, across(-24, 34, '#06141f00', '#06141fc0'));
      });
      rect(16, 104, 28, 30, '#fff3c4');
      shape(
        'M10 105 30 82 50 105ZM2 133H58L52 143H8ZM24 348V328Q30 320 36 328V348ZM62 344V322L84 306 106 322V350Z',
        '#08161f',
      );
      rect(79, 324, 9, 10, '#ffd27a');
      glow(30, 118, 110, '#ffe9b0');
      person('woman', -22, 347, 40, '#08161f');
      flock(-130, 250, 6, '#08161f');
      ['#1d5063', '#143c4e', '#0c2a3a', '#071a26'].forEach((color, row) => {
        swell(410 + row * 18, 7 + row * 2, 130 + row * 40, row * 2, '#b9dcd870');
        swell(413 + row * 18, 7 + row * 2, 130 + row * 40, row * 2 + 0.15, color);
      });
    },
    lettering() {
      tagline('Someone has to keep it burning', 40, '#b9dcd8');
      words('THE LAST', 'book', 30, 510, '#ffd27a', { spacing: 9 });
      words('LIGHTHOUSE', 'book', 60, 562, '#fff8ea', { spacing: 1 });
    },
  },

  'salt-and-ember': {
    lift: 130,
    scene() {
      paper('#f1e4cb');
      disc(0, 365, 138, down(230, 470, '#e8552b', '#b9231c'));
      for (const [x, y] of [
        [-210, 300],
        [60, 332],
        [-470, 250],
        [300, 270],
      ] as const) {
        rect(x, y, 170, 12, '#fbf4e4', 6);
        rect(x + 44, y + 11, 160, 12, '#fbf4e4', 6);
      }
      layer({ y: 432, turn: -0.06 }, () => {
        shape('M-74-18H40L80-32 58 14H-62ZM-50-18V-52H-14L-8-18Z', '#14233c');
        line('M20-18V-104M20-98 76-32M20-84-32-52M-36-52V-66', '#14233c', 2.5);
        rect(-42, -45, 20, 11, '#f1e4cb');
      });
      times(17, (row) =>
        repeat(72, (x) =>
          times(6, (band) =>
            disc(
              x + (row % 2) * 36,
              478 + row * 20,
              42 - band * 7 + (band % 2) * -3.5,
              band % 2 ? '#c9d3d6' : '#1b3558',
            ),
          ),
        ),
      );
      flock(300, 350, 5, '#14233c');
    },
    lettering() {
      words('Salt', 'serif', 92, 112, '#14233c', LEFT);
      words('and', 'italic', 44, 108, '#c8341f', { x: 52 });
      words('Ember', 'serif', 92, 196, '#14233c', RIGHT);
    },
  },

  'a-minor-key': {
    lift: 70,
    scene() {
      paper('#e5a823');
      disc(70, 250, 110, '#f3c653');
      repeat(46, (x, step) =>
        rect(x - 22, 380 - step * 30, 44, FLOOR, down(200, 800, '#fffaf0', '#dccfb4'), 4),
      );
      repeat(46, (x, step) => {
        line(`M${x + 23} ${382 - step * 30}V${FLOOR}`, '#17130f', 2.5);
        if (cycle([1, 1, 0, 1, 1, 1, 0], step + 21))
          rect(x + 9, 470 - step * 30, 28, FLOOR, '#17130f', 3);
      });
      person('woman', 46, 350, 130, '#17130f');
    },
    lettering() {
      words('a', 'italic', 70, 72, '#17130f', LEFT);
      words('minor', 'italic', 100, 140, '#17130f', LEFT);
      words('key', 'italic', 100, 222, '#17130f', LEFT);
    },
  },

  blabaeroya: {
    lift: 50,
    scene() {
      const island = () => {
        [-112, -88, -62, 66, 92, 116].forEach((x, index) =>
          pine(x, -14, cycle([70, 104, 84], index), '#26305e'),
        );
        shape('M-170 0Q-110-34 0-32T170 0Z', '#26305e');
        shape('M-36-28V-66L0-94 36-66V-28Z', '#c53a3a');
        line('M-42-62 0-96 42-62', '#fff4ec', 4);
        for (const x of [-23, 9]) rect(x, -60, 14, 17, '#ffe19a');
      };
      ground(0, 350, '#6f7fd0', '#d9a6d0', '#ffd9b8');
      glow(110, 200, 190, '#fff2d0', 0.8);
      disc(110, 200, 30, '#fff8e6');
      peaks('skerries', 352, 110, '#9d8cc6');
      ground(350, 680, '#f3c3c0', '#7f7cc8', '#2d3478');
      layer({ y: 362, scale: [1, -1], opacity: 0.35 }, island);
      layer({ y: 362 }, island);
      glitter(110, 366, 130, 50, '#fff8e6');
    },
    lettering() {
      tagline('One last summer', 48, '#ffffff');
      words('Blåbærøya', 'script', 78, 546, '#ffffff', { turn: -0.05 });
    },
  },

  'what-the-river-keeps': {
    scene() {
      ground(0, 600, '#e4ebe2', '#b9cdc2');
      forest(470, 190, '#9db8ac50');
      layer({ x: 4, y: 200, within: PROFILE }, () => {
        ground(-160, 40, '#1d5c58', '#e9a95d');
        disc(10, -34, 30, '#fff0c8');
        peaks('river', 30, 80, '#3c7468');
        forest(52, 54, '#1b4a47');
        ground(54, 280, '#1b4a47', '#0a2426');
        shape(
          'M6 54C-50 76 30 92-10 122S-70 170-20 200-40 250-110 262C20 262 60 216 10 186S40 130 22 100-14 76 14 54Z',
          down(54, 270, '#ffe3a8', '#5fa39600'),
        );
      });
      flock(-130, 76, 9, '#1d5c58');
      ground(400, 480, '#0a242600', '#0a2426');
    },
    lettering() {
      words('WHAT THE', 'airy', 26, 506, '#e9a95d', { spacing: 10 });
      words('RIVER KEEPS', 'airy', 50, 560, '#f2f6ef', { spacing: 3 });
    },
  },

  'the-orchard-year': {
    scene() {
      const skies = ['#f7dfe0', '#d7ebc4', '#f8d49a', '#cfdfea'];
      const leaves = [
        ['#f08fa8', '#ffffff'],
        ['#3f8f45', '#79b84c'],
        ['#d9531e', '#eb9a1f'],
        ['#ffffff'],
      ];
      skies.forEach((color, season) =>
        rect(season ? season * 100 - 200 : -EDGE, 0, 2 * EDGE, FLOOR, color),
      );
      const random = seededRandom('apple tree');
      for (const [root, length] of [
        [[0, 430], 92],
        [[-370, 470], 56],
        [[370, 470], 56],
      ] as const) {
        for (const [x, y] of tree(root, length, '#3a2a22', random)) {
          const colors = cycle(leaves, Math.max(0, Math.min(3, x / 100 + 2)));
          times(colors.length ** 3, (leaf) =>
            disc(x + random(-20, 20), y + random(-44, 56), random(3, 8), cycle(colors, leaf)),
          );
        }
      }
      swell(452, 28, 900, 0, '#3a2a22');
      line('M44 426 20 300M62 426 38 300M41 404H57M36 380H53M32 356H48M27 332H44', '#3a2a22', 3);
      person('man', -52, 430, 66, '#3a2a22');
    },
    lettering() {
      words('The Orchard', 'antique', 64, 516, '#fdf3df');
      words('Year', 'antique', 64, 574, '#f3b552');
    },
  },
};
