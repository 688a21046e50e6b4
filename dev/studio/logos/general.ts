import { times } from '../motion';
import { disc, ellipse, layer, line, rect, shape } from '../paint';
import { around, tile, WHITE, word, type Logos } from './logo';

function norda(from: string, to: string, numeral: () => void) {
  tile(from, to);
  shape('M0 100 100 0V100Z', '#00000016');
  numeral();
  word('norda', 'display', 21, 87);
}

export const general: Logos = {
  'norda-1': () =>
    norda('#2f7bff', '#1238c9', () => {
      shape('M47 14H64V64H47Z', WHITE);
      shape('M47 14V34L29 43V25Z', '#8fe3ff');
    }),
  'norda-2': () =>
    norda('#a344f5', '#5a18b8', () => {
      shape('M30 31A20 18 0 1 1 65 43L52 54H30L53 34A4 4 0 1 0 46 31Z', WHITE);
      rect(30, 52, 41, 12, '#ffb3ec');
    }),
  vela() {
    tile('#ff6a5c', '#e8265e');
    shape('M50 12Q76 30 76 56H50Z', WHITE);
    shape('M45 24V56H23Q38 44 45 24Z', '#ffd9a8');
    word('vela', 'heavy', 29, 86);
  },
  fyr() {
    tile('#0d2440');
    shape('M22 28 100 2V46Z', '#ffcb2e');
    disc(22, 28, 9, WHITE);
    word('FYR', 'heavy', 39, 83);
  },
  lumo() {
    tile('#ffe14a', '#ffb300');
    around(50, 35, 10, () => line('M0-15V-22', '#1c1230', 5));
    disc(50, 35, 8, '#1c1230');
    word('lumo', 'display', 31, 86, '#1c1230');
  },
  sekstant() {
    tile('#0a7a78', '#064a55');
    line('M50 16 26 54Q50 70 74 54ZM50 16 57 66', '#ffe2a8', 5);
    disc(50, 17, 6.5, WHITE);
    word('SEKSTANT', 'narrow', 23, 89);
  },
  syv() {
    tile('#f7f3ec');
    shape('M24 14H78L53 64H33L51 30H24Z', '#17141a');
    disc(71, 56, 8, '#ff5a1f');
    word('SYV', 'wide', 19, 87, '#17141a');
  },
  byen() {
    tile('#17c37b', '#079160');
    shape('M20 56V34L29 25 38 34V56ZM41 56V22L50 11 59 22V56ZM62 56V30H80V56Z', WHITE);
    word('byen', 'display', 28, 83, '#05281c');
  },
  'norda-24': () => norda('#f0323c', '#b00d22', () => word('24', 'heavy', 57, 60)),
  isobar() {
    tile('#4cc9ff', '#1479e6');
    times(4, (ring) =>
      line(ellipse(70, 22, 19 + ring * 11, 16 + ring * 8), `#ffffff${'ea63'[ring]}0`, 3.5),
    );
    disc(70, 22, 10, '#ffe14a');
    word('isobar', 'heavy', 25, 88);
  },
  'globus-news'() {
    tile(WHITE, '#e3eaf5');
    disc(50, 37, 25, '#12307a');
    layer({ within: ellipse(50, 37, 25) }, () =>
      line(`${ellipse(50, 37, 11, 26)}M20 37H80`, WHITE, 3),
    );
    disc(71, 19, 7, '#ee2737');
    word('GLOBUS', 'heavy', 19, 86, '#12307a');
  },
};
