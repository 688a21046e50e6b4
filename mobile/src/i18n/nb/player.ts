import type { player as english } from '../en/player';

export const player: typeof english = {
  play: 'Spill av',
  pause: 'Pause',
  skipBack: '{{seconds}} sekunder tilbake',
  skipForward: '{{seconds}} sekunder frem',
  showControls: 'Vis kontroller',
  timeline: 'Tidslinje',
  reconnecting: 'Kobler til igjen …',
  tracks: 'Undertekster og lyd',
  subtitles: {
    heading: 'Undertekster',
    unchosen: 'Av',
    noChoice: 'Her finnes ingen undertekster.',
  },
  audio: { heading: 'Lyd', unchosen: 'Automatisk', noChoice: 'Her finnes bare ett lydspor.' },
};
