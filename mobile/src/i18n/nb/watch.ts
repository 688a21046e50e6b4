import type { watch as english } from '../en/watch';

export const watch: typeof english = {
  channels: 'På nå',
  noChannels: 'Det finnes ingen kanaler ennå.',
  now: 'Nå',
  undo: 'Angre',
  tapToCancel: 'Trykk for å fjerne',
  askToCancel: 'Vil du avbryte?',
  recordingSet: 'Opptak er satt',
  seriesSet: 'Serieopptak er satt',
  conflict: '{{decoder}} er opptatt',
  switched: 'På TV-en nå',
  alertShownNow: 'Det starter straks, så varselet vises nå.',
  alreadyStarted: 'Programmet har allerede startet.',
  failed: 'Det gikk ikke',
  signIn: { title: 'Logg inn på telefonen', text: 'Dekoderne krever kontoen din.' },
  allowNotifications: {
    title: 'Tillat varslinger på telefonen',
    text: 'Åpne Meny og så Innstillinger i Afterglow.',
  },
};
