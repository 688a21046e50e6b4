import { cycle } from '../../random';
import { disc, ellipse, line, rect, shape } from '../paint';
import { around, tile, WHITE, word, type Logos } from './logo';

export const leisure: Logos = {
  simmer() {
    tile('#e8452c', '#bf2a1c');
    shape('M22 38H78Q78 61 57 61H43Q22 61 22 38Z', '#fff3dc');
    for (const x of [37, 50, 63]) line(`M${x} 30q-5-5 0-9t0-9`, '#ffc65c', 4);
    word('simmer', 'serif', 23, 86);
  },
  wayfare() {
    tile('#fff4de');
    line(ellipse(50, 36, 23), '#124e66', 4.5);
    shape('M63 23 55 41 45 31Z', '#ee5a2c');
    shape('M37 49 55 41 45 31Z', '#124e66');
    word('wayfare', 'deco', 22, 84, '#124e66');
  },
  zest() {
    tile('#1f7a3d', '#125229');
    disc(50, 35, 24, '#ffe234');
    disc(50, 35, 20, '#fffbe0');
    around(50, 35, 8, () => shape('M0-3-6-16.5Q0-19.5 6-16.5Z', '#ffd21a'));
    word('Zest', 'script', 32, 88);
  },
  hytte() {
    tile('#6b4430', '#40271c');
    line('M20 58 50 14 80 58', '#fff0dc', 7);
    rect(43, 41, 14, 20, '#ffbd45', 2);
    word('hytte', 'slab', 24, 86);
  },
  reverb() {
    tile('#ff2e93', '#6a1bea');
    [14, 30, 48, 24, 38, 12].forEach((height, bar) =>
      rect(19 + bar * 11, 36 - height / 2, 7, height, WHITE, 4),
    );
    word('reverb', 'heavy', 24, 86);
  },
  buzzer() {
    tile('#1c3fe0', '#101f8f');
    shape('M27 49A23 23 0 0 1 73 49Z', '#ff3b3b');
    rect(20, 50, 60, 10, WHITE, 4);
    line('M50 10V18M24 18 30 24M76 18 70 24', '#ffdd33', 4.5);
    word('BUZZER', 'round', 24, 86, '#ffdd33');
  },
  spinn() {
    tile('#9ff5d0', '#5fe0b8');
    disc(50, 35, 25, '#14161c');
    line('M32 32A18 18 0 0 1 47 17M68 38A18 18 0 0 1 53 53', '#ffffff90', 2);
    disc(50, 35, 8, '#ff5a4a');
    word('spinn', 'heavy', 26, 85, '#14161c');
  },
  jubel() {
    tile('#33124d', '#1c0a30');
    around(50, 35, 12, (ray) =>
      line(`M0-9V${ray % 2 ? -17 : -23}`, cycle(['#ffd23f', '#ff5fa2', '#4de1ff'], ray), 4),
    );
    word('Jubel', 'script', 29, 85);
  },
};
