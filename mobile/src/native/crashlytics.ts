import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReports } from '../platform/crashReports';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

const UNREPORTED: CrashReports = { record: (error) => console.warn(error) };

/** Keeps the kind of error and where it arose. Any message may quote a name, token or address. */
function withoutMessage(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

export function startCrashlytics(): CrashReports {
  // Firebase has no app in a build without its configuration file, and debug builds collect nothing.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) return UNREPORTED;

  const record = (error: unknown) => recordError(crashlytics, withoutMessage(error));
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportCrash(withoutMessage(error), isFatal));
  // The library listens for rejections on a Promise polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => record(error),
  });
  return { record };
}
