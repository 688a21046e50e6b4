import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { RootRoutes, TabRoutes } from './routes';

/** Navigation for code that has no screen of its own. */
export const navigator = createNavigationContainerRef<RootRoutes>();

/** Closes whatever lies over the tabs and shows one of them. */
export function showTab(tab: NavigatorScreenParams<TabRoutes>) {
  navigator.navigate('Tabs', tab, { pop: true });
}

export function watchChannel(channelId: string, from?: number) {
  showTab({ screen: 'Live', params: { channelId, from } });
}
