import { cycle } from '../../random';
import { scatter, sway, times, type Scene } from '../motion';
import {
  disc,
  down,
  ellipse,
  faded,
  glow,
  layer,
  line,
  oval,
  rect,
  shape,
  wash,
  WIDTH,
} from '../paint';
import { haze, vignette } from '../scenery';

const DARK = '#0b0418';
const LIGHTS = ['#ff3da6', '#3dd6ff', '#a05cff'];
const STAGE = 410;
const BEATS = 32;

function musician(t: number, phase: number, instrument: () => void) {
  line('M-7-72-16-36-20 0M7-72 15-38 22 0', DARK, 14);
  layer({ y: -70, turn: 0.07 * sway(t, BEATS / 2, phase) }, () => {
    shape('M-15 4-21-52Q0-62 21-52L15 4Z', DARK);
    line('M0-56V-66', DARK, 9);
    oval(1, -75 + 1.5 * sway(t, BEATS), 11, 13, DARK);
    instrument();
  });
}

function guitar(t: number) {
  line(`M-18-50-34-24-12 ${-10 + 5 * sway(t, BEATS * 2)}M18-50 30-22 48-32`, DARK, 8);
  layer({ x: -10, y: -6, turn: -0.42 }, () => {
    shape(ellipse(-8, 0, 20, 18) + ellipse(12, 0, 14, 13), '#2a0c3d');
    line('M0 0H84', DARK, 6);
    line('M-14 0H80', '#ffc4ec', 1);
  });
}

function band(t: number) {
  layer({ x: 250, y: STAGE, scale: 1.05 }, () => musician(t, 0.3, () => guitar(t)));
  layer({ x: 480, y: STAGE + 6, scale: 1.3 }, () =>
    musician(t, 0, () => {
      shape('M-11-84Q-24-60-18-48H12Q18-70 10-86ZM-15 0-26 34H26L15 0Z', DARK);
      line(`M-18-50-38-74 ${-44 + 6 * sway(t, 8)}-104M18-50 34-40 20-68`, DARK, 8);
    }),
  );
  layer({ x: 720, y: STAGE }, () => {
    layer({ y: 4, scale: 0.9 }, () =>
      musician(t, 0.6, () =>
        line(
          `M-18-50-36-34-58 ${-48 + 12 * sway(t, BEATS)}M18-50 36-34 58 ${-48 - 12 * sway(t, BEATS)}`,
          DARK,
          7,
        ),
      ),
    );
    line('M-76 0V-92M-98-88-54-96M78 0V-106M56-112 100-100', DARK, 4);
    for (const x of [-58, 20]) rect(x, -78, 38, 28, DARK, 4);
    disc(0, -32, 36, DARK);
    line(ellipse(0, -32, 28), '#ff8ad0', 2.5);
  });
}

function crowd(t: number, y: number, scale: number, color: string) {
  scatter(`crowd ${y}`, Math.ceil(24 / scale), (random, index) =>
    layer(
      {
        x: index * 42 * scale + random(-8, 8),
        y: y + random(-8, 8) + 3 * sway(t, BEATS, random(0, 0.4)),
        scale,
      },
      () => {
        const hand = 22 + 9 * sway(t, 8, random(0, 0.2));
        oval(0, -1.5, 12, 14, '#ff8ad070');
        oval(0, 0, 12, 14, color);
        rect(-25, 13, 50, 90, color, 18);
        if (random() < 0.5) return;
        line(`M18 24 27-6 ${hand}-38`, color, 8);
        if (random() < 0.6) return;
        glow(hand, -48, 24, '#cfe9ff', 0.6);
        rect(hand - 5, -56, 10, 17, '#eaf6ff', 2);
      },
    ),
  );
}

export const concert: Scene = (t) => {
  wash(down(0, STAGE, '#0d0529', '#35106b', '#8a1d8f'));
  times(40, (bar) =>
    times(Math.round(8 + 3 * sway(t, 8, bar / 9) + 2 * sway(t, 16, bar / 4)), (cell) =>
      rect(bar * 24 + 3, STAGE - 20 - cell * 15, 18, 11, faded('#ff6ac4', 0.4 - cell * 0.028)),
    ),
  );
  glow(480, 250, 380, '#ff5ca8', 0.9);
  disc(480, 250, 128, down(122, 378, '#fff0a8', '#ff9a5c', '#ff3d9a'));
  times(3, (ring) =>
    line(
      ellipse(480, 250, 146 + ring * 20),
      faded('#ffd0f0', 0.4 + 0.3 * sway(t, 8, -ring / 4)),
      3,
    ),
  );
  line(
    times(49, (step) => [step * 20, step % 2 ? 8 : 30]),
    '#5a3d8f',
    2,
  );
  line('M0 8H960M0 30H960', '#5a3d8f', 3);
  times(8, (lamp) =>
    layer(
      {
        x: 60 + lamp * 120,
        y: 36,
        turn: (lamp - 3.5) * 0.08 + 0.36 * sway(t, 2, lamp / 2 + 0.1),
        light: true,
      },
      () => {
        const color = cycle(LIGHTS, lamp);
        for (const spread of [34, 58])
          shape(
            `M-5 0H5L${spread} 470H-${spread}Z`,
            down(0, 470, faded(color, 0.36), faded(color, 0)),
          );
        glow(0, 0, 60, color);
        disc(0, 0, 8, '#ffffff');
      },
    ),
  );
  haze(480, STAGE - 6, 640, '#ffd6f5', 0.9);
  rect(0, STAGE, WIDTH, 130, down(STAGE, 540, '#8f2a96', '#24093f'));
  band(t);
  crowd(t, 462, 0.75, '#220a3d');
  crowd(t, 508, 1.25, '#07020f');
  vignette();
};
