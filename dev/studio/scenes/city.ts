import { cycle } from '../../random';
import { mix, scatter, sway, times, wrap, type Scene } from '../motion';
import {
  disc,
  down,
  faded,
  glow,
  layer,
  line,
  oval,
  rect,
  shape,
  text,
  wash,
  WIDTH,
} from '../paint';
import { haze, stars, vignette } from '../scenery';

const DARK = '#05060f';
const WATER = 400;
const LAMPS = ['#ffcf7a', '#ffcf7a', '#7fe0ff', '#ff6a9a'];

function skyline(seed: string, tallest: number, color: string, brightness: number) {
  scatter(seed, 17, (random, index) => {
    const [x, columns, floors] = [
      index * 60 - random(10, 30),
      Math.round(random(4, 7)),
      Math.round(random(0.35, 1) * tallest),
    ];
    const top = WATER - floors * 12;
    rect(x, top, columns * 9 + 6, floors * 12, color);
    rect(x + 10, top - 9, columns * 9 - 14, 10, color);
    if (index % 3 === 0) {
      rect(x + 22, top - 40, 2, 34, color);
      glow(x + 23, top - 40, 8, '#ff4a4a');
    }
    times(columns * floors, (pane) => {
      const light = faded(cycle(LAMPS, random(0, 2.4)), random(0.3, 1) * brightness);
      if (random() < 0.36)
        rect(x + 5 + (pane % columns) * 9, top + 6 + Math.floor(pane / columns) * 12, 5, 6, light);
    });
  });
}

function viaduct(t: number) {
  layer({ x: mix(-560, 1500, wrap(t + 0.2)), y: 330 }, () => {
    glow(480, 14, 80, '#fff3c4', 0.8);
    times(4, (carriage) => {
      rect(carriage * 120, 0, 117, 25, '#39456e', 6);
      times(7, (pane) => rect(carriage * 120 + 8 + pane * 15, 6, 11, 9, '#ffe9b0', 2));
    });
  });
  times(8, (arch) => shape(`M${arch * 120} 355h121v52h-10a50 38 0 0 0-100 0h-11Z`, '#090c20'));
}

function detective(t: number) {
  const hem = 4 * sway(t, 8);
  line('M-9-50-11-2H-18M10-50 13-2H22', DARK, 12);
  shape(
    `M-9-166-15-154Q-32-150-32-128L-27-96 ${-40 + hem}-42Q0-34 ${30 + hem / 2}-44L25-96 31-128Q30-150 14-154L10-166Z`,
    DARK,
  );
  oval(1, -170, 11, 13, DARK);
  shape('M-24-174-12-180-10-195Q2-191 12-196L15-181 28-178Q2-169-24-174Z', DARK);
  line('M-10-195-12-180-24-174M-15-154Q-32-150-32-128', '#ffcf7a', 1.4);
}

function quay(t: number) {
  rect(0, 492, WIDTH, 48, down(492, 540, '#151833', DARK));
  line('M0 436H960M0 462H960', DARK, 4);
  times(13, (post) => rect(post * 80 + 10, 430, 7, 64, DARK, 3));
  shape('M142 168H158L330 504H-30Z', down(168, 504, '#ffd98a70', '#ffd98a0c'));
  haze(170, 506, 240, '#ffcf7a', 0.8);
  line('M150 500V180', DARK, 8);
  shape('M136 148H164L158 180H142Z', '#fff3c4');
  shape('M130 149 150 130 170 149Z', DARK);
  glow(150, 164, 130, '#ffcf7a', 0.85);
  layer({ x: 214, y: 508, scale: 1.1 }, () => detective(t));
}

export const city: Scene = (t) => {
  wash(down(0, WATER, '#070b2b', '#1b2466', '#6b3585', '#f0647d'));
  stars(t, 60, 160);
  glow(730, 104, 220, '#b9c8ff', 0.6);
  disc(730, 104, 46, down(58, 150, '#ffffff', '#c9d2f5'));
  haze(700 + 60 * sway(t), 126, 220, '#353a85', 1);
  skyline('uptown', 23, '#2b2a6b', 0.45);
  haze(480, 350, 900, '#ff7a9a', 0.55);
  skyline('downtown', 16, '#111538', 1);
  glow(560, 282, 110, '#ff2e7e', 0.6 + 0.1 * sway(t, 20));
  rect(508, 262, 104, 38, '#1c0a26', 6);
  text('Hotel', [558, 292], 32, '#ffb3d4', { font: 'script', align: 'center' });
  rect(0, WATER, WIDTH, 140, down(WATER, 500, '#5a3480', '#101538'));
  scatter('reflections', 130, (random, index) =>
    oval(
      (index % 22) * 44 + 8 * sway(t, 4, random()),
      random(WATER + 8, 492),
      random(6, 22),
      1.1,
      faded(cycle(LAMPS, index % 22), 0.5),
    ),
  );
  viaduct(t);
  quay(t);
  scatter('rain', 60, (random) => {
    const fall = wrap(t * 20 + random());
    line(`M${random(0, 1060) - fall * 100} ${fall * 580 - 30}l-4 22`, '#cfdcff38', 1);
  });
  vignette();
};
