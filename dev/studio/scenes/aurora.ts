import { scatter, sway, times, wrap, type Scene } from '../motion';
import { down, faded, glow, layer, line, rect, shape, wash, WIDTH } from '../paint';
import { haze, mountains, pine, ridge, stars, vignette } from '../scenery';

const SHORE = 372;
const FAR = ridge('far peaks', SHORE, 175, 12);
const NEAR = ridge('foothills', SHORE + 4, 52, 5);

function curtain(t: number, y: number, phase: number, color: string) {
  const rays = down(
    -1,
    0.12,
    '#7a3cff00',
    '#8a4dff26',
    faded(color, 0.2),
    faded(color, 0.42),
    color,
    faded(color, 0),
  );
  times(WIDTH / 3, (index) => {
    const along = index / (WIDTH / 3);
    const fold = 46 * sway(t, 1, along * 1.1 + phase) + 15 * sway(t, -2, along * 3.2 + phase);
    const shimmer = sway(t, 3, along * 7 + phase) * sway(t, -2, along * 23 + sway(along, 5) / 2);
    const opacity = 0.46 + 0.3 * sway(t, 1, phase - along * 1.6) + 0.1 * shimmer;
    const height = 190 + 44 * sway(t, 2, along * 4) + 14 * shimmer;
    layer({ y: y + fold - along * 70, scale: [1, height], opacity, light: true }, () =>
      rect(index * 3, -1, 3, 1.12, rays),
    );
  });
}

function landAndSky(t: number) {
  wash(down(0, SHORE, '#040722', '#0a1f45', '#145c6b'));
  stars(t, 220, SHORE);
  curtain(t, 150, 0.45, '#22c9d6');
  curtain(t, 228, 0.05, '#3dffa2');
  mountains(
    FAR,
    down(190, SHORE, '#dbf7f2', '#6fa3bd', '#1e4569'),
    down(190, SHORE, '#12305ea0', '#12305e30'),
  );
  haze(420, SHORE - 14, 620, '#8fe8dc', 0.5);
  shape(NEAR, '#0a1e36');
  scatter('far shore', 150, (random) => pine(random(0, WIDTH), SHORE, random(10, 26), '#061426'));
}

function cabin(t: number) {
  glow(0, 0, 150, '#ff9d3c', 0.5 + 0.04 * sway(t, 12));
  shape('M-46 0V-36L-18-60 10-36V0Z', '#8f2a24');
  rect(10, -36, 52, 36, '#5e1b1c');
  rect(26, -74, 9, 18, '#27222e');
  shape('M-20-64H42L70-34H10Z', '#d9ecf7');
  line('M-52-33-19-62 11-35', '#f4fbff', 5);
  for (const x of [-27, 20, 42]) {
    rect(x, -27, 13, 15, '#ffd98a');
    glow(x + 6, -20, 26, '#ffb347', 0.7);
  }
  times(8, (puff) => {
    const age = wrap(t * 2 + puff / 8);
    glow(30 - age * 40, -78 - age * 70, 8 + age * 26, '#cfe6f0', 0.4 * sway(age, 0.5));
  });
}

export const aurora: Scene = (t) => {
  landAndSky(t);
  layer({ y: SHORE * 1.62, scale: [1, -0.62], within: `M0 0H${WIDTH}V${SHORE}H0Z` }, () =>
    landAndSky(t),
  );
  rect(0, SHORE, WIDTH, 170, down(SHORE, 540, '#06203a70', '#030b1cb0'));
  scatter('ripples', 60, (random) => {
    const x = random(-40, WIDTH) + 16 * sway(t, 2, random());
    rect(x, random(SHORE, 540), random(30, 120), 1.2, '#a6ffe61c');
  });
  shape('M470 540Q600 470 700 456T960 424V540Z', down(430, 540, '#8db7cf', '#1f3c63'));
  layer({ x: 760, y: 464 }, () => cabin(t));
  scatter('grove', 6, (random, index) =>
    pine(856 + index * 22, random(456, 500), random(120, 230), '#04101f'),
  );
  shape('M0 484Q120 490 250 540H0Z', down(484, 540, '#4f7ba0', '#16294a'));
  scatter('bank', 4, (random, index) => pine(index * 34, 520, random(110, 220), '#030b18'));
  vignette();
};
