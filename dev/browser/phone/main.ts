import { AppRegistry } from 'react-native';
import { createApp } from '../../../mobile/src/app/createApp';
import { backendUrl } from '../backend-url';
import { BrowserPicture } from './BrowserPicture';

const App = createApp({
  backendUrl,
  Picture: BrowserPicture,
});

AppRegistry.registerComponent('Afterglow', () => App);
AppRegistry.runApplication('Afterglow', { rootTag: document.getElementById('phone') });
