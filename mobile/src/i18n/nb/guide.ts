import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  now: 'Nå',
  day: 'Dag',
  channel: 'Kanal',
  listView: 'Listevisning',
  scheduleOf: 'Sendeplan for {{channel}}',
  noData: 'Guiden er tom for denne perioden',
  noDataHint: 'Prøv en annen dag eller et annet tidspunkt.',
  gap: 'Ingen informasjon',

  favourite: 'Favorittkanal',
  favouritesOnly: 'Bare favoritter',
  noFavourites: 'Ingen favorittkanaler ennå',
  noFavouritesHint: 'Gi en stjerne til kanalene du ser mest. De kommer også først i Direkte-TV.',
  chooseFavourites: 'Velg kanaler',

  search: 'Søk i TV-guiden',
  searchPrompt: 'Finn et program',
  searchHint: 'Søk på alle kanaler etter det som går nå og den neste uken.',
  noResults: 'Fant ingen programmer',
  noResultsHint: 'Sjekk stavemåten, eller prøv færre ord.',

  program: 'Program',
  untitled: 'Program uten tittel',
  programGone: 'Dette programmet står ikke lenger i TV-guiden.',
  live: 'Direkte',
  ended: 'Ferdig',
  series: 'Serie',
  goToChannel: 'Gå til kanal',
  restart: 'Start på nytt',
  'watch-from-start': 'Se fra start',
  otherShowings: 'Andre sendinger',
  marks: {
    recording: 'satt til opptak',
    notRecording: 'kan ikke tas opp',
    alert: 'varsel satt',
    autoSwitch: 'kanalbytte satt',
  },
};
