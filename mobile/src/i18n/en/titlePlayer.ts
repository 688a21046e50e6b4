export const titlePlayer = {
  position: 'Position',
  nextEpisode: 'Next episode',
  upNext: 'Up next',
  finished: 'You have watched',
  watchAgain: 'Watch again',
  continueWatching: 'Continue watching',
  resume: 'Resume {{episode}}',
  rentOrBuy: 'Rent or buy',
  notEntitled: {
    title: 'This is not in your library',
    message: 'If it was a rental, it has ended.',
  },
  signIn: {
    title: 'Not available outside your home',
    message: 'Sign in to watch your films and series anywhere.',
  },
  locked: {
    title: 'This download is locked',
    message: 'Go online once, signed in, and it will play again.',
  },
  unreachable: {
    title: 'The TV service cannot be reached',
    message: 'Check your connection. Your place has been kept.',
  },
  unplayable: {
    title: 'This video will not play',
    message: 'Close other video apps and try again.',
  },
};
