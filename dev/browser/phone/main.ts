import { AppRegistry } from 'react-native';
import { createApp } from '../../../mobile/src/app/createApp';
import { backendUrl } from '../backend-url';
import { browserFiles } from './browserFiles';
import { browserWatch } from '../watch/radio';
import { browserNetwork } from './browserNetwork';
import { BrowserPicture } from './BrowserPicture';
import { BrowserVideo } from './BrowserVideo';
import { browserSecrets } from './browserSecrets';
import { browserNotifications } from './notifications/browserNotifications';
import { keepTapsAfterSwipes } from './keepTapsAfterSwipes';
import { scaleText } from './scaleText';

const textScale = Number(new URLSearchParams(location.search).get('textScale'));
if (textScale) scaleText(textScale);
keepTapsAfterSwipes();

// A phone has its fonts with it, offline too.
document.fonts.forEach((font) => void font.load().catch(console.warn));

const App = createApp({
  backendUrl,
  crashReports: { record: console.error },
  secrets: browserSecrets,
  network: browserNetwork,
  files: browserFiles,
  notifications: browserNotifications,
  watch: browserWatch,
  Picture: BrowserPicture,
  Video: BrowserVideo,
});

AppRegistry.registerComponent('Afterglow', () => App);
AppRegistry.runApplication('Afterglow', { rootTag: document.getElementById('phone') });
