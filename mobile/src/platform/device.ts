import type { ComponentType } from 'react';
import type { PictureProps } from './picture';

/** Everything that only a device can do. The entry point hands one in. */
export interface Device {
  backendUrl: string;
  Picture: ComponentType<PictureProps>;
}
