import { NativeModules } from 'react-native';
import { emitsEvents } from './system';

const apps = [];

NativeModules.NativeRNFBTurboApp = {
  ...emitsEvents,
  getConstants: () => ({ NATIVE_FIREBASE_APPS: apps, FIREBASE_RAW_JSON: '{}' }),
};

/** As in a release built with Firebase's file. Without it, Crashlytics is not even linked. */
export function configureFirebase() {
  const sent = [];
  let onUncaught = (error) => sent.push({ message: error.message });
  let rejections;
  apps.push({ appConfig: { name: '[DEFAULT]' }, options: {} });
  NativeModules.NativeRNFBTurboCrashlytics = {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    setAttribute: async () => {},
    logPromise: async (message) => void sent.push({ message }),
    recordErrorPromise: async (report) => void sent.push(report),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (rejections = options),
  };
  Object.assign(ErrorUtils, {
    getGlobalHandler: () => onUncaught,
    setGlobalHandler: (handler) => (onUncaught = handler),
  });
  return {
    sent,
    throwUncaught: (error) => onUncaught(error, true),
    rejectUnhandled: (error) => rejections.onUnhandled(1, error),
  };
}
