export const downloads = {
  title: 'Downloads',
  offline: 'You are offline. Live TV and the guide return when you have a connection.',
  empty: {
    title: 'No downloads yet',
    message: 'Download films and episodes that you have bought, and watch them anywhere.',
    browse: 'Browse Film and Series',
  },
};
