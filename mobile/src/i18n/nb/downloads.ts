import type { downloads as english } from '../en/downloads';

export const downloads: typeof english = {
  title: 'Nedlastinger',
  offline: 'Du er uten nett. Direkte-TV og guiden kommer tilbake når du er tilkoblet.',
  empty: {
    title: 'Ingen nedlastinger ennå',
    message: 'Last ned filmer og episoder du har kjøpt, og se dem hvor som helst.',
    browse: 'Utforsk Film og serier',
  },
};
