import { times } from '../motion';
import { disc, down, ellipse, layer, line, rect, shape } from '../paint';
import { around, tile, WHITE, word, type Logos } from './logo';

export const documentary: Logos = {
  tundra() {
    tile('#0e3550', '#08182e');
    [22, 12, 17, 25, 14].forEach((top, ray) =>
      rect(20 + ray * 13, top, 8, 35, down(top, top + 35, '#7a6bff', '#3dffa2'), 4),
    );
    word('TUNDRA', 'deco', 19, 85);
  },
  fathom() {
    tile('#0a9be0', '#06348f');
    shape(
      'M43 60Q47 44 40 39 20 36 17 15 29 22 39 21 47 22 50 29 53 22 61 21 71 22 83 15 80 36 60 39 53 44 57 60Z',
      WHITE,
    );
    word('fathom', 'display', 24, 86);
  },
  perigee() {
    tile('#251452', '#0e0a26');
    disc(50, 37, 18, down(19, 55, '#ffb86b', '#f0457a'));
    layer({ x: 50, y: 37, turn: -0.4 }, () => line('M-19-8A35 10 0 1 0 19-8', WHITE, 3.5));
    word('perigee', 'wide', 17, 83);
  },
  fern() {
    tile('#e4f2c9');
    times(4, (pair) =>
      layer({ x: 50, y: 60 - pair * 13, scale: 1 - pair * 0.2 }, () =>
        shape('M0 0Q-22 2-30-16-8-18 0 0 8-18 30-16 22 2 0 0Z', '#1d6b3a'),
      ),
    );
    word('fern', 'serif', 30, 88, '#123d24');
  },
  quark() {
    tile('#00d6c2', '#00a3c4');
    around(50, 36, 3, () => line(ellipse(0, 0, 25, 9.5), '#07233a', 3.5));
    disc(50, 36, 5, WHITE);
    word('quark', 'display', 25, 85, '#07233a');
  },
  vidde() {
    tile('#c9532a', '#8f2f1c');
    [19, 14, 9].forEach((half, stone) =>
      rect(50 - half * 1.3, 46 - stone * 16, half * 2.6, 13, '#ffeed6', 7),
    );
    word('VIDDE', 'roman', 22, 86);
  },
};
