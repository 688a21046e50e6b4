import { INK, lowerThird, scoreBar } from '../captions';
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
  text,
  wash,
  WIDTH,
} from '../paint';
import { presenter } from '../presenter';
import { mountains, ridge, vignette } from '../scenery';

const TICKER = [
  'Night trains return to the northern line',
  'Power prices fall for a third week',
  'Havnby go top after late winner',
];
const TICKER_STEP = 400;
const PEAKS = ridge('report', 380, 330, 6);
const SKIN = '#e9b08c';

function globe(t: number) {
  glow(0, 0, 330, '#2f8cff', 0.7);
  disc(0, 0, 190, outward(-60, -70, 260, '#1f66e0', '#0a2270'));
  for (let latitude = -1.35; latitude < 1.4; latitude += 0.055) {
    for (let longitude = -1.7; longitude < 1.7; longitude += 0.055 / Math.cos(latitude)) {
      const land =
        Math.sin(longitude * 3 + 2 * Math.sin(latitude * 3.4)) +
        Math.sin(latitude * 5 + longitude * 1.6) * 0.7;
      const shine = 0.55 + 0.25 * sway(t, 2, longitude / 4);
      if (land < 0.1 || Math.abs(longitude) > 1.45) continue;
      disc(
        188 * Math.cos(latitude) * Math.sin(longitude),
        188 * Math.sin(latitude),
        1.2 + 2 * Math.cos(longitude),
        faded('#9fe0ff', shine),
      );
    }
  }
  line(ellipse(0, 0, 204), '#7cc4ff50', 1.5);
}

/** The picture that goes with the story: a new bridge over a fjord. */
function report(t: number) {
  wash(down(0, 380, '#5aa9f0', '#ffe3c2'));
  mountains(PEAKS, down(150, 380, '#ffffff', '#7f9cc9', '#47659e'), '#22377855');
  rect(0, 380, WIDTH, 160, down(380, 540, '#3f8fc9', '#123f7a'));
  times(23, (index) =>
    line(`M${260 + index * 20} 340V${310 - 1.25 * (index - 11) ** 2}`, '#ffffffb0', 2.5),
  );
  line('M0 330Q150 290 240 130Q480 490 720 130Q810 290 960 330', '#ffffff', 6);
  for (const x of [230, 710]) rect(x, 116, 20, 310, '#e5383b');
  times(6, (car) =>
    rect(((t + car / 6) % 1) * 1000 - 40, 326, 34, 16, car % 2 ? '#ffd23f' : '#ffffff', 6),
  );
  rect(0, 340, WIDTH, 16, '#1b2a52');
}

function ticker(t: number) {
  rect(0, 478, WIDTH, 36, INK);
  [...TICKER, ...TICKER].forEach((story, index) => {
    const x = 150 + (index - t * TICKER.length) * TICKER_STEP;
    rect(x - 18, 492, 8, 8, '#ffc531');
    text(story, [x, 503], 18, '#ffffff', { font: 'medium' });
  });
  scoreBar(
    [0, 478],
    [
      ['', 48, INK],
      ['LATEST', 104, '#ffc531', INK],
    ],
    36,
  );
}

export const newsroom: Scene = (t) => {
  wash(down(0, 420, '#050d33', '#0e2f8f', '#0a1f66'));
  scatter('skyline', 46, (random, index) =>
    rect(index * 21, random(250, 350), 19, 200, down(250, 420, '#4c8dff40', '#4c8dff08')),
  );
  layer({ x: 200, y: 210 }, () => globe(t));
  line('M-20 14Q480 66 980 14', '#bfe3ff', 3);
  times(8, (lamp) => glow(60 + lamp * 120, 8, 60, '#bfe3ff', 0.7));
  glow(700, 200, 330, '#3d8bff', 0.5);
  rect(503, 85, 394, 226, '#dcecff', 4);
  layer({ x: 508, y: 90, scale: 0.4, within: 'M0 0H960V540H0Z' }, () => report(t));
  layer({ x: 300, y: 232, scale: 1.25 }, () =>
    presenter(t, { skin: SKIN, hair: '#3d2018', jacket: '#d92b3f', longHair: true }),
  );
  oval(480, 470, 640, 84, across(0, WIDTH, '#9db9e8', '#f4f8ff', '#7f9fd9'));
  oval(480, 530, 660, 84, down(446, 540, '#1745b8', '#06123f'));
  vignette(0.35);
  lowerThird(
    [48, 402],
    864,
    '#d9142b',
    'TOP STORY',
    'Longest fjord bridge opens a year ahead of plan',
  );
  ticker(t);
};
