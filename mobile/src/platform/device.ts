import type { ComponentType } from 'react';
import type { Files } from './files';
import type { Network } from './network';
import type { PictureProps } from './picture';
import type { Secrets } from './secrets';
import type { VideoProps } from './video';

/** Everything that only a device can do. The entry point hands one in. */
export interface Device {
  backendUrl: string;
  secrets: Secrets;
  network: Network;
  files: Files;
  Picture: ComponentType<PictureProps>;
  Video: ComponentType<VideoProps>;
}
