import type { WatchLink } from '../platform/watch';

/** Metro takes watch.ios.ts or watch.android.ts. */
export const watch: WatchLink;
