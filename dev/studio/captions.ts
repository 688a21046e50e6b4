import { across, rect, text, type Point } from './paint';

export const INK = '#0c1633';

type Cell = [words: string, width: number, fill: string, ink?: string];

/** A row of labelled cells, as in a score or a timing display. */
export function scoreBar([left, top]: Point, cells: Cell[], height = 34) {
  let x = left;
  for (const [words, width, fill, ink = '#ffffff'] of cells) {
    rect(x, top, width, height, fill);
    text(words, [x + width / 2, top + height * 0.7], height * 0.55, ink, {
      font: 'heavy',
      align: 'center',
    });
    x += width;
  }
}

export function lowerThird(
  [x, y]: Point,
  width: number,
  accent: string,
  kicker: string,
  headline: string,
) {
  scoreBar([x, y], [[kicker, kicker.length * 10 + 28, accent]], 26);
  rect(x, y + 26, width, 50, across(x, x + width, '#ffffff', '#e4ebf7'));
  text(headline, [x + 16, y + 61], 28, INK, { font: 'heavy', spacing: -0.5 });
}
