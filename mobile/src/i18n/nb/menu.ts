import type { menu as english } from '../en/menu';

export const menu: typeof english = {
  signedIn: 'Logget inn',
  signedOut: 'Ikke logget inn',
  pitchAtHome: 'Logg inn for å leie, kjøpe og laste ned, og for å se TV når du er borte.',
  pitchAway: 'Logg inn for flere kanaler, filmene dine og opptak på dekoderen.',
  rows: {
    Library: { label: 'Mitt bibliotek', detail: 'Leid og kjøpt' },
    Downloads: { label: 'Nedlastinger', detail: 'Se uten nett' },
    Recordings: { label: 'Opptak', detail: 'På dekoderne dine' },
    Reminders: { label: 'Påminnelser', detail: 'Varsler og automatiske kanalbytter' },
    Settings: { label: 'Innstillinger', detail: 'Kontoen din og denne telefonen' },
  },
  account: {
    title: 'Konto',
    household: 'Husstand',
    choosePin: 'Velg PIN-kode',
    changePin: 'Endre PIN-kode',
    pinUse: 'Bekrefter leie og kjøp',
  },
  place: {
    title: 'Hvor du er',
    home: {
      name: 'Hjemme',
      meaning: 'Dette er hjemmenettet ditt, så alle kanalene dine er tilgjengelige.',
    },
    away: {
      name: 'Borte',
      meaning: 'Dette er ikke hjemmenettet ditt, så noen kanaler er skjult.',
    },
    offline: {
      name: 'Uten nett',
      meaning: 'Du er ikke tilkoblet, så bare nedlastingene dine kan spilles av.',
      signedOut: 'Koble til for å se TV, eller for å logge inn og låse opp nedlastingene dine.',
    },
  },
};
