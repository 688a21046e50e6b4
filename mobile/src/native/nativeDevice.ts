import type { Device } from '../platform/device';
import { startCrashlytics } from './crashlytics';
import { createNativeFiles } from './files';
import { keychainSecrets } from './keychainSecrets';
import { NativePicture } from './NativePicture';
import { NativeVideo } from './NativeVideo';
import { createNetInfoNetwork } from './netInfoNetwork';
import { notifications } from './notifications';
import { watch } from './watch';

export const createNativeDevice = (backendUrl: string): Device => ({
  backendUrl,
  crashReports: startCrashlytics(),
  secrets: keychainSecrets,
  network: createNetInfoNetwork(),
  files: createNativeFiles(),
  notifications,
  watch,
  Picture: NativePicture,
  Video: NativeVideo,
});
