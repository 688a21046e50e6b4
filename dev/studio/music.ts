import { CLIP_SECONDS, type Tune } from '../clips/clips';
import { cycle } from '../random';
import { sway, times } from './motion';

export const SAMPLE_RATE = 48_000;

interface Score {
  /** One chord a bar, as MIDI notes. */
  chords: number[][];
  /** The order in which a chord's notes are plucked. */
  figure: number[];
  notesPerBar: number;
}

const major = (root: number) => [root, root + 7, root + 12, root + 16];
const minor = (root: number) => [root, root + 7, root + 12, root + 15];

export const SCORES: Record<Tune, Score> = {
  calm: {
    chords: [major(50), minor(47), major(43), major(45)],
    figure: [1, 2, 3, 2],
    notesPerBar: 6,
  },
  bright: {
    chords: [major(48), major(53), minor(57), major(55)],
    figure: [0, 2, 1, 3, 2, 1, 3, 2],
    notesPerBar: 16,
  },
  urgent: {
    chords: [minor(45), major(41), major(48), major(43)],
    figure: [2, 2, 1, 2, 3, 1],
    notesPerBar: 24,
  },
  dark: {
    chords: [minor(43), major(39), minor(48), major(38)],
    figure: [3, 1, 2, 1],
    notesPerBar: 4,
  },
};

/** Soft chords under a plucked figure. Each bar dies away, so the loop has no seam. */
export function perform({ chords, figure, notesPerBar }: Score) {
  const samples = new Float32Array(CLIP_SECONDS * SAMPLE_RATE);
  const barSeconds = CLIP_SECONDS / chords.length;

  function play(note: number, from: number, to: number, loudness: (age: number) => number) {
    const pitch = 440 * 2 ** ((note - 69) / 12);
    for (let at = Math.ceil(from * SAMPLE_RATE); at < to * SAMPLE_RATE; at++) {
      const age = at / SAMPLE_RATE - from;
      const edges = Math.min(1, age * 150, (to - from - age) * 8);
      samples[at]! += (sway(age, pitch) + 0.25 * sway(age, pitch * 2)) * edges * loudness(age);
    }
  }

  chords.forEach((chord, bar) => {
    const [from, to] = [bar * barSeconds, (bar + 1) * barSeconds];
    for (const note of chord) play(note, from, to, (age) => 0.014 * sway(age / barSeconds, 0.5));
    times(notesPerBar, (beat) => {
      const note = cycle(chord, cycle(figure, beat)) + 12;
      play(note, from + (beat * barSeconds) / notesPerBar, to, (age) => 0.04 * Math.exp(-age * 4));
    });
  });
  return samples;
}
