import type { ComponentType } from 'react';
import type { CrashReports } from './crashReports';
import type { Files } from './files';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PictureProps } from './picture';
import type { Secrets } from './secrets';
import type { VideoProps } from './video';
import type { WatchLink } from './watch';

/** Everything that only a device can do. The entry point hands one in. */
export interface Device {
  backendUrl: string;
  crashReports: CrashReports;
  secrets: Secrets;
  network: Network;
  files: Files;
  notifications: Notifications;
  watch: WatchLink;
  Picture: ComponentType<PictureProps>;
  Video: ComponentType<VideoProps>;
}
