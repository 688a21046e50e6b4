import { times } from '../motion';
import { disc, down, ellipse, line, rect, shape } from '../paint';
import { around, tile, word, type Logos } from './logo';

const gold = () => down(10, 90, '#ffeaa6', '#d99a2b');

export const screen: Logos = {
  'reel-one'() {
    tile('#2b2118', '#14100c');
    disc(50, 37, 25, gold());
    around(50, 37, 5, () => disc(0, -14, 6, '#1f1812'));
    line('M50 60.5H80', gold(), 3);
    word('REEL ONE', 'narrow', 25, 88);
  },
  nocturne() {
    tile('#2c2a8a', '#100d38');
    shape('M54 12A25 25 0 1 0 75 45 20 20 0 0 1 54 12Z', '#e6e4ff');
    disc(70, 24, 3.5, '#ff5fa2');
    word('nocturne', 'deco', 20, 85);
  },
  chapter() {
    tile('#f6ead2');
    shape('M33 0H67V58L50 45 33 58Z', '#b3202c');
    word('Chapter', 'serif', 22, 84, '#2a1a16');
  },
  motive() {
    tile('#2a2d33', '#15171b');
    times(3, (ring) => line(ellipse(50, 36, 5 + ring * 8, 7 + ring * 8), '#ff3d3d', 4));
    line('M54 40 76 58M44 30 28 12', '#22252a', 4);
    word('MOTIVE', 'display', 21, 86);
  },
  matinee() {
    tile('#19b5ad', '#0b8088');
    shape('M20 17H80V28A7 7 0 0 0 80 42V53H20V42A7 7 0 0 0 20 28Z', '#fff3d6');
    around(50, 36, 5, () => shape('M0-13 4.5-1 0 2-4.5-1Z', '#ee4a3a'));
    word('Matinee', 'script', 24, 83);
  },
  velvet() {
    tile('#a1124f', '#520a33');
    word('V', 'serif', 68, 61, '#ffd0dc');
    word('VELVET', 'deco', 18, 86);
  },
  epos() {
    tile('#143a66', '#081a33');
    shape('M50 12 82 30H18Z', gold());
    times(4, (column) => rect(24 + column * 14.5, 34, 8.5, 24, gold()));
    word('EPOS', 'roman', 27, 86);
  },
  mesa() {
    tile('#ffb648', '#f2662b');
    disc(66, 27, 14, '#fff3d6');
    shape('M0 60 14 52 19 26H44L48 46 60 52 64 41H78L82 54 100 60V100H0Z', '#5c1d17');
    word('MESA', 'slab', 25, 87, '#ffe2b0');
  },
};
