import type { account as english } from '../en/account';

export const account: typeof english = {
  fields: {
    show: 'Vis det jeg skrev',
    hide: 'Skjul det jeg skrev',
    username: { label: 'Brukernavn', error: 'Skriv inn brukernavnet ditt.' },
    password: { label: 'Passord', error: 'Skriv inn passordet ditt.' },
    newPassword: {
      label: 'Nytt passord',
      hint: 'Minst {{password}} tegn.',
      error: 'Bruk minst {{password}} tegn.',
    },
    code: { label: 'Kode', error: 'Skriv inn de {{code}} sifrene fra e-posten.' },
    pin: {
      label: 'Ny PIN-kode',
      hint: '{{pin}} sifre som bekrefter leie og kjøp.',
      error: 'Bruk {{pin}} sifre.',
    },
  },
  signIn: {
    lead: 'Se, lei og ta opp hvor du enn er.',
    ended: 'Du er logget ut. Logg inn igjen for å fortsette.',
    asGuest: 'Logg inn med en annen konto',
  },
  signOut: {
    label: 'Logg ut',
    title: 'Logge ut?',
    message:
      'Du kan fortsatt se TV hjemme. Nedlastingene blir liggende på telefonen, låst til du logger inn igjen.',
    messageOffline:
      'Nedlastingene blir låst, og du kan ikke logge inn igjen og spille dem av før du har nett.',
    done: 'Du er logget ut',
  },
  activation: {
    link: 'Første gang her? Aktiver kontoen',
    title: 'Aktiver kontoen',
    lead: 'Skriv inn brukernavnet som fulgte med abonnementet, så sender vi deg en kode på e-post.',
    submit: 'Aktiver konto',
    done: 'Kontoen din er klar',
  },
  forgotten: {
    link: 'Glemt passordet?',
    title: 'Lag nytt passord',
    lead: 'Skriv inn brukernavnet ditt, så sender vi deg en kode på e-post.',
    submit: 'Lagre og logg inn',
    done: 'Passordet er endret. De andre enhetene dine er logget ut.',
  },
  pin: {
    title: 'Velg PIN-kode',
    lead: 'PIN-koden bekrefter leie og kjøp. For å være sikre på at det er deg, sender vi først en kode på e-post.',
    submit: 'Lagre PIN-kode',
    done: 'PIN-koden er lagret',
  },
  code: {
    send: 'Send meg en kode',
    haveOne: 'Jeg har allerede en kode',
    title: 'Sjekk e-posten',
    sent: 'Vi har sendt deg en kode. Den virker i {{minutes}} minutter.',
    sentIfKnown:
      'Hvis «{{username}}» er en konto, er koden på vei. Den virker i {{minutes}} minutter.',
    resend: 'Send ny kode',
    resent: 'En ny kode er på vei. Bruk den nyeste.',
  },
  failure: {
    wrong_credentials: 'Feil brukernavn eller passord.',
    wrong_code: 'Koden er feil eller utløpt. Sjekk den, eller send en ny.',
    mail_unavailable: 'Vi kan ikke sende e-post akkurat nå. Kontakt kundeservice.',
    wait: 'For mange forsøk. Prøv igjen om {{minutes}} min.',
  },
  rights: {
    outsideHome: 'Ikke tilgjengelig utenfor hjemmet',
    unavailable: 'Kanalen er ikke tilgjengelig',
    'needs-sign-in': 'Logg inn for å se kanalen hvor som helst.',
    'home-only': 'Kanalen vises bare på hjemmenettet.',
    'not-offered': 'Vi har ikke rettigheter til å vise den her.',
    otherChannel: 'En annen kanal',
  },
  vpnHint: 'Er du hjemme? Koble til wifi og slå av VPN eller Privat trafikk.',
  checkAgain: 'Sjekk igjen',
  unchanged: {
    home: 'Du er på hjemmenettet.',
    away: 'Dette er fortsatt ikke hjemmenettet ditt.',
    offline: 'Du er fortsatt uten nett.',
    suspended: 'Abonnementet er fortsatt satt på vent.',
  },
  outage: {
    timeout: { title: 'Ingen svar', hint: 'TV-tjenesten bruker for lang tid.' },
    unreachable: { title: 'Ingen kontakt med TV-tjenesten', hint: 'Nettet kan kreve innlogging.' },
  },
  openDownloads: 'Åpne Nedlastinger',
  suspended: {
    title: 'Abonnementet er satt på vent',
    message:
      'Kontakt kundeservice for å åpne det igjen. Opptakene og kjøpene dine er tatt vare på.',
  },
  equipment: {
    title: 'Dekoderen din bruker den andre TV-appen vår',
    message:
      'Husstanden din har fjernkontrollen med sølvknapp. Hent den andre TV-appen vår i appbutikken for å se og ta opp.',
    'silver-button': { app: 'Den andre appen', look: 'Logo på en egen sølvknapp' },
    'printed-logo': { app: 'Afterglow', look: 'Logo trykt nederst' },
  },
};
