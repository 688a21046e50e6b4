export const account = {
  fields: {
    show: 'Show what I typed',
    hide: 'Hide what I typed',
    username: { label: 'Username', error: 'Enter your username.' },
    password: { label: 'Password', error: 'Enter your password.' },
    newPassword: {
      label: 'New password',
      hint: 'At least {{password}} characters.',
      error: 'Use at least {{password}} characters.',
    },
    code: { label: 'Code', error: 'Enter the {{code}} digits from the email.' },
    pin: {
      label: 'New PIN',
      hint: '{{pin}} digits that confirm rentals and purchases.',
      error: 'Use {{pin}} digits.',
    },
  },
  signIn: {
    lead: 'Watch, rent and record anywhere.',
    ended: 'You have been signed out. Sign in again to carry on.',
    asGuest: 'Sign in with another account',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'You can still watch TV at home. Your downloads stay on this phone, locked until you sign in again.',
    messageOffline:
      'Your downloads will be locked, and you cannot sign in again to play them until you have a connection.',
    done: 'You are signed out',
  },
  activation: {
    link: 'First time here? Activate your account',
    title: 'Activate your account',
    lead: 'Enter the username that came with your subscription, and we will email you a code.',
    submit: 'Activate account',
    done: 'Your account is ready',
  },
  forgotten: {
    link: 'Forgot your password?',
    title: 'Reset your password',
    lead: 'Enter your username, and we will email you a code.',
    submit: 'Save and sign in',
    done: 'Password changed. Your other devices are signed out.',
  },
  pin: {
    title: 'Choose a PIN',
    lead: 'Your PIN confirms rentals and purchases. To be sure that it is you, we email you a code first.',
    submit: 'Save PIN',
    done: 'Your PIN is saved',
  },
  code: {
    send: 'Email me a code',
    haveOne: 'I already have a code',
    title: 'Check your email',
    sent: 'We have sent you a code. It works for {{minutes}} minutes.',
    sentIfKnown:
      'If “{{username}}” is an account, its code is on the way. It works for {{minutes}} minutes.',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Use the latest one.',
  },
  failure: {
    wrong_credentials: 'Wrong username or password.',
    wrong_code: 'That code is wrong or has expired. Check it, or send a new one.',
    mail_unavailable: 'We cannot send email at the moment. Contact customer service.',
    wait: 'Too many attempts. Try again in {{minutes}} min.',
  },
  rights: {
    outsideHome: 'Not available outside your home',
    unavailable: 'This channel is not available',
    'needs-sign-in': 'Sign in to watch this channel anywhere.',
    'home-only': 'This channel only plays on your home network.',
    'not-offered': 'We do not have the rights to show it here.',
    otherChannel: 'Another channel',
  },
  vpnHint: 'Already home? Join your Wi-Fi and turn off any VPN or Private Relay.',
  checkAgain: 'Check again',
  unchanged: {
    home: 'You are on your home network.',
    away: 'This is still not your home network.',
    offline: 'You are still offline.',
    suspended: 'The subscription is still on hold.',
  },
  outage: {
    timeout: { title: 'No answer', hint: 'The TV service is taking too long.' },
    unreachable: {
      title: 'No contact with the TV service',
      hint: 'Public Wi-Fi may need a login.',
    },
  },
  openDownloads: 'Open Downloads',
  suspended: {
    title: 'Your subscription is on hold',
    message: 'Contact customer service to open it again. Your recordings and purchases are kept.',
  },
  equipment: {
    title: 'Your decoder uses our other TV app',
    message:
      'Your household has the remote with the silver button. Get our other TV app from your app store to watch and record.',
    'silver-button': { app: 'Our other app', look: 'Logo on a separate silver button' },
    'printed-logo': { app: 'Afterglow', look: 'Logo printed at the bottom' },
  },
};
