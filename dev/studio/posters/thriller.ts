import { cycle, seededRandom } from '../../random';
import { scatter, times, TURN } from '../motion';
import { across, disc, down, faded, glow, layer, line, outward, rect, shape, text } from '../paint';
import { EDGE, FLOOR, ground, LEFT, paper, tagline, words, type Designs } from './design';
import { peaks, person, repeat, ring, sparkle, specks } from './props';

export const thriller: Designs = {
  'night-train-to-narvik': {
    scene() {
      ground(0, 420, '#0a1038', '#27408b', '#7fa6d9');
      glow(-30, 190, 260, '#cfe0ff', 0.6);
      disc(-30, 190, 112, down(80, 300, '#fffbea', '#c5d8f5'));
      peaks('ofoten', 400, 170, down(240, 420, '#8fb0e0', '#2b448c'));
      peaks('rombak', 470, 130, '#1a2a66');
      repeat(96, (x) =>
        shape(`M${x - 49} 290h98V700h-11V350a38 38 0 0 0-76 0V700h-11Z`, '#080c28'),
      );
      times(8, (car) => {
        rect(-22 - car * 84, 255, 80, 31, '#080c28', 5);
        times(5, (pane) =>
          rect(
            -15 - car * 84 + pane * 14,
            262,
            9,
            11,
            car === 1 && pane === 3 ? '#ff3b30' : '#ffd166',
          ),
        );
      });
      shape('M62 288V248H90V260H128V244H139V260Q152 262 150 276L162 288Z', '#080c28');
      shape('M150 268 420 236V296Z', across(150, 400, '#ffe9a8d0', '#ffe9a800'));
      scatter('steam', 36, (random, puff) =>
        disc(
          132 - puff * 9,
          236 - Math.sqrt(puff) * 13 + random(-6, 6),
          6 + puff * 0.6,
          faded('#4c66ad', 0.5 - puff / 75),
        ),
      );
      ground(370, 490, '#080c2800', '#080c28');
      specks(420, 600, 1.7);
    },
    lettering() {
      words('NIGHT TRAIN', 'deco', 54, 506, '#ffd166');
      words('TO NARVIK', 'deco', 40, 554, '#ffffff', { spacing: 9 });
      tagline('Twelve boarded. Eleven arrive.', 38, '#b7c9f0');
    },
  },

  'the-ninth-floor': {
    scene() {
      paper('#0d1b1e');
      layer({ y: 230, turn: -0.14 }, () => {
        const random = seededRandom('flats');
        times(9, (floor) =>
          repeat(104, (x) => {
            const y = floor * 132 - 580;
            rect(
              x - 38,
              y,
              76,
              100,
              down(y, y + 100, faded('#2f6068', random(0.3, 0.9)), '#12292e'),
            );
            times(random(0, 9), (slat) => rect(x - 38, y + slat * 7, 76, 3, '#0d1b1e'));
            rect(x - 1, y, 2, 100, '#0d1b1e');
            rect(x - 44, y + 102, 88, 5, '#1d3a40');
          }),
        );
        glow(0, 0, 210, '#ffb020', 0.6);
        layer({ within: 'M-38-52h76V48h-76Z' }, () => {
          ground(-52, 48, '#ffe27a', '#ff9d1c');
          person('stranger', 6, 136, 165, '#0d1b1e');
        });
      });
      ground(330, 520, '#060d0f00', '#060d0f');
    },
    lettering() {
      words('THE NINTH', 'narrow', 62, 472, '#e8f1ef', { ...LEFT, spacing: 3 });
      words('FLOOR', 'narrow', 128, 572, '#ffc233', { ...LEFT, spacing: 3 });
    },
  },

  'the-stairwell': {
    scene() {
      paper('#e2401b');
      times(34, (flight) =>
        layer({ y: 230, turn: flight * 0.17, scale: 0.86 ** flight }, () =>
          rect(
            -640,
            -640,
            1280,
            1280,
            flight > 13 ? '#fbeed7' : cycle(['#e2401b', '#1a0f0c'], flight),
          ),
        ),
      );
      layer({ y: 230, turn: 2.3, scale: 1.15 }, () => {
        disc(0, -36, 8, '#1a0f0c');
        line('M0-20V4', '#1a0f0c', 17);
        line('M-36-38-22-20 0-23 20-30 28-48M-26 42-20 20 0 4 16 24 38 26', '#1a0f0c', 7.5);
      });
    },
    lettering() {
      shape('M-200 470 200 430V600H-200Z', '#fbeed7');
      words('THE', 'slab', 26, 504, '#e2401b', { ...LEFT, turn: -0.1 });
      words('STAIRWELL', 'slab', 60, 544, '#1a0f0c', { turn: -0.1 });
    },
  },

  'cold-ledger': {
    scene() {
      paper('#ecebe4');
      const random = seededRandom('accounts');
      times(26, (row) => {
        rect(-EDGE, row * 24 + 6, 2 * EDGE, 1, '#9db4c4');
        repeat(112, (x) => {
          if (random() < 0.12) rect(x - 40, row * 24 - 13, 88, 15, '#15171c');
          else
            text(random(100, 99999).toFixed(2), [x + 48, row * 24], 14, '#8b9099', {
              font: 'typed',
              align: 'right',
            });
        });
      });
      layer({ y: 225, turn: 0.3 }, () =>
        times(14, (whorl) => {
          const at = (angle: number) =>
            [
              Math.cos(angle) * (5 + whorl * 9),
              Math.sin(angle) * (12 + whorl * 12) + Math.cos(2 * angle) * whorl,
            ] as const;
          const start = random(0, TURN);
          for (let from = start; from < start + TURN - 0.3;) {
            const sweep = Math.min(random(0.5, 2.2), start + TURN - from - 0.1);
            line(
              times(21, (step) => at(from + (sweep * step) / 20)),
              '#c4161c',
              random(4, 6),
            );
            from += sweep + 1.3 / (whorl + 2);
          }
        }),
      );
    },
    lettering() {
      rect(-180, 440, 196, 64, '#15171c');
      rect(-180, 510, 280, 64, '#15171c');
      words('COLD', 'typed', 72, 494, '#ffffff', LEFT);
      words('LEDGER', 'typed', 72, 564, '#ffffff', LEFT);
    },
  },

  'the-lisbon-exchange': {
    scene() {
      paper('#0f1f45');
      times(6, (row) =>
        repeat(56, (x) => {
          ring(x, row * 56 + 20, 27, '#27498f', 2);
          sparkle(x, row * 56 + 20, 20, '#27498f');
        }),
      );
      ground(330, 330, '#080f24');
      glow(0, 220, 280, '#ffc93c', 0.35);
      shape('M-72 330V140a72 72 0 0 1 144 0V330Z', down(70, 330, '#ffb81f', '#fff0b0'));
      shape('M-72 330H72L330 700H-250Z', down(330, 620, '#ffd45a', '#d98a12'));
      person('stranger', 0, 332, 180, '#080f24');
      layer({ y: 330, scale: [1.2, -0.75], slant: 0.2 }, () =>
        person('stranger', 0, 0, 180, '#080f24'),
      );
    },
    lettering() {
      words('THE LISBON', 'heavy', 36, 518, '#080f24', { x: 14, spacing: 2 });
      words('EXCHANGE', 'heavy', 56, 570, '#080f24', { x: 14, spacing: -1 });
    },
  },

  'eleven-carats': {
    lift: 30,
    scene() {
      rect(-EDGE, 0, 2 * EDGE, FLOOR, outward(0, 320, 520, '#3a1458', '#0b0514'));
      scatter('lasers', 11, (random) => {
        const beam = `M${-EDGE} ${random(-100, 700)}L${EDGE} ${random(-100, 700)}`;
        line(beam, '#ff204030', 7);
        line(beam, '#ff4560', 1.4);
      });
      ground(390, 480, '#12082000', '#120820');
      glow(0, 330, 220, '#8fe3ff', 0.55);
      const facets = {
        'M-104 0-60-50-44 0Z': '#8fdcf5',
        'M-60-50H0L-44 0Z': '#e6fbff',
        'M0-50 44 0H-44Z': '#b5ecfb',
        'M0-50H60L44 0Z': '#ffffff',
        'M60-50 104 0H44Z': '#6cc4ea',
        'M-104 0H-44L0 116Z': '#4aa3d8',
        'M-44 0H44L0 116Z': '#d3f5ff',
        'M44 0H104L0 116Z': '#2f7cc0',
      };
      layer({ y: 322 }, () =>
        Object.entries(facets).forEach(([facet, color]) => shape(facet, color)),
      );
      sparkle(62, 272, 30, '#ffffff');
      glow(0, 170, 150, '#c78bff', 0.75);
      line('M0 0V160', '#e9d5ff', 1.5);
      line('M-18 160 22 170', '#08030f', 23);
      line(
        'M-18 160-52 142-62 108M-18 162-58 164-86 144M22 172 28 204 18 236M22 168 52 150 78 158',
        '#08030f',
        10,
      );
      disc(46, 182, 12, '#08030f');
    },
    lettering() {
      const gold = down(-44, 0, '#fff3c4', '#d9a13a');
      words('ELEVEN', 'roman', 60, 508, gold, { spacing: 8 });
      words('CARATS', 'roman', 60, 566, gold, { spacing: 6 });
    },
  },
};
