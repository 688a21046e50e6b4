import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { emitsEvents, isAndroid } from './system';

const waiting = new Map();

if (isAndroid) {
  NativeModules.WearBridge = { reply: (ticket, json) => waiting.get(ticket)(json) };
} else {
  NativeModules.WatchConnectivity = {
    ...emitsEvents,
    replyToMessageWithId: (id, { json }) => waiting.get(id)(json),
  };
}

export const askFromWatch = (json) =>
  new Promise((resolve) => {
    const id = `message ${waiting.size}`;
    waiting.set(id, resolve);
    if (isAndroid)
      AppRegistry.startHeadlessTask(waiting.size, 'WatchRequest', { ticket: id, json });
    else DeviceEventEmitter.emit('WatchReceiveMessage', { id, json });
  });
