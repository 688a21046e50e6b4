import { cycle } from '../../random';
import { scatter, times } from '../motion';
import { across, between, disc, down, glow, layer, line, oval, rect, shape } from '../paint';
import { cloud } from '../scenery';
import { EDGE, ground, paper, words, type Designs } from './design';
import {
  cartoonEye,
  flock,
  forest,
  mirrored,
  person,
  rays,
  repeat,
  ring,
  sparkle,
  specks,
  swell,
} from './props';

export const family: Designs = {
  'pip-and-the-paper-moon': {
    scene() {
      ground(0, 600, '#1a1560', '#5536a8');
      scatter('hanging stars', 34, (random) => {
        const [x, y] = [random(-EDGE, EDGE), random(30, 380)];
        line(`M${x} 0V${y}`, '#ffffff30', 1);
        sparkle(x, y, random(8, 17), '#ffe58a');
      });
      glow(0, 230, 280, '#ffe58a', 0.4);
      shape(
        'M-20 70A156 156 0 1 0 152 280A128 128 0 0 1-20 70Z',
        between([-150, 100], [100, 380], '#fff8d9', '#ffc94d'),
      );
      layer({ x: 36, y: 298 }, () => {
        shape('M16-6Q96 6 96-78Q50-70 16-30Z', '#f2682a');
        shape('M96-78Q97-50 88-34L66-46 70-70Z', '#fff6ea');
        shape('M-36 0Q-42-56-16-84H16Q42-56 36 0Z', '#f2682a');
        oval(0, -44, 17, 30, '#fff6ea');
        layer({ y: -100, turn: -0.16 }, () => {
          mirrored(() => {
            shape('M-1-30H14L44-62Q54-30 46-10L58 6Q30 34-1 36Z', '#ff7d36');
            shape('M24-28 41-47Q45-32 41-18Z', '#4a1f2a');
            shape('M58 6Q20-4-1 26V36Q30 34 58 6Z', '#fff6ea');
            oval(20, -3, 5, 7, '#2a1430');
            oval(16, 100, 13, 7, '#4a1f2a');
          });
          oval(0, 24, 7, 5, '#2a1430');
        });
      });
      repeat(150, (x, place) => cloud(x, 450 + (place % 2) * 14, 1.7, '#7a5ad0', '#5536a8'));
    },
    lettering() {
      words('Pip', 'round', 112, 500, '#ffd95c', { edge: '#231466', turn: -0.05 });
      words('and the Paper Moon', 'round', 38, 564, '#ffffff', { edge: '#231466' });
    },
  },

  'the-whale-who-flew': {
    scene() {
      ground(0, 520, '#3f8fe0', '#a5d3f2', '#ffd0b0', '#ff9fa0');
      glow(130, 330, 260, '#fff3c9');
      for (const [x, y, size] of [
        [-390, 150, 1.5],
        [350, 110, 1.1],
        [-150, 60, 0.7],
        [440, 300, 1.4],
      ] as const)
        cloud(x, y, size, '#ffffff', '#ffe0d9');
      layer({ x: -8, y: 236, turn: -0.12 }, () => {
        const body =
          'M172-6C172-70 100-84 40-76C-40-66-80 6-122-18Q-136-28-136-48Q-104-60-104-92Q-134-86-146-66Q-164-84-192-78Q-184-50-158-44C-160 40-70 88 40 84C120 82 172 56 172-6Z';
        layer({ within: body }, () => {
          ground(-90, 80, '#3a62c9', '#1c2f80');
          shape('M180 8Q110 40 40 30T-130 40V100H180Z', '#e9f2ff');
          times(4, (pleat) =>
            line(
              `M176 ${20 + pleat * 11}Q90 ${56 + pleat * 11}-70 ${38 + pleat * 13}`,
              '#a9c0ea',
              2,
            ),
          );
          scatter('freckles', 22, (random) =>
            disc(random(-40, 120), random(-66, -30), random(1.5, 4), '#8fb0f5'),
          );
        });
        shape('M40 36Q20 110-46 122Q-36 70-6 32Z', '#1c2f80');
        cartoonEye(100, 2, 11, 0.2);
        person('woman', 56, -76, 56, '#d6283f');
        ['#ffd21f', '#ff5a6e', '#ffffff'].forEach((color, index) => {
          const [x, y] = [4 + index * 26, -164 - (index % 2) * 18];
          line(`M49-104 ${x} ${y}`, '#ffffff', 1);
          oval(x, y, 15, 18, color);
        });
      });
      flock(-290, 270, 7, '#ffffff');
      repeat(170, (x, place) => cloud(x + 60, 440 + (place % 2) * 16, 2, '#fff6ee', '#ffb9b0'));
      repeat(210, (x) => cloud(x, 560, 2.8, '#ffffff', '#ffd0c4'));
    },
    lettering() {
      words('The Whale', 'script', 76, 500, '#1c2f80', { turn: -0.06 });
      words('WHO FLEW', 'deco', 38, 556, '#d6283f', { spacing: 6 });
    },
  },

  'moss-the-troll': {
    lift: 150,
    scene() {
      ground(0, 520, '#0f4a45', '#7fc96a', '#f3f0a0');
      forest(520, 300, '#2c7a5560');
      layer({ y: 400 }, () => {
        scatter('fur', 260, (random, index) =>
          layer({ turn: random(-2, 2) }, () =>
            oval(0, -random(120, 150), 9, 26, cycle(['#2f6b2a', '#4c9433', '#6fb53c'], index)),
          ),
        );
        mirrored(() => shape('M110-30Q170-80 196-60Q186 10 120 26Z', '#8d9a86'));
        oval(0, 10, 132, 128, down(-110, 120, '#aab5a0', '#75836f'));
        for (const x of [-48, 48]) cartoonEye(x, -34, 29, -x / 200);
        mirrored(() => line('M26-76Q52-92 80-72', '#2f6b2a', 13));
        line('M-78 52Q0 112 78 52', '#39432f', 6);
        shape('M34 76 40 52 56 67Z', '#fffbe6');
        oval(0, 20, 40, 46, down(-26, 66, '#c9ab94', '#b07f6c'));
        for (const [x, y, scale] of [
          [-56, -150, 1],
          [-22, -164, 0.65],
        ] as const) {
          layer({ x, y, scale, turn: -0.2 }, () => {
            rect(-7, -26, 14, 34, '#fffbe6', 6);
            shape('M-32-22a32 30 0 0 1 64 0Z', '#e5322d');
            for (const spot of [-16, 0, 16]) disc(spot, spot ? -31 : -42, 4.5, '#ffffff');
          });
        }
      });
      swell(530, 12, 700, 0, '#123a26');
      mirrored(() => times(4, (finger) => rect(84 + finger * 25, 500, 26, 58, '#9aa691', 13)));
      specks(90, 700, 3, '#fff7a0');
    },
    lettering() {
      words('MOSS', 'round', 128, 130, down(-90, 0, '#e4ff7a', '#6fc93c'), { edge: '#0b2e22' });
      words('THE TROLL', 'round', 34, 178, '#ffffff', { edge: '#0b2e22', spacing: 4 });
    },
  },

  'captain-waddle': {
    scene() {
      paper('#ff7043');
      rays(0, 270, 14, '#ff8a55');
      swell(370, 8, 90, 0, '#1fa5d6');
      shape('M-150 384-110 360H120L160 386 130 424H-120Z', down(360, 424, '#ffffff', '#a9e0f5'));
      layer({ y: 372, turn: 0.05 }, () => {
        mirrored(() => oval(36, 0, 32, 11, '#ffb41f'));
        shape(
          'M-66-160Q-130-110-118-60Q-80-80-62-110ZM62-150Q130-160 138-226Q84-214 56-180Z',
          '#1b2140',
        );
        shape('M0-270C70-270 72-190 86-110S60-4 0-4-100-30-86-110-70-270 0-270Z', '#1b2140');
        oval(0, -84, 64, 74, '#ffffff');
        mirrored(() => oval(24, -196, 30, 38, '#ffffff'));
        cartoonEye(-22, -202, 16, 0.15);
        disc(24, -202, 16, '#1b2140');
        line('M-50-240 62-186', '#1b2140', 4);
        shape('M-22-180Q0-194 22-180L0-156Z', '#ffb41f');
        shape(
          'M-70-156Q0-128 70-156L72-138Q30-120 10-120L-14-88-24-122Q-50-126-74-138Z',
          '#e5222d',
        );
        const hat = 'M-104-236Q-70-250-56-290Q0-330 56-290Q70-250 104-236Q0-256-104-236Z';
        shape(hat, '#1b2140');
        line(hat, '#ffd21f', 5);
        shape('M-22-278Q-2-296 14-280L26-290V-266L14-276Q-2-260-22-278Z', '#ffffff');
      });
      swell(424, 9, 110, 2, '#1283bd');
      swell(470, 10, 140, 4, '#0b5f9c');
    },
    lettering() {
      words('CAPTAIN', 'slab', 40, 486, '#ffffff', { edge: '#10204d', spacing: 3 });
      words('WADDLE', 'slab', 72, 560, '#ffd21f', { edge: '#10204d' });
    },
  },

  'owl-school': {
    scene() {
      ground(0, 600, '#06323f', '#0d6b6b');
      specks(220, 600, 1.6, '#d9fff0');
      disc(0, 210, 168, '#fdf0b8');
      line(`M${-EDGE} 372Q0 326 ${EDGE} 366`, '#4a2a1c', 22);
      repeat(58, (x, place) =>
        layer({ x, y: 384, turn: place }, () => oval(0, 0, 22, 10, '#3fae6a')),
      );
      const owl = (x: number, scale: number, color: string, glance: number) =>
        layer({ x, y: 342, scale }, () => {
          shape('M-54-150-26-134H26L54-150Q70-90 62-56Q54 0 0 0T-62-56Q-70-90-54-150Z', color);
          oval(0, -38, 38, 35, '#fff3dc');
          line('M-22-46q7 9 14 0M8-46q7 9 14 0M-7-28q7 9 14 0', color, 3);
          for (const eye of [-25, 25]) cartoonEye(eye, -98, 25, glance);
          shape('M-9-82H9L0-62Z', '#ffb41f');
          mirrored(() => line('M14-2V8M24-3V8', '#ffb41f', 7));
        });
      owl(-128, 0.78, '#e8567c', 0.35);
      owl(130, 0.64, '#f28a24', -0.35);
      owl(4, 1.2, '#6a49c9', 0);
      shape('M-78 152 4 124 86 152 40 168V186H-32V168Z', '#1b1530');
      line('M4 148 72 160V192', '#ffb41f', 3.5);
    },
    lettering() {
      rect(-166, 424, 332, 152, '#b9772e', 10);
      rect(-156, 434, 312, 132, '#16302b', 4);
      words('OWL', 'round', 70, 500, '#fdf0b8', { spacing: 8 });
      words('SCHOOL', 'round', 54, 552, '#ffffff', { spacing: 6 });
    },
  },

  'deep-down-dilly': {
    lift: 130,
    scene() {
      ground(0, 720, '#2fd6d0', '#0b7ac0', '#0a2a70');
      rays(-60, -200, 30, '#ffffff14');
      scatter('shoal', 46, (random, index) =>
        layer({ x: random(-EDGE, EDGE), y: random(220, 560), scale: random(0.5, 1.1) }, () =>
          shape(
            'M-18 0Q0-16 14-2L24-10V10L14 2Q0 16-18 0Z',
            cycle(['#ffe14d', '#ff8fb8', '#9ff3ff'], index),
          ),
        ),
      );
      layer({ y: 370, turn: 0.14 }, () => {
        shape('M110-10 560-110V130L110 20Z', across(110, 480, '#fff7b0a0', '#fff7b000'));
        line('M0-96V-134H26', '#c22f2a', 13);
        rect(-38, -104, 76, 50, '#e8452f', 14);
        shape('M-100 0-156-48V48Z', '#c22f2a');
        oval(0, 0, 126, 78, down(-78, 78, '#ff8a4a', '#dd2f2a'));
        for (const x of [-4, 62]) {
          disc(x, -12, 30, '#ffd21f');
          cartoonEye(x, -12, 23, 0.25);
        }
        line('M6 36Q34 58 62 34', '#6b1420', 6);
        times(5, (rivet) => disc(-66, -44 + rivet * 22, 3.5, '#ffd0a0'));
      });
      scatter('bubbles', 14, (random) =>
        ring(random(-190, -120), random(210, 340), random(3, 11), '#ffffffb0', 2),
      );
      scatter('weed', 60, (random, index) =>
        line(
          `M${random(-EDGE, EDGE)} ${random(500, 580)}q-16 24 0 48t0 48 0 48 0 48 0 48`,
          cycle(['#0fae7a', '#0a6b62', '#f0568f'], index),
          11,
        ),
      );
    },
    lettering() {
      words('DEEP DOWN', 'round', 44, 72, '#ffffff', { edge: '#0a3a80', turn: -0.05 });
      words('Dilly', 'round', 116, 178, '#ffe14d', { edge: '#0a3a80', turn: -0.05 });
    },
  },
};
