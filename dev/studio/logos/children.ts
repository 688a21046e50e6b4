import { disc, layer, rect, shape } from '../paint';
import { tile, WHITE, word, type Logos } from './logo';

const INK = '#23163d';

export const children: Logos = {
  pipp() {
    tile('#ff7ab8', '#f5428d');
    shape('M66 28 82 35 66 42Z', '#ff7a1a');
    shape('M18 28 32 34A20 20 0 1 1 50 54Q22 56 18 28Z', '#ffe14a');
    disc(58, 29, 3.5, INK);
    word('pipp', 'round', 33, 83);
  },
  bloop() {
    tile('#35dcf0', '#0f9be8');
    shape('M30 37Q48 8 76 37 48 66 30 37L17 50V24Z', '#ff8a1f');
    disc(60, 34, 5.5, WHITE);
    disc(61, 34, 2.8, INK);
    disc(82, 19, 5, WHITE);
    word('bloop', 'round', 31, 84);
  },
  'tut-tut'() {
    tile('#ffdf3d', '#ffc21a');
    shape('M22 16H48V32H60V18H72V32Q80 34 80 52H22Z', '#e8322e');
    rect(29, 22, 12, 11, WHITE, 3);
    for (const x of [36, 66]) disc(x, 53, 9, INK);
    word('tut-tut', 'round', 27, 88, INK);
  },
  whizzo() {
    tile('#8d4dff', '#5a24e0');
    shape('M60 8 28 40H46L39 64 74 29H54Z', '#b8ff3d');
    layer({ x: -8, y: 6, turn: -0.1 }, () => word('WHIZZO', 'round', 21, 86));
  },
  ugle() {
    tile('#ff9a3d', '#f26b1d');
    for (const x of [33, 67]) {
      disc(x, 33, 18, WHITE);
      disc(x + (50 - x) / 6, 34, 8.5, INK);
    }
    shape('M43 47H57L50 60Z', INK);
    word('ugle', 'round', 30, 85);
  },
};
