export const menu = {
  signedIn: 'Signed in',
  signedOut: 'Not signed in',
  pitchAtHome: 'Sign in to rent, buy and download, and to watch when you are out.',
  pitchAway: 'Sign in for more channels, your films and recording on your decoder.',
  rows: {
    Library: { label: 'My library', detail: 'Rentals and purchases' },
    Downloads: { label: 'Downloads', detail: 'Watch without a connection' },
    Recordings: { label: 'Recordings', detail: 'On your decoders' },
    Reminders: { label: 'Reminders', detail: 'Alerts and auto-switches' },
    Settings: { label: 'Settings', detail: 'Your account and this phone' },
  },
  account: {
    title: 'Account',
    household: 'Household',
    choosePin: 'Choose a PIN',
    changePin: 'Change PIN',
    pinUse: 'Confirms rentals and purchases',
  },
  place: {
    title: 'Where you are',
    home: {
      name: 'At home',
      meaning: 'This is your home network, so all your channels are available.',
    },
    away: {
      name: 'Away from home',
      meaning: 'This is not your home network, so some channels are hidden.',
    },
    offline: {
      name: 'Offline',
      meaning: 'There is no connection, so only your downloads play.',
      signedOut: 'Connect to watch TV, or to sign in and unlock your downloads.',
    },
  },
};
