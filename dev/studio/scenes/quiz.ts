import { INK } from '../captions';
import { sway, times, TURN, type Scene } from '../motion';
import {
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
  text,
  wash,
} from '../paint';
import { presenter } from '../presenter';
import { vignette } from '../scenery';

const GOLD = '#ffcf4a';
const PLAYERS = [
  {
    name: 'AMIRA',
    score: 1200,
    skin: '#b9794f',
    hair: '#1f1418',
    jacket: '#ffb01f',
    longHair: true,
  },
  { name: 'JONAS', score: 950, skin: '#f0bd98', hair: '#a8642b', jacket: '#12a89a', silent: true },
  {
    name: 'LIV',
    score: 1400,
    skin: '#f2c4a5',
    hair: '#d9dce6',
    jacket: '#ee3d7f',
    longHair: true,
    silent: true,
  },
];
const ROUNDS = [
  {
    question: 'Which planet has the shortest day?',
    answers: ['Mars', 'Jupiter', 'Venus'],
    right: 1,
  },
  { question: 'How many hearts has an octopus?', answers: ['One', 'Two', 'Three'], right: 2 },
] as const;

function set(t: number) {
  wash(outward(480, 200, 620, '#7a3df5', '#2d149c', '#0b0638'));
  times(18, (ray) =>
    layer({ x: 480, y: 220, turn: ((ray + t) / 18) * TURN }, () =>
      shape('M0 0-54 620H54Z', '#ffffff0e'),
    ),
  );
  for (const radius of [340, 440]) {
    line(ellipse(480, 260, radius), '#1a0c66', 30);
    times(56, (bulb) => {
      const [x, y] = [480 + radius * sway(bulb / 56), 260 + radius * sway(bulb / 56, 1, 0.25)];
      const shine = 0.65 + 0.35 * sway(t, 8, bulb / 7);
      glow(x, y, 26, GOLD, shine * 0.8);
      disc(x, y, 5, faded('#fff8dc', shine));
    });
  }
  oval(480, 480, 640, 130, down(350, 540, '#3d22b8', '#0b0638'));
}

function board(t: number) {
  const { question, answers, right } = ROUNDS[t < 0.5 ? 0 : 1];
  const isRevealed = t % 0.5 > 0.32;
  rect(108, 388, 744, 62, GOLD, 31);
  rect(111, 391, 738, 56, down(391, 447, '#22278f', INK), 28);
  text(question, [480, 429], 28, '#ffffff', { align: 'center' });
  answers.forEach((answer, index) =>
    layer({ x: 108 + index * 252, y: 460 }, () => {
      const isLit = isRevealed && index === right;
      rect(0, 0, 240, 48, '#9fa8ff', 24);
      rect(2, 2, 236, 44, isLit ? '#12a150' : INK, 22);
      text('ABC'.charAt(index), [22, 32], 22, GOLD, { font: 'heavy' });
      text(answer, [54, 32], 22, '#ffffff');
    }),
  );
}

export const quiz: Scene = (t) => {
  set(t);
  PLAYERS.forEach(({ name, score, ...looks }, index) =>
    layer({ x: 280 + index * 200, y: 170 }, () => {
      glow(0, -10, 150, '#7fd6ff', 0.7);
      layer({ scale: 0.8 }, () => presenter(t + index / 7, looks));
      shape('M-88 100H88L76 240H-76Z', down(100, 240, '#2f4be0', '#120c5e'));
      rect(-94, 92, 188, 12, down(92, 104, '#fff3c4', '#e09a1f'), 6);
      text(name, [0, 134], 18, '#bfe3ff', { align: 'center', spacing: 3 });
      rect(-62, 146, 124, 50, INK, 10);
      text(`${score}`, [0, 184], 36, GOLD, { font: 'display', align: 'center' });
    }),
  );
  vignette();
  board(t);
};
