import { cycle } from '../../random';
import { scatter, times } from '../motion';
import { across, disc, down, ellipse, layer, line, oval, rect, shape } from '../paint';
import { cloud, pine } from '../scenery';
import { EDGE, FLOOR, ground, paper, tagline, words, type Designs } from './design';
import { around, cartoonEye, mirrored, peaks, person, rays, repeat, ring } from './props';

export const comedy: Designs = {
  'second-best-man': {
    lift: 190,
    scene() {
      paper('#ff8fa8');
      rays(0, 400, 18, '#ffa3b8');
      scatter('confetti', 260, (random, index) =>
        layer({ x: random(-EDGE, EDGE), y: random(190, 800), turn: random(0, 3) }, () =>
          rect(0, 0, 11, 5, cycle(['#ffffff', '#ffe14d', '#27c2b0', '#6a3df0'], index)),
        ),
      );
      const tier = (width: number) => {
        rect(-width / 2, -66, width, 66, across(-width / 2, width / 2, '#fffdf7', '#f3dcc8'), 8);
        times(width / 24, (scallop) => disc(-width / 2 + 12 + scallop * 24, -58, 12, '#d6285f'));
        rect(-width / 2 - 2, -72, width + 4, 14, '#d6285f', 7);
        if (width > 120) return layer({ x: 10, y: -76, turn: 0.13 }, () => tier(width - 48));
        person('woman', -26, -72, 76, '#ffffff');
        person('man', 2, -72, 80, '#2a1240');
        layer({ x: 52, y: -76, turn: 0.75 }, () => person('man', 0, 0, 76, '#2a1240'));
      };
      shape('M-150 556H110L96 570H0L20 620H-60L-40 570H-136Z', '#2a1240');
      layer({ x: -20, y: 556 }, () => tier(216));
    },
    lettering() {
      words('Second', 'script', 64, 80, '#ffffff', { x: -60, turn: -0.12 });
      words('BEST MAN', 'heavy', 72, 156, '#2a1240', { spacing: -2 });
      tagline('He had one job', 190, '#2a1240');
    },
  },

  'black-sheep-summer': {
    scene() {
      paper('#58b847');
      const sheep = (wool: string, face: string) => {
        around(0, 0, 11, () => disc(0, 42, 17, wool));
        disc(0, 0, 44, wool);
        mirrored(() => layer({ x: 30, y: -6, turn: 0.4 }, () => oval(0, 0, 16, 7, face)));
        oval(0, 8, 21, 29, face);
        for (const x of [-13, 0, 13]) disc(x, -21, 11, wool);
        line('M-5 21 0 25 5 21M0 25V30', '#2b2230', 2);
      };
      times(6, (row) =>
        repeat(126, (x) =>
          layer({ x: x + (row % 2) * 63, y: row * 112 }, () => {
            disc(3, 8, 57, '#3d9636');
            sheep('#fffdf4', '#e8c4ad');
            for (const eye of [-9, 9]) cartoonEye(eye, 2, 7, x < 0 ? 0.4 : -0.4);
          }),
        ),
      );
      layer({ y: 226, scale: 1.9, turn: -0.1 }, () => {
        sheep('#1e1a24', '#8a7480');
        mirrored(() => shape('M0-6H27Q27 13 14 13T2-1H0Z', '#ffd21f'));
        mirrored(() => shape('M5-3H24Q23 10 14 10T5-3Z', '#ff4f7b'));
      });
    },
    lettering() {
      shape('M-200 440 200 420V600H-200Z', '#ffd21f');
      words('BLACK SHEEP', 'round', 62, 502, '#1e1a24', { turn: -0.05 });
      words('Summer', 'script', 70, 568, '#e02560', { turn: -0.05 });
    },
  },

  'uphill-all-the-way': {
    lift: 90,
    scene() {
      ground(0, 500, '#27b4d8', '#c9f1f0');
      for (const [x, y] of [
        [-380, 220],
        [150, 215],
        [-170, 270],
        [390, 150],
      ] as const)
        cloud(x, y, 0.8, '#ffffff');
      peaks('pass', 560, 230, '#7fc4d4');
      layer({ y: 440, turn: -0.36 }, () => {
        rect(-900, 0, 1800, FLOOR, down(0, 300, '#4aa83f', '#1e6b3a'));
        rect(-900, 0, 1800, 14, '#39404d');
        repeat(74, (x, place) => pine(x, 150 + (place % 2) * 40, 84, '#17552f'));
        rect(-168, -122, 172, 106, '#fff7e3', 40);
        rect(-168, -62, 172, 15, '#ff7a2f');
        rect(-140, -102, 56, 30, '#2b6f8f', 9);
        rect(-58, -102, 32, 78, '#ffc233', 9);
        ['#d6285f', '#6a3df0', '#ffc233'].forEach((color, bag) =>
          rect(-132 - bag * 7, -142 - bag * 21, 84 - bag * 16, 20, color, 5),
        );
        line('M0-24H40', '#39404d', 4);
        shape('M34-16V-46Q44-84 84-84T128-54Q162-52 162-16Z', '#e5322d');
        shape('M52-54Q60-75 80-75V-54ZM87-54V-75Q110-75 117-54Z', '#d9f6fb');
        for (const x of [-92, 62, 134]) {
          disc(x, -15, 16, '#1e222b');
          disc(x, -15, 7, '#fff7e3');
        }
      });
    },
    lettering() {
      words('UPHILL', 'slab', 80, 116, '#ffffff', { turn: -0.12, edge: '#14496b' });
      words('ALL THE WAY', 'slab', 34, 166, '#ffe14d', { turn: -0.12, edge: '#14496b' });
    },
  },

  'out-of-office': {
    scene() {
      ground(0, 600, '#19c3d6', '#0a8fc4');
      scatter('ripples', 240, (random) =>
        line(
          ellipse(random(-EDGE, EDGE), random(0, 620), random(24, 56), random(16, 34)),
          '#ffffff22',
          random(1, 4),
        ),
      );
      scatter('memos', 26, (random) =>
        layer({ x: random(-EDGE, EDGE), y: random(0, 400), turn: random(0, 3) }, () => {
          rect(6, 8, 44, 58, '#06608f50');
          rect(0, 0, 44, 58, '#ffffff');
          times(5, (row) => rect(7, 10 + row * 9, random(16, 30), 2, '#9db4c4'));
        }),
      );
      ring(16, 242, 84, '#06608f70', 54);
      layer({ y: 220, turn: 0.4 }, () => {
        ring(0, 0, 84, '#ff6fa0', 54);
        around(0, 0, 22, (index) =>
          line(
            `M0 ${72 + (index % 3) * 11}l7 4`,
            cycle(['#ffffff', '#ffe14d', '#6a3df0'], index),
            4,
          ),
        );
        line('M-17 60-30 150M17 60 36 146M-80-30-126-6M80-30 124-52', '#f2b48c', 19);
        line('M-15 26-24 104M15 26 27 102', '#252b45', 30);
        line('M-84-28-28-48H28L84-32', '#ffffff', 24);
        rect(-35, -60, 70, 88, '#ffffff', 14);
        shape('M-6-58H6L3-48 14 0 4 14-6 2-3-48Z', '#e5322d');
        disc(0, -88, 27, '#5a3622');
        disc(0, -82, 24, '#f2b48c');
        mirrored(() => rect(1, -92, 19, 13, '#15171c', 5));
        line('M-8-70Q0-63 8-70', '#8a3b2a', 2.5);
      });
    },
    lettering() {
      layer({ y: 500, turn: -0.05 }, () => rect(-160, -70, 320, 146, '#ffe95c'));
      words('Out of', 'typed', 66, 492, '#15171c', { turn: -0.05 });
      words('Office', 'typed', 76, 556, '#15171c', { turn: -0.05 });
    },
  },

  'grandmas-getaway': {
    scene() {
      paper('#ffcf33');
      times(12, (mark) => rect(-EDGE, 30 + mark * 50, 2 * EDGE, mark % 2 ? 2 : 4, '#c9930f'));
      shape('M-190 700V450Q-180 350-50 336H50Q180 350 190 450V700Z', '#7a3fc0');
      rect(-32, 290, 64, 76, '#e8ac8a', 30);
      disc(0, 62, 42, '#d5d3e8');
      line('M-74 30 66 76M70 24-60 80', '#d6285f', 5);
      around(0, 184, 12, () => disc(0, 84, 33, '#eceaf8'));
      oval(0, 220, 88, 98, '#f7c5a3');
      mirrored(() => {
        disc(34, 128, 36, '#eceaf8');
        disc(56, 254, 18, '#f59a94');
        shape('M0 196Q40 176 104 172Q96 238 48 238Q12 238 6 208H0Z', '#e5322d');
        shape('M16 203Q46 188 89 186Q82 228 48 228Q22 228 16 203Z', '#1e1a24');
        disc(90, 256, 9, '#ffffff');
      });
      line('M-60 216-44 198M40 218 58 198', '#ffffff70', 4);
      line('M-9 250Q0 258 9 250', '#cf8a68', 3);
      line('M-26 280Q6 294 32 272', '#c4164c', 7);
      times(11, (pearl) => disc((pearl - 5) * 14, 386 - (pearl - 5) ** 2 * 1.7, 8.5, '#ffffff'));
    },
    lettering() {
      layer({ y: 496, turn: 0.04 }, () => {
        rect(-168, -76, 336, 152, '#1e1a24', 8);
        mirrored(() => rect(152, -26, 34, 58, '#f7c5a3', 16));
      });
      words('GRANDMA’S', 'narrow', 62, 486, '#ffffff', { turn: 0.04, spacing: 5 });
      words('GETAWAY', 'narrow', 76, 554, '#ffcf33', { turn: 0.04, spacing: 6 });
    },
  },

  'stone-cold-amateurs': {
    lift: 170,
    scene() {
      ground(0, 700, '#ffffff', '#cfe8f7');
      ['#1d63c9', '#eef7fd', '#e5322d', '#eef7fd'].forEach((color, band) =>
        oval(0, 490, 330 - band * 88, 130 - band * 35, color),
      );
      const stone = (x: number, y: number, scale: number, color: string) =>
        layer({ x, y, scale }, () => {
          oval(8, 44, 104, 22, '#0f2a5240');
          rect(-104, -40, 208, 90, down(-40, 50, '#c3c9d2', '#5d6572'), 45);
          rect(-104, -4, 208, 18, '#dfe3e9', 8);
          rect(-62, -52, 124, 20, color, 10);
          line('M36-48V-74Q36-88 20-88H-44', color, 20);
        });
      stone(-360, 420, 0.55, '#e5322d');
      stone(350, 470, 0.7, '#e5322d');
      line('M250 190 136 420', '#b9772e', 9);
      shape('M124 408 154 422 152 490 72 452Z', '#f0c24b');
      stone(-20, 460, 1.15, '#ffc61f');
      rect(-54, 296, 48, 52, '#1d63c9', 8);
      ring(-2, 320, 13, '#1d63c9', 7);
      line('M-40 284q-9-12 0-22t0-22M-20 284q-9-12 0-22', '#8fb2d1', 4);
    },
    lettering() {
      words('STONE COLD', 'slab', 50, 92, '#1d63c9');
      words('Amateurs', 'script', 92, 178, '#e5322d', { turn: -0.08 });
    },
  },
};
