export const player = {
  play: 'Play',
  pause: 'Pause',
  skipBack: 'Back {{seconds}} seconds',
  skipForward: 'Forward {{seconds}} seconds',
  showControls: 'Show controls',
  timeline: 'Timeline',
  reconnecting: 'Reconnecting…',
  tracks: 'Subtitles and audio',
  subtitles: { heading: 'Subtitles', unchosen: 'Off', noChoice: 'There are no subtitles here.' },
  audio: {
    heading: 'Audio',
    unchosen: 'Automatic',
    noChoice: 'There is only one sound track here.',
  },
};
