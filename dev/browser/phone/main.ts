import { AppRegistry } from 'react-native';
import { createApp } from '../../../mobile/src/app/createApp';
import { backendUrl } from '../backend-url';
import { browserFiles } from './browserFiles';
import { browserNetwork } from './browserNetwork';
import { BrowserPicture } from './BrowserPicture';
import { BrowserVideo } from './BrowserVideo';
import { browserSecrets } from './browserSecrets';

// A phone has its fonts with it, offline too.
document.fonts.forEach((font) => void font.load().catch(console.warn));

const App = createApp({
  backendUrl,
  secrets: browserSecrets,
  network: browserNetwork,
  files: browserFiles,
  Picture: BrowserPicture,
  Video: BrowserVideo,
});

AppRegistry.registerComponent('Afterglow', () => App);
AppRegistry.runApplication('Afterglow', { rootTag: document.getElementById('phone') });
