import { seededRandom } from '../../random';
import { scatter, times, TURN } from '../motion';
import { across, disc, down, glow, layer, line, outward, oval, rect, shape } from '../paint';
import { haze } from '../scenery';
import { EDGE, FLOOR, ground, paper, tagline, words, type Designs } from './design';
import {
  around,
  flock,
  forest,
  mirrored,
  peaks,
  person,
  repeat,
  ring,
  specks,
  swell,
  tree,
} from './props';

export const mystery: Designs = {
  'the-hollow-pines': {
    scene() {
      rect(-EDGE, 0, 2 * EDGE, FLOOR, outward(0, 250, 520, '#dfe6dc', '#66796f', '#101a18'));
      const trunks = (count: number, width: number, clearing: number, color: string) =>
        scatter(`trunks ${width}`, count, (random, index) => {
          const x = random(clearing, EDGE) * (index % 2 ? 1 : -1);
          line(`M${x} 520L${x + random(-16, 16)} -20`, color, width * random(0.6, 1.2));
          times(5, () =>
            line(`M${x} ${random(20, 300)}l${random(-50, 50)} ${random(-6, 26)}`, color, width / 8),
          );
        });
      trunks(60, 7, 30, '#4a5c5440');
      trunks(26, 15, 90, '#24332eb0');
      layer({ y: 430 }, () =>
        mirrored(() => {
          shape(
            'M-1-236H12L15-216 7-196Q30-192 32-160L40-60 33-40 24-140 22 0H8L-1-90Z',
            '#0a100f',
          );
          line(
            'M8-234Q40-250 50-300M26-246 20-284M40-266 70-280 80-304M48-290 38-314',
            '#0a100f',
            4,
          );
          glow(6, -220, 10, '#ff3b1f');
          disc(6, -220, 1.8, '#ffd9c4');
        }),
      );
      trunks(12, 34, 160, '#0a100f');
      ground(360, 460, '#0a100f00', '#0a100f');
    },
    lettering() {
      words('the hollow', 'antique', 50, 496, '#dfe6dc', { spacing: 3 });
      words('PINES', 'antique', 84, 570, '#d9301c', { spacing: 14 });
    },
  },

  'room-for-one-more': {
    lift: 130,
    scene() {
      ground(0, 520, '#1a0204', '#8f0c10', '#f2401c');
      scatter('red clouds', 22, (random) =>
        haze(random(-EDGE, EDGE), random(180, 460), 220, '#1a0204', 0.6),
      );
      shape(
        'M-104 500V392L-116 394-76 330-40 372V300H-50L0 206 50 300H40V360H66V330H80V360L118 404H104V500Z',
        '#080102',
      );
      for (const [x, y] of [
        [-82, 404],
        [-82, 446],
        [62, 414],
        [-9, 366],
      ] as const)
        rect(x, y, 18, 26, '#3d0608');
      glow(0, 316, 60, '#ffd98a', 0.7);
      shape('M-12 336V308a12 12 0 0 1 24 0V336Z', '#ffe9a8');
      person('woman', 0, 356, 50, '#080102');
      swell(520, 34, 900, 0, '#080102');
      for (const x of [-190, 210, -420, 440])
        tree([x, 560], 66, '#080102', seededRandom('dead tree', x));
      rect(-13, 444, 26, 44, '#ffe9a8');
      shape('M-13 488H13L90 640H-40Z', down(488, 620, '#ffd98ab0', '#ffd98a00'));
    },
    lettering() {
      words('ROOM FOR', 'book', 56, 92, '#fbe9dc', { spacing: 5 });
      words('ONE MORE', 'book', 56, 150, '#fbe9dc', { spacing: 4 });
    },
  },

  'thin-ice-lake': {
    lift: 30,
    scene() {
      ground(0, 150, '#b9ccd6', '#f2f7f8');
      forest(132, 46, '#7f98a5');
      ground(160, 520, '#1f7f9c', '#082c44', '#020a14');
      layer({ y: 350 }, () => {
        const lids = 'M-190 0Q0-170 190 0Q0 140-190 0Z';
        times(4, (fold) => layer({ scale: 1.1 + fold * 0.16 }, () => line(lids, '#02101c50', 4)));
        layer({ within: lids }, () => {
          disc(0, -20, 200, outward(0, -20, 190, '#e4f58a', '#4fae7a', '#04202c'));
          around(0, -20, 70, (fibre) => line(`M0 30V${80 + (fibre % 4) * 14}`, '#04303060', 1.5));
          shape('M0-104Q40-20 0 70Q-40-20 0-104Z', '#01060c');
        });
      });
      rect(-EDGE, 138, 2 * EDGE, 20, '#ffffff');
      scatter('ice', 90, (random) =>
        shape(`M${random(-EDGE, EDGE)} 157h34l-17 ${random(6, 30)}Z`, '#c9ecf5c0'),
      );
      person('woman', 0, 142, 66, '#c4161c');
    },
    lettering() {
      words('THIN ICE', 'wide', 46, 524, '#e9f8fb', { spacing: 5 });
      words('LAKE', 'wide', 26, 566, '#7fd0e0', { spacing: 26 });
    },
  },

  tallow: {
    scene() {
      paper('#0d0805');
      glow(0, 250, 420, '#b8601a', 0.75);
      rect(-40, 316, 80, 400, down(316, 500, '#ffe2a8', '#8a5a2a', '#0d0805'), 10);
      line('M-36 322V372M-18 322V350M34 322V396M16 322V342', '#ffe9bd', 13);
      glow(0, 270, 110, '#ffd27a');
      shape(
        'M2 208C10 250 26 268 20 292Q0 322-20 292C-24 264-4 246 2 208Z',
        down(208, 310, '#ff9d2e', '#fffbe6'),
      );
      line('M0 318V294', '#2b1608', 3);
      const moth = (x: number, y: number, scale: number, turn: number) =>
        layer({ x, y, scale, turn }, () =>
          mirrored(() => {
            shape('M3 4Q70 0 74 40Q50 84 4 30Z', '#a87c48');
            shape('M3-12Q60-62 128-48Q116 14 4 12Z', across(0, 128, '#8a6238', '#ecd2a0'));
            line('M8-4 112-40M8 0 104-16M8 14 58 48', '#4a2e1660', 1.5);
            ['#2b1608', '#ecd2a0', '#2b1608'].forEach((color, band) =>
              disc(76, -22, 15 - band * 5, color),
            );
            oval(0, 10, 9, 34, '#3d2410');
            line('M2-22Q8-48 28-56', '#ecd2a0', 2);
          }),
        );
      moth(0, 122, 1.15, 0.1);
      scatter('moths', 10, (random, index) =>
        moth(
          random(230, 500) * (index % 2 ? 1 : -1),
          random(60, 400),
          random(0.14, 0.34),
          random(-1, 1),
        ),
      );
    },
    lettering() {
      words('Tallow', 'antique', 112, 550, '#f6e3bd');
      tagline('Do not let it go out', 580, '#c98a44');
    },
  },

  'murder-at-marlow-house': {
    scene() {
      paper('#0b3028');
      times(22, (row) =>
        repeat(64, (x) => {
          disc(x + (row % 2) * 32, row * 30, 32, '#0b3028');
          for (const radius of [32, 22, 12])
            ring(x + (row % 2) * 32, row * 30, radius, '#c9a24a40', 1.2);
        }),
      );
      const keyhole = 'M-48 232A98 98 0 1 1 48 232L92 410H-92Z';
      line(keyhole, '#d9b45a', 16);
      layer({ within: keyhole }, () => {
        ground(40, 360, '#ffe9b0', '#e0782f');
        ground(350, 350, '#7a1418');
        line(
          'M0 40V110M-50 100Q-44 132 0 110Q44 132 50 100M-24 96Q-20 122 0 110Q20 122 24 96',
          '#2b1408',
          3,
        );
        for (const x of [-50, -24, 24, 50]) glow(x, 90, 18, '#ffffff');
        person('woman', -4, 372, 200, '#140a08');
        shape('M20 274 27 272 40 318Z', '#ffffff');
        layer({ x: -50, y: 392, turn: TURN / 4 }, () => person('man', 0, 0, 130, '#140a08'));
      });
    },
    lettering() {
      rect(-200, 440, 400, 160, '#07201b');
      line('M-184 16H184V584H-184Z', '#d9b45a', 2);
      words('Murder at', 'italic', 52, 496, '#ffffff');
      words('MARLOW HOUSE', 'deco', 37, 548, '#e9c66a');
    },
  },

  'the-glass-crown': {
    scene() {
      ground(0, 560, '#150a3a', '#5a2a8f', '#e07ab0');
      specks(320, 400, 1.3);
      glow(0, 190, 280, '#9ff0ff', 0.6);
      ring(0, 190, 150, '#e4fbff90', 2);
      const isle = (x: number, y: number, scale: number) =>
        layer({ x, y, scale }, () => {
          for (const [at, height] of [
            [-92, 110],
            [92, 110],
            [-50, 160],
            [50, 160],
            [0, 240],
          ] as const) {
            shape(
              `M${at * 0.8 - 22} 0L${at - 24} ${-height * 0.6} ${at * 1.15} ${-height} ${at * 0.8} 0Z`,
              down(-height, 0, '#ffffff', '#7fd4f5'),
            );
            shape(
              `M${at * 0.8 + 22} 0L${at + 24} ${-height * 0.6} ${at * 1.15} ${-height} ${at * 0.8} 0Z`,
              down(-height, 0, '#9fdcff', '#5a4ad0'),
            );
          }
          shape('M-10 0V-26Q0-46 10-26V0Z', '#ffe9a8');
          shape(
            'M-124-2H124L96 36 72 44 50 92 24 84 0 142-30 80-52 88-76 40-100 34Z',
            down(0, 140, '#2a1458', '#120830'),
          );
        });
      isle(-350, 230, 0.36);
      isle(370, 300, 0.46);
      isle(0, 290, 1);
      flock(-170, 150, 6, '#f3d9ff');
      peaks('realm', 520, 110, '#120830');
    },
    lettering() {
      words('THE GLASS', 'roman', 34, 506, '#c9f2ff', { spacing: 6 });
      words('CROWN', 'roman', 72, 572, down(-54, 0, '#ffffff', '#8fb8ff'), { spacing: 4 });
    },
  },
};
