import { cycle } from '../../random';
import { scatter, times } from '../motion';
import { across, between, disc, down, faded, glow, layer, line, rect, shape, text } from '../paint';
import { haze } from '../scenery';
import { EDGE, FLOOR, ground, LEFT, paper, tagline, words, type Designs } from './design';
import { around, flock, mirrored, peaks, person, repeat, ring, swell } from './props';

export const adventure: Designs = {
  'the-white-wall': {
    lift: 40,
    scene() {
      ground(0, 600, '#06204a', '#2f78c4', '#d5ebfa');
      peaks('far range', 600, 190, down(420, 620, '#ffffff', '#6f9fd4'));
      repeat(120, (x) => haze(x, 560, 200, '#ffffff', 0.9));
      const face =
        'M-190 900-130 560-84 490-60 410-10 350 20 262 70 206 96 120 170 30 230-20 330 90 420 130 560 330V900Z';
      layer({ within: face }, () => {
        rect(-200, 0, 800, FLOOR, between([0, 200], [330, 480], '#ffffff', '#8fb9e4'));
        scatter('crags', 150, (random) =>
          layer({ x: random(-140, EDGE), y: random(0, 700), scale: random(0.3, 1.3) }, () =>
            shape('M0 0 12 30 4 52-8 96-26 110-14 50Z', faded('#1f4a86', random(0.1, 0.6))),
          ),
        );
      });
      line('M18 232Q-40 330-64 388', '#ffd21f', 1.6);
      for (const [x, y] of [
        [18, 232],
        [-66, 386],
      ] as const) {
        layer({ x, y }, () => {
          line('M0 0 14 2 13 18M0 0-2 18 3 32', '#10182b', 6);
          line('M0-2 6-20 20-26 28-40', '#e5322d', 7);
          rect(-11, -25, 14, 22, '#e5322d', 4);
          disc(8, -30, 5.5, '#ffd21f');
          line('M26-36 36-52 46-46', '#10182b', 2);
        });
      }
    },
    lettering() {
      words('THE', 'narrow', 40, 58, '#9fd0fa', { ...LEFT, spacing: 4 });
      words('WHITE', 'narrow', 96, 136, '#ffffff', LEFT);
      words('WALL', 'narrow', 96, 214, '#ffffff', LEFT);
    },
  },

  'redline-riviera': {
    scene() {
      paper('#0f8fa8');
      layer({ y: 230, turn: 0.55 }, () => {
        rect(-900, -900, 900, 1800, '#f3dfb4');
        rect(-150, -900, 300, 1800, '#23262e');
        times(44, (kerb) =>
          mirrored(() => rect(150, kerb * 40 - 900, 18, 40, kerb % 2 ? '#ffffff' : '#e5222d')),
        );
        scatter('speed', 70, (random) =>
          rect(random(-145, 145), random(-700, 600), 1.5, random(50, 190), '#ffffff30'),
        );
        scatter('parasols', 26, (random) =>
          around(random(-640, -220), random(-200, 600), 8, (panel) =>
            shape('M0 0-11-26H11Z', panel % 2 ? '#ffffff' : '#f2792a'),
          ),
        );
        const car = (x: number, y: number, scale: number, color: string, number: string) =>
          layer({ x, y, scale }, () => {
            mirrored(() =>
              [-84, 48].forEach((axle) => {
                rect(0, axle + 18, 50, 5, '#9aa1ad');
                rect(40, axle, 22, 46, '#050608', 7);
              }),
            );
            shape(
              'M-16-124Q0-132 16-124Q38-40 34 40Q30 110 0 132Q-30 110-34 40Q-38-40-16-124Z',
              color,
            );
            rect(-5, -127, 10, 254, '#fff7e3');
            disc(0, -52, 20, '#fff7e3');
            text(number, [0, -41], 30, '#15171c', { font: 'slab', align: 'center' });
            rect(-21, 0, 42, 58, '#15171c', 18);
            disc(0, 34, 14, '#ffd21f');
          });
        car(-82, 220, 0.8, '#2f7de0', '2');
        car(20, -20, 1.2, '#e5222d', '7');
      });
    },
    lettering() {
      shape('M-200 460 200 420V600H-200Z', '#fff7e3');
      words('REDLINE', 'heavy', 76, 520, '#e5222d', {
        slant: 0.25,
        turn: -0.1,
        x: -8,
        spacing: -2,
      });
      words('Riviera', 'script', 60, 570, '#0b6f85', { turn: -0.1, x: 60 });
    },
  },

  'the-amber-road': {
    scene() {
      ground(0, 360, '#7a2a1c', '#f08a2c', '#ffe29a');
      glow(0, 210, 260, '#fff3c4');
      disc(0, 210, 112, '#fff3c9');
      mirrored(() => {
        shape(
          'M-1 150Q6 176 30 190Q54 212 38 240H56V270H78V196L86 168 94 196V280H112Q112 252 132 246Q152 252 152 280H176V380H-1Z',
          down(150, 340, '#9c4420', '#dd8a3a'),
        );
        shape('M-1 272Q18 282 18 304V350H-1Z', '#ffe9a8');
      });
      ['#f2a544', '#d9772b', '#a8481e', '#4a1a12'].forEach((color, dune) =>
        swell(
          346 + dune * 40,
          14 + dune * 3,
          520,
          dune * 2.4 + 2,
          down(320 + dune * 40, 460 + dune * 40, color, '#4a1a12'),
        ),
      );
      times(4, (place) =>
        layer({ x: -130 + place * 62, y: 420 - place * 9, scale: 1 - place * 0.15 }, () => {
          shape(
            'M-24-30Q-22-46-10-48Q-2-62 8-46Q18-36 24-44L27-60 40-58V-53L33-52Q32-30 14-28L16 0H13L8-26H-12L-18 0H-21L-19-24Z',
            '#2b0d0a',
          );
          line('M-2-54V-66', '#2b0d0a', 8);
          disc(-2, -75, 4, '#2b0d0a');
        }),
      );
    },
    lettering() {
      words('THE', 'roman', 24, 504, '#ffd98a', { spacing: 8 });
      words('AMBER ROAD', 'roman', 52, 556, down(-40, 0, '#fff3c4', '#f0a030'));
    },
  },

  ravensail: {
    scene() {
      ground(0, 420, '#10171c', '#3d5560', '#b4c4bf');
      line('M186 0 166 40 174 52 146 96 156 110 140 160M166 40 138 54 128 74', '#f0fbff', 2);
      glow(150, 70, 200, '#d9f2ff', 0.4);
      peaks('fjord walls', 410, 240, '#2a3c45b0');
      layer({ y: 384, turn: -0.07 }, () => {
        line('M0 0V-310M0-300 150-50M0-300-150-50', '#0a0f12', 3);
        layer({ within: 'M-104-280H104Q134-180 108-76Q0-100-108-76Q-84-180-104-280Z' }, () => {
          repeat(30, (x, stripe) =>
            rect(x - 15, -290, 30, 230, stripe % 2 ? '#e4d9bf' : '#a81f1f'),
          );
          rect(-140, -290, 280, 230, across(-120, 120, '#00000070', '#00000000'));
          layer({ x: 6, y: -180 }, () =>
            mirrored(() =>
              shape(
                'M-1-46 8-36 10-20Q40-56 78-50L60-34 72-30 52-16 60-10 38 0 42 6 12 14 22 52-1 44Z',
                '#0a0f12',
              ),
            ),
          );
        });
        shape(
          'M-130 10Q-176-40-164-110Q-150-134-136-116Q-152-112-148-92Q-140-44-90-38H90Q140-44 140-100Q136-140 160-142L190-126 186-116 164-118Q180-40 130 10Z',
          '#0a0f12',
        );
        times(8, (shield) => {
          disc(shield * 28 - 98, -34, 13, shield % 2 ? '#d9a13a' : '#a81f1f');
          disc(shield * 28 - 98, -34, 3.5, '#0a0f12');
        });
      });
      flock(-220, 110, 9, '#0a0f12');
      ['#24434d', '#152c35', '#0a161c'].forEach((color, row) => {
        swell(392 + row * 32, 14, 190, row * 2, '#dcebe8');
        swell(396 + row * 32, 14, 190, row * 2 + 0.2, color);
      });
    },
    lettering() {
      words('RAVENSAIL', 'antique', 66, 540, '#e9e2cf');
      tagline('The sea remembers every oath', 572, '#d9a13a');
    },
  },

  'dust-county': {
    lift: 170,
    scene() {
      ['#1f5f66', '#4f8a7a', '#d9c27a', '#f2a03d', '#e8642a', '#c9361f'].forEach((color, band) =>
        ground(band && 150 + band * 56, 0, color),
      );
      disc(0, 440, 128, '#fff0c2');
      shape(
        'M-560 500V400H-470L-450 330H-340L-320 420-230 450-200 350H-150L-140 390H-128L-110 470 100 480 136 420 142 340H160L166 400 180 372H250L280 460 400 440 420 360H520L560 500Z',
        '#7a2418',
      );
      ground(490, 640, '#4a150f', '#1f0907');
      for (const [x, scale] of [
        [-150, 0.8],
        [330, 1.3],
        [-390, 1.1],
      ] as const) {
        layer({ x, y: 540, scale }, () =>
          line('M0 0V-110M0-40H-16Q-26-40-26-52V-78M0-58H16Q26-58 26-70V-92', '#1f0907', 14),
        );
      }
      person('stranger', 0, 560, 230, '#1f0907');
      shape(
        'M-46 338Q0 356 46 338Q30 354 0 354T-46 338ZM-32 376H32L58 446 0 476-52 440Z',
        '#1f0907',
      );
    },
    lettering() {
      words('DUST', 'slab', 112, 126, '#fff0c2', { edge: '#1f0907', spacing: 4 });
      words('COUNTY', 'slab', 48, 186, '#f2a03d', { edge: '#1f0907', spacing: 12 });
    },
  },

  'the-midnight-mail': {
    scene() {
      ground(0, 600, '#0f2f3f', '#1f6f78');
      for (const [x, turn] of [
        [-190, 0.4],
        [170, -0.3],
        [-420, 0.2],
        [430, -0.25],
      ] as const)
        layer({ x, y: 600, turn }, () => shape('M-4 0-60-700H60L4 0Z', '#f6e7b422'));
      disc(0, 215, 138, '#f0dca0');
      for (const radius of [150, 160]) ring(0, 215, radius, '#f0dca0', 2);
      layer({ y: 220, turn: -0.28 }, () => {
        mirrored(() => {
          line('M60-44V22M140-44V22M60-44 140 22M140-44 60 22M14 30 40 72', '#10202b', 3);
          rect(34, 58, 13, 36, '#10202b', 6);
        });
        rect(-186, -56, 372, 15, '#c9301f', 8);
        rect(-160, 18, 320, 13, '#c9301f', 7);
        shape('M-4-30 0-92 4-30Z', '#10202b');
        disc(0, 4, 38, '#10202b');
        around(0, 4, 9, () => rect(-4, 14, 8, 17, '#8fa9ad', 3));
        disc(0, 4, 76, '#ffffff30');
        line('M-58-42 58 50', '#fff7e3', 5);
        disc(0, 4, 9, '#c9301f');
      });
      repeat(90, (x, summit) => {
        const top = cycle([412, 376, 396], summit + 30);
        shape(`M${x - 90} 480 ${x} ${top}V480Z`, '#cfe3dc');
        shape(`M${x + 90} 480 ${x} ${top}V480Z`, '#2f6f78');
      });
      ground(462, 462, '#0b1c26');
    },
    lettering() {
      words('THE MIDNIGHT', 'deco', 36, 518, '#f0dca0', { spacing: 4 });
      words('MAIL', 'deco', 58, 576, '#ffffff', { spacing: 14 });
      mirrored(() =>
        times(3, (feather) => rect(106, 538 + feather * 12, 66 - feather * 18, 4, '#e0452f')),
      );
    },
  },
};
