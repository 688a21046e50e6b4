import { hasNoNetwork, useSession } from '../store/session';
import { navigator } from './navigator';
import type { RootRoutes } from './routes';

/** A film that is playing, or a form that is half filled in, is left alone. */
const UNDISTURBED: (keyof RootRoutes)[] = [
  'Downloads',
  'TitlePlayer',
  'SignIn',
  'NewPassword',
  'SetPin',
];

function openDownloads() {
  const current = navigator.getCurrentRoute()?.name;
  if (current && !UNDISTURBED.some((name) => name === current)) navigator.navigate('Downloads');
}

/** Returns a function that stops watching. */
export function openDownloadsWhenOffline() {
  if (hasNoNetwork(useSession.getState())) openDownloads();
  return useSession.subscribe((now, before) => {
    if (hasNoNetwork(now) && !hasNoNetwork(before)) openDownloads();
  });
}
