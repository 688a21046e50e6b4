import type { downloads as english } from '../en/downloads';

export const downloads: typeof english = {
  title: 'Nedlastinger',
  offline: 'Du er uten nett. Direkte-TV og guiden kommer tilbake når du er tilkoblet.',
  empty: {
    title: 'Ingen nedlastinger ennå',
    message: 'Last ned filmer og episoder du har kjøpt, og se dem hvor som helst.',
  },
  used: '{{size}} lastet ned',
  free: '{{size}} ledig',

  download: 'Last ned',
  queued: 'I kø',
  downloading: 'Laster ned {{percent}}',
  done: 'Lastet ned',
  startsOnWifi:
    'Nedlastingen starter på wifi. Slå av «Bare wifi» i Innstillinger for å bruke mobildata.',
  bytesOf: '{{done}} av {{total}}',
  reason: {
    viewer: 'Satt på pause',
    wifi: 'Venter på wifi',
    network: 'Venter på nett',
    'sign-in': 'Logg inn for å fortsette',
    space: 'Ikke nok plass',
    transfer: 'Nedlastingen mislyktes',
  },
  steps: {
    pause: 'Sett {{name}} på pause',
    resume: 'Fortsett {{name}}',
    retry: 'Prøv {{name}} igjen',
    signIn: 'Logg inn for å laste ned {{name}}',
  },
  play: 'Spill av {{name}}',
  locked: {
    signedOut: 'Låst. Logg inn i husstanden som kjøpte den.',
    expired: 'Låst. Koble til nett én gang for å fornye den.',
  },

  delete: 'Slett {{name}}',
  confirmDelete: {
    title: 'Slette nedlastingen?',
    message: '{{name}} blir liggende i Mitt bibliotek, og du kan laste den ned igjen.',
    confirm: 'Slett nedlasting',
    failed: 'Nedlastingen kunne ikke slettes. Prøv igjen.',
  },

  quality: { standard: 'Standard', high: 'Høy' },
  settings: {
    quality: 'Nedlastingskvalitet',
    standard: 'Raskere, og tar mindre plass',
    high: 'Skarpere på store skjermer',
    wifiOnly: 'Bare wifi',
    wifiOnlyDetail: 'Sett nedlastinger på pause på mobildata',
  },
};
