import type { titlePlayer as english } from '../en/titlePlayer';

export const titlePlayer: typeof english = {
  position: 'Posisjon',
  nextEpisode: 'Neste episode',
  upNext: 'Neste',
  finished: 'Du har sett',
  watchAgain: 'Se igjen',
  continueWatching: 'Fortsett å se',
  resume: 'Fortsett {{episode}}',
  rentOrBuy: 'Lei eller kjøp',
  notEntitled: {
    title: 'Dette ligger ikke i biblioteket ditt',
    message: 'Hvis det var leid, er leietiden ute.',
  },
  signIn: {
    title: 'Ikke tilgjengelig utenfor hjemmet',
    message: 'Logg inn for å se filmene og seriene dine hvor som helst.',
  },
  locked: {
    title: 'Nedlastingen er låst',
    message: 'Koble til nett én gang mens du er innlogget, så kan den spilles igjen.',
  },
  unreachable: {
    title: 'Får ikke kontakt med TV-tjenesten',
    message: 'Sjekk tilkoblingen. Vi husker hvor langt du var kommet.',
  },
  unplayable: {
    title: 'Videoen kan ikke spilles av',
    message: 'Lukk andre videoapper og prøv igjen.',
  },
};
