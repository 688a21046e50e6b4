import { cycle } from '../../random';
import { scatter, sway, times, type Scene } from '../motion';
import {
  across,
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
  wash,
  WIDTH,
} from '../paint';
import { mountains, ridge, stars } from '../scenery';

const RADIUS = 150;
const BANDS = ['#f7d9a8', '#e8a868', '#fbe9c9', '#c97a4f', '#f0c088'];
const MOONSCAPE = ridge('moon', 530, 90, 9);

function rings(half: 'far' | 'near') {
  scatter('rings', 30, (random, ring) => {
    const radius = 190 + ring * 4.4;
    const opacity = ring === 19 || ring === 20 ? 0.05 : random(0.4, 0.95);
    layer({ scale: [1, 0.24] }, () =>
      line(
        `M${-radius} 0A${radius} ${radius} 0 0 ${half === 'far' ? 1 : 0} ${radius} 0`,
        across(
          -320,
          320,
          faded('#fff0d0', opacity),
          faded('#e0b48a', opacity),
          faded('#5a4570', opacity),
        ),
        4.2,
      ),
    );
  });
}

function planet(t: number) {
  glow(-30, 0, 270, '#ffb87a', 0.45);
  rings('far');
  layer({ within: ellipse(0, 0, RADIUS) }, () => {
    disc(0, 0, RADIUS, '#f0c088');
    scatter('bands', 30, (random, band) =>
      line(
        `M-160 ${band * 11 - 176}q160 ${44 + 5 * sway(t, 2, random())} 320 0`,
        faded(cycle(BANDS, random(0, 5)), 0.75),
        random(6, 18),
      ),
    );
    oval(-44 + 14 * sway(t), 84, 26, 11, '#c2553a90');
    disc(
      0,
      0,
      RADIUS + 1,
      outward(-80, -60, 250, '#ffffff30', '#3a1a4a10', '#1a0f3aa0', '#070518'),
    );
  });
  rings('near');
}

function probe(t: number) {
  for (const left of [-126, 30]) {
    rect(left, -19, 96, 38, '#c9d4f0');
    times(12, (cell) =>
      rect(
        left + 1.5 + (cell % 6) * 15.7,
        cell < 6 ? -17.5 : 0.5,
        14.4,
        17,
        across(-126, 126, '#4f8dff', '#14287a', '#3566d9'),
      ),
    );
  }
  line('M-30 0H30M0-24V-62M10 26 34 84', '#dfe6f7', 2.5);
  glow(0, 40, 36, '#6fd6ff', 0.8 + 0.2 * sway(t, 40));
  rect(-20, -24, 40, 54, across(-20, 20, '#ffe9a0', '#e0a02b', '#6b4312'), 5);
  shape('M-38-46Q0-4 38-46Z', across(-38, 38, '#ffffff', '#8a94bd'));
}

export const space: Scene = (t) => {
  wash('#050418');
  layer({ light: true }, () =>
    scatter('nebula', 26, (random, index) => {
      const x = random(0, WIDTH);
      glow(
        x,
        400 - x * 0.36 + random(-90, 90),
        random(120, 280),
        cycle(['#5a24c9', '#c9248a', '#1466c9'], index),
        0.22,
      );
    }),
  );
  stars(t, 420, 540);
  glow(110, 84, 200, '#bcd4ff', 0.7);
  glow(110, 84, 44, '#ffffff', 2);
  oval(110, 84, 190, 1.2, across(-80, 300, '#ffffff00', '#ffffff', '#ffffff00'));
  layer({ x: 610 - 8 * sway(t), y: 236, turn: -0.3 }, () => planet(t));
  layer({ x: 860 + 20 * sway(t), y: 380 }, () =>
    disc(0, 0, 22, outward(-12, -10, 36, '#e6f3ff', '#6f86c2', '#0c0c2e')),
  );
  layer({ x: -14 + 14 * sway(t) }, () =>
    mountains(MOONSCAPE, down(440, 540, '#a9b4e8', '#241f5c'), '#0a082e90'),
  );
  layer(
    {
      x: 160 + 40 * sway(t),
      y: 236 + 20 * sway(t, 1, 0.25),
      turn: -0.5 + 0.12 * sway(t),
      scale: 0.85,
    },
    () => probe(t),
  );
};
