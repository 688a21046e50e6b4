import { seededRandom } from '../../random';
import { INK, scoreBar } from '../captions';
import { sway, times, TURN, wrap, type Scene } from '../motion';
import {
  between,
  disc,
  down,
  ellipse,
  faded,
  glow,
  layer,
  line,
  rect,
  shape,
  text,
  wash,
  type Point,
} from '../paint';
import { cloud } from '../scenery';

type Sky = 'sun' | 'fair' | 'rain';

const TOWNS: [string, Point, Sky, number][] = [
  ['Nordvik', [760, 108], 'rain', 4],
  ['Fjellstad', [770, 262], 'fair', 7],
  ['Sandholm', [540, 236], 'rain', 9],
  ['Havnby', [590, 400], 'sun', 13],
];
const OUTLOOK: [string, Sky, number][] = [
  ['Morning', 'fair', 8],
  ['Afternoon', 'sun', 13],
  ['Evening', 'rain', 9],
];

/** One contour of an invented country. */
function contour(level: number) {
  const random = seededRandom('coast', level);
  const ripples = [3, 5, 8, 13, 21, 37, 59].map((count) => ({ count, phase: random() }));
  return times(400, (step): Point => {
    const share = step / 400;
    const radius = ripples.reduce(
      (sum, { count, phase }) => sum + (0.26 / count ** 0.72) * sway(share, count, phase),
      1,
    );
    const size = radius * (1 - level * 0.24);
    return [250 * size * sway(share, 1, 0.25), 142 * size * sway(share)];
  });
}
const LAND = ['#3fa865', '#7cc174', '#c9d99a', '#f5f7ee'].map((color, level) => ({
  color,
  outline: contour(level),
}));

function symbol(t: number, sky: Sky) {
  if (sky === 'rain') {
    times(3, (drop) => {
      const fall = wrap(t * 12 + drop / 3);
      line(
        `M${drop * 13 - 11 - fall * 4} ${12 + fall * 12}l-2 6`,
        faded('#bfeaff', sway(fall, 0.5)),
        3.5,
      );
    });
    return cloud(0, 2, 0.42, '#ffffff', '#a9bbd6');
  }
  glow(0, 0, 52, '#ffd23f', 0.5);
  times(8, (ray) =>
    layer({ turn: ((ray + t * 2) / 8) * TURN }, () => line('M0 22V27', '#ffd23f', 4)),
  );
  disc(0, 0, 16, down(-16, 16, '#ffe96b', '#ffab1f'));
  if (sky === 'fair') cloud(10, 16, 0.34, '#ffffff', '#d5e2f5');
}

function map(t: number) {
  times(13, (index) => line(`M${index * 80} 0V540M0 ${index * 80}H960`, '#ffffff10', 1));
  layer({ x: 668, y: 280, turn: -0.9 }, () => {
    for (const width of [54, 26]) line(LAND[0]!.outline, '#6fd6ff24', width);
    for (const { outline, color } of LAND) shape(outline, color);
  });
  times(5, (ring) => line(ellipse(450, 90, 44 + ring * 52, 34 + ring * 44), '#ffffff48', 1.5));
  text('L', [450, 102], 34, '#ffffff', { align: 'center' });
  for (const [name, [x, y], sky, degrees] of TOWNS) {
    layer({ x, y: y - 6 }, () => symbol(t, sky));
    scoreBar(
      [x - 68, y + 28],
      [
        [name, 96, INK],
        [`${degrees}°`, 42, '#ffd23f', INK],
      ],
      28,
    );
  }
}

export const weather: Scene = (t) => {
  wash(between([0, 0], [900, 540], '#0a2f7d', '#1168c9', '#23a0e3'));
  map(t);
  text('TOMORROW', [52, 84], 18, '#9fdcff', { spacing: 3 });
  text('Havnby', [48, 142], 58, '#ffffff', { font: 'display' });
  OUTLOOK.forEach(([part, sky, degrees], row) =>
    layer({ x: 48, y: 178 + row * 106 }, () => {
      rect(0, 0, 290, 96, '#061c52b0', 14);
      text(part, [20, 32], 18, '#bfe3ff', { font: 'medium' });
      text(`${degrees}°`, [20, 78], 44, '#ffffff', { font: 'display' });
      layer({ x: 228, y: 45, scale: 1.15 }, () => symbol(t, sky));
    }),
  );
};
