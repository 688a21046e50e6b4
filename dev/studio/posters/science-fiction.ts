import { cycle, seededRandom } from '../../random';
import { scatter, times, TURN } from '../motion';
import {
  across,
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
} from '../paint';
import { EDGE, FLOOR, ground, LEFT, paper, tagline, words, type Designs } from './design';
import {
  city,
  mirrored,
  peaks,
  person,
  PROFILE,
  repeat,
  ring,
  sparkle,
  specks,
  swell,
  tree,
} from './props';

export const scienceFiction: Designs = {
  perihelion: {
    scene() {
      paper('#0a0306');
      specks(300, 600, 1.1);
      glow(0, 110, 560, '#ff4d12', 0.95);
      scatter('flares', 26, (random) =>
        layer({ y: 110, turn: random(0, TURN), light: true }, () =>
          line(ellipse(0, 250, random(8, 30), random(14, 48)), '#ff6a1a50', random(1, 4)),
        ),
      );
      disc(0, 110, 256, outward(0, 110, 256, '#fffbe0', '#ffe27a', '#ffab2e', '#f2500f'));
      layer({ within: ellipse(0, 110, 256) }, () =>
        scatter('granules', 900, (random, index) =>
          glow(
            random(-256, 256),
            random(-20, 370),
            random(6, 24),
            index % 2 ? '#fff3b0' : '#e8480c',
            0.22,
          ),
        ),
      );
      layer({ x: 14, y: 196, turn: 0.6 }, () => {
        mirrored(() => {
          shape('M8 44H16L20 330H6Z', down(44, 330, '#ffffff', '#bfe6ff00'));
          shape('M-1-84Q10-60 12-20L26 0 62 26V8L67 14V50L22 40 19 50H6L4 42H-1Z', '#16060a');
          shape('M-1-58Q5-50 5-36L-1-40Z', '#ffd98a');
        });
      });
    },
    lettering() {
      words('PERIHELION', 'wide', 42, 520, '#ffffff', { spacing: 3, halo: '#ff6a1a' });
      tagline('Closer than anyone has come back from', 556, '#ffb27a');
    },
  },

  'the-quiet-signal': {
    lift: 150,
    scene() {
      ground(0, 560, '#02100f', '#06302e', '#35a58a');
      layer({ y: 280, turn: -0.7 }, () =>
        scatter('galaxy', 50, (random) =>
          glow(random(-600, 600), random(-30, 30), random(40, 100), '#a8ffe0', 0.09),
        ),
      );
      specks(900, 540, 1.2, '#e0fff4');
      times(9, (wave) =>
        ring(112, 250, 12 + wave * wave * 4.5, faded('#a8ffe0', 0.8 - wave * 0.09), 1.4),
      );
      sparkle(112, 250, 18, '#ffffff');
      for (const [x, scale] of [
        [-400, 0.6],
        [150, 0.36],
        [270, 0.28],
        [400, 0.5],
        [-56, 1.1],
      ] as const) {
        layer({ x, y: 548, scale }, () => {
          shape('M-42 10-12-112H12L42 10H26L0-80-26 10Z', '#010908');
          layer({ y: -120, turn: 0.72 }, () => {
            shape('M-98-42Q0 52 98-42Z', '#010908');
            oval(0, -42, 98, 15, across(-98, 98, '#c9fbe9', '#2c8572'));
            line('M-70-42 0-112 70-42M0-112V-42', '#010908', 3);
          });
        });
      }
      swell(548, 5, 500, 0, '#010908');
      person('woman', 60, 546, 46, '#010908');
    },
    lettering() {
      words('THE QUIET', 'airy', 40, 84, '#e0fff4', { spacing: 11 });
      words('SIGNAL', 'airy', 72, 156, '#e0fff4', { spacing: 11 });
    },
  },

  'greenhouse-nine': {
    lift: 40,
    scene() {
      ground(0, 360, '#3b1420', '#b8492c', '#f5b27a');
      disc(-110, 100, 26, '#f8d9bd');
      disc(-56, 66, 9, '#e8b394');
      peaks('tharsis', 360, 130, '#a8432a');
      ground(370, 600, '#8a2f1d', '#2b0c0e');
      glow(0, 330, 250, '#b8ff8a', 0.5);
      layer({ y: 384, within: 'M-150 0a150 150 0 0 1 300 0Z' }, () => {
        ground(-150, 0, '#d9ffd0b0', '#5fcf7a');
        const random = seededRandom('first tree');
        for (const [x, y] of tree([0, 0], 36, '#12402a', random, 0, 5))
          disc(x, y, random(8, 14), cycle(['#1f7a3d', '#35a04a'], random(0, 2)));
        repeat(15, (x) => oval(x, 0, 7, random(12, 34), '#17603a'));
        for (const width of [50, 104, 149]) line(ellipse(0, 0, width, 149), '#ffffffb0', 2);
        for (const y of [-44, -88, -124]) line(`M-150 ${y}Q0 ${y + 22} 150 ${y}`, '#ffffffb0', 2);
      });
      rect(-160, 380, 320, 12, '#2b0c0e', 4);
      person('man', -110, 446, 74, '#1c0709');
      disc(-110, 377, 9, '#f8e9dd');
    },
    lettering() {
      words('GREENHOUSE', 'display', 54, 506, '#fff1e4');
      words('NINE', 'display', 54, 560, '#a6f07f', { spacing: 26 });
    },
  },

  'neon-tide': {
    lift: 110,
    scene() {
      ground(0, 420, '#0c0230', '#4a0c70', '#ff3d8b');
      specks(200, 260, 1.1);
      times(15, (band) =>
        layer({ within: `M-200 ${205 + band * 14}h400v${Math.min(14.5, 18 - band)}h-400Z` }, () =>
          disc(0, 325, 120, down(205, 420, '#ffe95c', '#ff3d8b')),
        ),
      );
      city(420, 120, '#14043a', '#41f0ff');
      ground(420, 600, '#2a0758', '#08011f');
      repeat(22, (x) => line(`M${x} 420L${x * 12} 800`, '#ff3dc890', 1.3));
      times(12, (row) => rect(-EDGE, 420 + row * row * 2.6, 2 * EDGE, 1.3, '#ff3dc890'));
      glow(0, 530, 150, '#41f0ff', 0.5);
      layer({ y: 540 }, () =>
        mirrored(() => {
          shape('M-1-76H44L64-46 86-38V0H80V14H52V0H-1Z', '#07011a');
          shape('M-1-70H40L55-47H-1Z', down(-70, -47, '#41f0ff', '#5b2bd0'));
          rect(14, -32, 64, 8, '#ff2a4d', 3);
          glow(50, -28, 46, '#ff2a4d', 0.7);
        }),
      );
    },
    lettering() {
      words('NEON', 'heavy', 112, 124, down(-84, 0, '#41f0ff', '#ffffff', '#7a4bff'), {
        slant: 0.2,
        x: -8,
      });
      words('Tide', 'script', 100, 196, '#ff5fc4', { x: 50, turn: -0.14, halo: '#ff1fa0' });
    },
  },

  'almost-ada': {
    scene() {
      ground(0, 600, '#f4f6f8', '#cfd8e2');
      disc(0, 210, 178, '#ff5a47');
      layer({ y: 214, scale: [-0.95, 0.95] }, () => {
        layer({ within: PROFILE }, () => {
          rect(-200, -160, 400, FLOOR, across(-110, 100, '#0d1526', '#22345a'));
          scatter('circuits', 60, (random) => {
            const [x, y, bend] = [
              random(-110, 20),
              Math.round(random(-14, 24)) * 10,
              cycle([-14, 14], random(0, 2)),
            ];
            line(`M-200 ${y}H${x}l14 ${bend}h14`, '#5fd4ff90', 1.2);
            disc(x + 28, y + bend, 2.6, '#c9f2ff');
          });
        });
        glow(58, -30, 30, '#5fd4ff');
        disc(58, -30, 4.5, '#ffffff');
        scatter('pixels', 150, (random) => {
          const drift = random() ** 2;
          rect(-104 - drift * 420, random(-130, 110), 14 - drift * 10, 14 - drift * 10, '#0d1526');
        });
      });
      ground(420, 490, '#0d152600', '#0d1526');
    },
    lettering() {
      words('almost', 'typed', 44, 496, '#5fd4ff', LEFT);
      words('Ada', 'typed', 96, 572, '#ffffff', LEFT);
    },
  },

  'far-side-of-home': {
    scene() {
      paper('#05070f');
      specks(500, 600, 1.2);
      glow(0, 220, 360, '#3567c9', 0.5);
      const suit = across(-170, 170, '#ffffff', '#b4bfd2', '#39445e');
      shape('M-250 620Q-240 400-100 366H100Q240 400 250 620Z', suit);
      rect(-112, 330, 224, 54, '#2a3350', 22);
      rect(-166, 180, 332, 84, '#77839e', 18);
      disc(0, 212, 150, suit);
      const visor = 'M-120 200Q-120 104 0 104T120 200Q120 322 0 322T-120 200Z';
      line(visor, '#c9962e', 10);
      layer({ within: visor }, () => {
        ground(100, 320, '#02030a', '#13204a');
        specks(700, 320, 1);
        glow(34, 190, 80, '#5aa9ff', 0.8);
        layer({ x: 34, y: 190, within: ellipse(0, 0, 38) }, () => {
          disc(0, 0, 38, '#2b7de0');
          shape('M-30-22Q-8-34-2-16T-14 4-6 30Q-26 18-22 2ZM12-8Q30-16 36 4T16 20Z', '#62c07a');
          line('M-26-8Q-4-2 14-22M-6 18Q12 8 30 14', '#ffffffc0', 4);
          disc(24, 16, 40, '#02030a80');
        });
        oval(0, 350, 220, 82, down(268, 322, '#c9cdd8', '#555c72'));
        line('M-98 190Q-96 134-40 124', '#ffffff70', 9);
      });
      ground(370, 490, '#05070f00', '#05070f');
    },
    lettering() {
      words('FAR SIDE', 'narrow', 84, 520, '#ffffff', { spacing: 12 });
      words('OF HOME', 'narrow', 40, 564, '#e8b64c', { spacing: 16 });
    },
  },
};
