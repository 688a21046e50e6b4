import { times } from '../motion';
import { line, rect, shape, text } from '../paint';
import { italic, tile, WHITE, word, type Logos } from './logo';

function tribune(ground: string, accent: string, ink: string, suffix: string) {
  tile(ground);
  italic(() => {
    times(3, (step) => rect(29 - step * 8, 20 + step * 14, 11 + step * 8, 10, accent));
    text(suffix, [66, 58], suffix.length > 1 ? 32 : 53, ink, {
      font: suffix.length > 1 ? 'narrow' : 'heavy',
      align: 'center',
    });
    text('TRIBUNE', [53, 83], 18, ink, { font: 'heavy', align: 'center' });
  });
}

export const sport: Logos = {
  'tribune-1': () => tribune('#18202b', '#c6ff2e', WHITE, '1'),
  'tribune-2': () => tribune('#c6ff2e', '#18202b', '#18202b', '2'),
  'tribune-max': () => tribune('#4326e8', '#c6ff2e', WHITE, 'MAX'),
  offside() {
    tile('#12923f', '#075c2a');
    rect(32, 14, 42, 30, '#ffd919');
    shape('M32 14H53V44H74V29H32Z', '#f23a2e');
    line('M31 13V58', WHITE, 4.5);
    word('OFFSIDE', 'narrow', 29, 88);
  },
  chicane() {
    tile('#ff3b1f', '#c40f12');
    line('M-4 54H30Q42 54 45 38T62 22H104', WHITE, 16);
    line('M-4 54H30Q42 54 45 38T62 22H104', '#17141a', 9);
    italic(() => text('chicane', [56, 86], 21, WHITE, { font: 'heavy', align: 'center' }));
  },
  piste() {
    tile('#f2fbff', '#c4e8ff');
    shape('M12 58 43 12 58 34 66 24 88 58Z', '#0b5fd6');
    line('M44 22Q34 34 48 39T44 60', WHITE, 4.5);
    word('PISTE', 'heavy', 25, 86, '#0a2a66');
  },
};
