import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/createApp';
import { createNativeDevice } from './src/native/nativeDevice';

// Not left until a screen opens: the watch or a notification may start the app without one.
const App = createApp(createNativeDevice(process.env.BACKEND_URL));

AppRegistry.registerComponent(name, () => App);
