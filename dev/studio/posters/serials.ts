import { cycle, seededRandom } from '../../random';
import { scatter, times } from '../motion';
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
} from '../paint';
import { cloud, haze } from '../scenery';
import { EDGE, FLOOR, ground, LEFT, paper, tagline, words, type Designs } from './design';
import { glitter, mirrored, peaks, person, rain, repeat, specks } from './props';

export const serials: Designs = {
  'blackwater-sound': {
    scene() {
      ground(0, 340, '#0c1a22', '#35596a', '#c4d6d4');
      peaks('sound', 340, 210, '#48697690');
      peaks('near shore', 344, 90, '#27434f');
      mirrored(() => {
        line('M0 232Q90 228 150 80Q260 230 560 252', '#0a151b', 2.5);
        times(10, (hanger) =>
          line(`M${hanger * 15} 258V${232 - (hanger * 15) ** 2.6 / 3000}`, '#0a151b', 1),
        );
        rect(144, 72, 12, 280, '#0a151b');
        glow(150, 70, 22, '#ff3b30');
      });
      rect(-EDGE, 254, 2 * EDGE, 9, '#0a151b');
      for (const x of [-84, -52]) glow(x, 250, 44, '#3d9bff');
      ground(340, 520, '#7f9fa5', '#16303b', '#050c10');
      repeat(130, (x, place) => haze(x, 326 + (place % 2) * 14, 220, '#e4eeec', 0.55));
      glitter(-68, 346, 80, 20, '#7fc0ff');
      shape('M-6 404H66L170 620H-110Z', '#050c10');
      person('man', 30, 412, 136, '#050c10');
      layer({ within: 'M0 299H60V374H0Z' }, () =>
        person('man', 30, 412, 136, across(-16, 16, '#ffd21f', '#b87f0a')),
      );
      rain('#dfeeee28');
    },
    lettering() {
      words('BLACKWATER', 'narrow', 80, 520, '#ffffff', { spacing: 3 });
      words('SOUND', 'narrow', 44, 566, '#ffd21f', { spacing: 30 });
    },
  },

  'night-ward': {
    scene() {
      rect(
        -EDGE,
        0,
        2 * EDGE,
        FLOOR,
        outward(0, 220, 460, '#c9fff0', '#1a8f8a', '#06303d', '#03141c'),
      );
      times(7, (bay) =>
        layer({ y: 220, scale: 1.42 ** bay }, () => {
          line('M-52-62H52V62H-52Z', '#03202880', 0.9);
          shape('M-13-66H13L15-74H-15Z', '#f0fffb');
          mirrored(() => shape('M57-34 67-40V80L57 68Z', '#03202870'));
        }),
      );
      mirrored(() => rect(1, 172, 38, 110, '#f0fffb'));
      person('man', 0, 392, 190, '#03141c');
      ground(350, 470, '#03141c00', '#03141c');
      const pulse = `M${-EDGE} 430H60l10-16 12 16h12l12-76 16 112 12-36h16l10-12 12 12H${EDGE}`;
      line(pulse, '#ff3b4740', 10);
      line(pulse, '#ff5a64', 3);
    },
    lettering() {
      words('NIGHT', 'heavy', 68, 510, '#ffffff', LEFT);
      words('WARD', 'heavy', 68, 572, '#6ff0d4', LEFT);
    },
  },

  'the-coalition': {
    scene() {
      paper('#b5161f');
      rect(0, 0, EDGE, FLOOR, '#14306b');
      const king =
        'M0-330H9V-312H26V-295H9V-276Q58-282 58-256L36-196H52V-180H30Q28-100 60-56V-40H76V0H0Z';
      const pawn = 'M-40 0V-18Q-14-40-14-80H-26V-90H-14A26 26 0 1 1 14-90H26V-80H14Q14-40 40-18V0Z';
      layer({ x: 3, y: 396 }, () => shape(king, across(0, 70, '#fff7e8', '#c9bda5')));
      layer({ x: -3, y: 384, scale: [-1, 1], turn: -0.04 }, () => shape(king, '#0e0c12'));
      for (const x of [150, 280, 410]) {
        layer({ x, y: 396, scale: 0.8 }, () => shape(pawn, '#e9dfca'));
        layer({ x: -x, y: 396, scale: 0.8 }, () => shape(pawn, '#0e0c12'));
      }
      ground(396, 396, '#0e0c12');
      times(3, (rank) =>
        repeat(
          64,
          (x, file) =>
            (file + rank) % 2 &&
            rect(x, 396 + rank * 16, 64, 16, faded('#e9dfca', 0.5 - rank * 0.2)),
        ),
      );
    },
    lettering() {
      words('THE', 'book', 28, 492, '#e9dfca', { spacing: 10 });
      words('COALITION', 'book', 62, 548, '#ffffff', { spacing: 1 });
      tagline('Keep your enemies in cabinet', 578, '#e5646b');
    },
  },

  'table-twelve': {
    scene() {
      paper('#1c1d21');
      specks(1500, 600, 1, '#4a4d57');
      for (const x of [-430, 0, 430]) {
        glow(x + 10, 236, 210, '#000000');
        disc(x, 220, 138, '#f7f4ee');
        disc(x, 220, 102, between([x - 80, 140], [x + 80, 300], '#e2ddd2', '#ffffff'));
      }
      line('M-66 250Q-30 150 62 190', '#8f0f2e', 13);
      scatter('sauce', 14, (random) =>
        disc(random(30, 130), random(130, 220), random(1.5, 6), '#8f0f2e'),
      );
      for (const [x, y] of [
        [-34, 232],
        [8, 208],
        [34, 252],
      ] as const) {
        disc(x, y, 22, outward(x, y, 22, '#a85a1a', '#e0a550', '#f7e6c4'));
        layer({ x, y, turn: x }, () => shape('M0 0Q4-24 26-22Q24 0 0 0Z', '#3f8f3a'));
      }
      const steel = down(100, 350, '#f2f4f7', '#8a909c');
      line('M-168 340V176M-180 110V156Q-168 186-156 156V110M-168 110V170', steel, 6);
      shape('M162 344V100Q190 140 182 232H173V344Z', steel);
    },
    lettering() {
      words('Table', 'italic', 92, 480, '#ffffff', { x: -50 });
      words('Twelve', 'italic', 92, 558, '#e8b15a', { x: 36 });
    },
  },

  'outer-ring': {
    scene() {
      ground(0, 600, '#030616', '#0d1440');
      specks(600, 600, 1.2);
      const rings = () =>
        times(16, (band) =>
          line(
            ellipse(0, 0, 190 + band * 10, 38 + band * 2.4),
            faded('#f0d9b5', cycle([0.7, 0.35, 0.55, 0.1, 0.6], band)),
            3,
          ),
        );
      layer({ x: 20, y: 220, turn: -0.42 }, () => {
        glow(0, 0, 260, '#4fb8e0', 0.5);
        rings();
        layer({ within: ellipse(0, 0, 136) }, () => {
          scatter('belts', 30, (random, belt) =>
            oval(
              0,
              150 - belt * 12,
              220,
              34,
              cycle(['#3fa0c9', '#7fd0dc', '#2a6fae', '#c9eee9'], random(0, 4)),
            ),
          );
          disc(0, 0, 138, outward(-60, -60, 230, '#03061600', '#03061630', '#030616'));
        });
        layer({ within: 'M-400 0H400V200H-400Z' }, rings);
      });
      layer({ x: -96, y: 396, turn: 0.4 }, () => {
        line(ellipse(0, 0, 48, 20), '#e9eef7', 8);
        line('M-48 0H48M0-44V40', '#aab5c9', 4);
        glow(0, -44, 14, '#ff5a47');
      });
      disc(390, 400, 22, across(368, 412, '#c9cfdc', '#1a2148'));
    },
    lettering() {
      words('OUTER', 'wide', 54, 510, '#ffffff', { spacing: 12 });
      words('RING', 'wide', 40, 564, '#7fd0dc', { spacing: 38 });
    },
  },

  'thin-walls': {
    lift: 170,
    scene() {
      paper('#bfe6e0');
      for (const x of [-380, 330]) cloud(x, 220, 1, '#ffffff');
      const random = seededRandom('neighbours');
      repeat(128, (x, place) =>
        layer({ x, y: 320 + Math.abs(place % 2) * 26, turn: random(-0.025, 0.025) }, () => {
          shape(
            'M-64 500V0L0-92 64 0V500Z',
            cycle(['#d9382b', '#f5b32e', '#2f6fb5', '#f08a4b', '#2f8f6b'], place + 20),
          );
          times(40, (board) => rect(-64, board * 12, 128, 1, '#00000020'));
          line('M-64 0 0-92 64 0', '#fffaf0', 8);
          disc(0, -30, 12, '#fffaf0');
          times(8, (pane) =>
            layer(
              {
                x: pane % 2 ? 28 : -28,
                y: 14 + Math.floor(pane / 2) * 84,
                within: 'M-22 0H22V62H-22Z',
              },
              () => {
                const atHome = random() < 0.6;
                rect(-22, 0, 44, 62, atHome ? '#ffe9a0' : '#27364f');
                if (atHome)
                  person(random() < 0.5 ? 'man' : 'woman', random(-8, 8), 124, 112, '#3a1f2b');
                line('M-22 0H22V62H-22Z', '#fffaf0', 8);
              },
            ),
          );
        }),
      );
    },
    lettering() {
      rect(-170, 30, 340, 150, '#ffffff', 36);
      shape('M50 178H100L104 236Z', '#ffffff');
      words('thin', 'airy', 62, 94, '#27364f', { spacing: 8 });
      words('WALLS', 'slab', 70, 160, '#d9382b');
    },
  },
};
