// Makes Node as much like a phone's JavaScript engine as it can be.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

const NOT_IN_HERMES = [
  [globalThis, 'crypto structuredClone TextDecoder'],
  [
    Intl,
    'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Intl.NumberFormat.prototype, 'formatRange formatToParts'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
];
for (const [owner, names] of NOT_IN_HERMES) names.split(' ').forEach((name) => delete owner[name]);

let isShutDown = false;

async function send(id, { url, method, headers, data }) {
  const tell = (event, ...facts) => isShutDown || DeviceEventEmitter.emit(event, [id, ...facts]);
  // While Jest compiles, it would not notice the server closing an idle connection.
  const response = await fetch(url, {
    method,
    headers: [...new Headers(headers), ['connection', 'close']],
    body: data.string,
  });
  tell('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
  tell('didReceiveNetworkData', await response.text());
  tell('didCompleteNetworkResponse', null);
}

let requests = 0;
NativeModules.Networking.sendRequest = Platform.select({
  android: (method, url, id, headers, data) => send(id, { url, method, headers, data }),
  ios(request, onStarted) {
    onStarted(++requests);
    send(requests, request);
  },
});

// React Native's own, which do less than Node's.
Object.assign(globalThis, { AbortController, AbortSignal, URL, URLSearchParams, XMLHttpRequest });

// The app's timers run for as long as a phone lets it. Here they end with the test file.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => timers[timers.push(start(...args)) - 1];
}
const stop = clearTimeout;
afterAll(() => {
  isShutDown = true;
  timers.forEach((timer) => stop(timer));
});
