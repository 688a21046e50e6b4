import { cycle, seededRandom } from '../../random';
import { scatter, times } from '../motion';
import {
  across,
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
  text,
} from '../paint';
import { EDGE, ground, LEFT, paper, tagline, words, type Designs } from './design';
import { around, flock, mirrored, repeat, ring, specks } from './props';

export const documentary: Designs = {
  'forty-thousand-sisters': {
    scene() {
      paper('#5a2f05');
      const random = seededRandom('comb');
      times(13, (row) =>
        repeat(60, (x) =>
          layer({ x: x + (row % 2) * 30, y: row * 52 }, () =>
            shape(
              'M0-31 27-15.5V15.5L0 31-27 15.5V-15.5Z',
              down(-31, 31, cycle(['#ffc933', '#f5a70f', '#ffdd6b'], random(0, 3)), '#e08a0a'),
            ),
          ),
        ),
      );
      layer({ y: 220, turn: 0.4, scale: 1.25 }, () => {
        glow(6, 20, 150, '#3d1c00', 0.8);
        mirrored(() =>
          line('M20-40 52-62 58-84M24-20 66-6M20 0 56 44 58 76M8-78Q14-106 34-110', '#1c1005', 5),
        );
        layer({ within: ellipse(0, 50, 40, 62) }, () =>
          times(8, (band) => rect(-40, band * 17 - 12, 80, 17, band % 2 ? '#ffc21f' : '#1c1005')),
        );
        around(0, -24, 60, () => line('M0 0V35', '#a8680f', 2));
        disc(0, -24, 27, '#3d2208');
        oval(0, -66, 24, 19, '#1c1005');
        mirrored(() => {
          const wing = 'M16-30Q110-50 132-4Q110 30 16-22Q90 20 78 44Q44 44 16-22Z';
          shape(wing, '#ffffffb8');
          line(wing, '#5a2f05', 1.4);
        });
      });
    },
    lettering() {
      rect(-200, 446, 400, 160, '#1c1005');
      words('FORTY THOUSAND', 'display', 36, 496, '#ffffff');
      words('SISTERS', 'display', 84, 572, '#ffc933');
    },
  },

  'nine-tenths': {
    scene() {
      ground(0, 190, '#f7d9d0', '#f2b8a8');
      ground(190, 600, '#0f6f9c', '#03122b');
      const berg = (outline: string, lit: string, shade: string) =>
        layer({ within: outline }, () => {
          ground(60, 520, lit, shade);
          scatter('facets', 70, (random, index) =>
            shape(
              `M${random(-170, 170)} ${random(40, 500)}l${random(20, 80)} ${random(30, 90)} ${random(-120, -50)} ${random(0, 60)}Z`,
              index % 2 ? '#ffffff22' : '#0a4a8022',
            ),
          );
        });
      berg('M-84 190-52 136-30 144 6 76 40 128 58 122 90 190Z', '#ffffff', '#9fd4ee');
      berg(
        'M-84 190H90L150 250 164 320 112 396 70 420 14 500-44 430-104 400-158 300-140 240Z',
        '#8fe6f5',
        '#0a3a70',
      );
      rect(-EDGE, 189, 2 * EDGE, 2, '#ffffff');
      shape('M126 182H172L166 191H130ZM136 182V173H150V182ZM156 182V164H158V182Z', '#d9301c');
      flock(-250, 100, 5, '#51697a');
    },
    lettering() {
      words('NINE TENTHS', 'medium', 44, 556, '#ffffff', { spacing: 4 });
      tagline('A year beneath the ice', 40, '#33505f');
    },
  },

  drifters: {
    scene() {
      ground(0, 600, '#04082b', '#01020c');
      specks(400, 600, 1.4, '#7fd0ff');
      const jelly = (x: number, y: number, scale: number, color: string) =>
        layer({ x, y, scale, turn: 0.2 - x / 1500, light: true }, () => {
          glow(0, -10, 210, color, 0.4);
          scatter(`tentacles ${x}`, 26, (random, index) =>
            line(
              `M${index * 6.4 - 80} 16q${random(-26, 26)} 60 0 ${random(80, 120)}t${random(-20, 20)} ${random(80, 170)}`,
              down(0, 300, faded(color, 0.8), faded(color, 0)),
              index % 5 === 2 ? 9 : 1.4,
            ),
          );
          for (const width of [1, 0.72, 0.4])
            layer({ scale: [width, 1] }, () =>
              shape(
                'M-100 10C-104-110 104-110 100 10Q50 34 0 30T-100 10Z',
                down(-80, 30, faded(color, 0.65), faded(color, 0.15)),
              ),
            );
          times(13, (light) => disc(light * 16 - 96, 29 - (light - 6) ** 2 / 2, 2.6, '#ffffff'));
        });
      jelly(-350, 220, 0.6, '#38c9ff');
      jelly(340, 130, 0.5, '#8a6bff');
      jelly(-140, 330, 0.26, '#38c9ff');
      jelly(160, 360, 0.32, '#38ffc9');
      jelly(14, 160, 1.2, '#ff5fb8');
    },
    lettering() {
      words('DRIFTERS', 'airy', 60, 540, '#ffffff', { spacing: 7, halo: '#38c9ff' });
      tagline('Life on the ocean’s currents', 572, '#7fd0ff');
    },
  },

  'lane-eight': {
    scene() {
      paper('#cf4428');
      times(16, (lane) => ring(-520, 900, 520 + lane * 62, '#fff3e6', 4));
      disc(-520, 900, 518, '#2f8a4a');
      const runner = (skin: string, vest: string, shorts: string) => {
        line('M22-62-22-66-48-36M-6 8-40 52-96 50', skin, 17);
        line('M20-58-4 2', vest, 38);
        line('M-4 8 52 14 40 74', skin, 20);
        line('M-18 24-6 6 20 10', shorts, 30);
        line('M24-60 54-34 86-58', skin, 15);
        line('M40 80 60 86M-100 50-108 68', vest, 13);
        disc(40, -98, 18, skin);
        line('M28-108Q4-122-14-106', skin, 10);
      };
      layer({ x: 40, y: 350, scale: [1.3, 0.4], slant: 0.7 }, () =>
        runner('#8f2814', '#8f2814', '#8f2814'),
      );
      layer({ y: 236, scale: 1.35 }, () => runner('#2b140c', '#ffd92e', '#0f5a3a'));
    },
    lettering() {
      rect(-200, 474, 400, 126, '#fff3e6');
      words('LANE EIGHT', 'narrow', 96, 570, '#1c0f0a', { slant: 0.18, x: -6 });
    },
  },

  'side-b': {
    scene() {
      paper('#f3e3c3');
      ['#5a2a1c', '#c9401f', '#f0801f', '#f5b82e'].forEach((color, band) =>
        ring(0, 220, 290 - band * 34, color, 35),
      );
      disc(0, 220, 172, '#121014');
      times(24, (groove) =>
        ring(0, 220, 70 + groove * 4.2, groove % 6 ? '#ffffff14' : '#000000', 1),
      );
      layer({ y: 220, turn: 0.7, within: ellipse(0, 0, 170) }, () =>
        shape('M-46-180H46L-46 180H46Z', across(-46, 46, '#ffffff00', '#ffffff48', '#ffffff00')),
      );
      disc(0, 220, 60, '#1f9c9c');
      text('B', [0, 247], 78, '#f3e3c3', { font: 'serif', align: 'center' });
      line('M196 40 176 230 116 300', '#e4e6ea', 8);
      line('M120 295 100 318', '#f3e3c3', 20);
      disc(196, 40, 26, '#121014');
    },
    lettering() {
      rect(-200, 440, 400, 160, '#f3e3c3');
      words('Side B', 'serif', 112, 544, '#3d1a10');
      tagline('The band that almost made it', 576, '#b5361a');
    },
  },

  'concrete-dreams': {
    scene() {
      const colors = ['#e0452b', '#f2b52e', '#1f4f9c', '#ece5d6', '#1a1a1e'];
      const forms = [
        'M-50 50V-50A100 100 0 0 1 50 50Z',
        'M-36 50V0a36 36 0 0 1 72 0V50Z',
        'M-50 50V25H-25V0H0V-25H25V-50H50V50Z',
        ellipse(0, 0, 36),
        'M-40-50h16V50h-16ZM-8-50H8V50H-8ZM24-50H40V50H24Z',
        'M-50 50 0-50 50 50Z',
      ];
      const random = seededRandom('blocks');
      times(6, (row) =>
        repeat(100, (x) =>
          layer({ x: x + 50, y: row * 100 + 50 }, () => {
            const wall = Math.floor(random(0, 5));
            rect(-50, -50, 100, 100, cycle(colors, wall));
            shape(cycle(forms, random(0, 6)), cycle(colors, wall + random(1, 5)));
          }),
        ),
      );
    },
    lettering() {
      rect(-200, 400, 400, 200, '#ece5d6');
      words('concrete', 'display', 82, 488, '#1a1a1e', { ...LEFT, spacing: -3 });
      words('dreams', 'display', 82, 562, '#e0452b', { ...LEFT, spacing: -3 });
    },
  },
};
