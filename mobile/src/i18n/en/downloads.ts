export const downloads = {
  title: 'Downloads',
  offline: 'You are offline. Live TV and the guide return when you have a connection.',
  empty: {
    title: 'No downloads yet',
    message: 'Download films and episodes that you have bought, and watch them anywhere.',
  },
  used: '{{size}} in downloads',
  free: '{{size}} free',

  download: 'Download',
  queued: 'Queued',
  downloading: 'Downloading {{percent}}',
  done: 'Downloaded',
  startsOnWifi:
    'The download starts on Wi-Fi. To use mobile data, turn off “Wi-Fi only” in Settings.',
  bytesOf: '{{done}} of {{total}}',
  reason: {
    viewer: 'Paused',
    wifi: 'Waiting for Wi-Fi',
    network: 'Waiting for a connection',
    'sign-in': 'Sign in to continue',
    space: 'Not enough space',
    transfer: 'Download failed',
  },
  steps: {
    pause: 'Pause {{name}}',
    resume: 'Resume {{name}}',
    retry: 'Retry {{name}}',
    signIn: 'Sign in to download {{name}}',
  },
  play: 'Play {{name}}',
  locked: {
    signedOut: 'Locked. Sign in to the household that bought it.',
    expired: 'Locked. Go online once to renew it.',
  },

  delete: 'Delete {{name}}',
  confirmDelete: {
    title: 'Delete this download?',
    message: '{{name}} stays in My library, and you can download it again.',
    confirm: 'Delete download',
    failed: 'The download could not be deleted. Try again.',
  },

  quality: { standard: 'Standard', high: 'High' },
  settings: {
    quality: 'Download quality',
    standard: 'Quicker, and takes less space',
    high: 'Sharper on large screens',
    wifiOnly: 'Wi-Fi only',
    wifiOnlyDetail: 'Pause downloads on mobile data',
  },
};
