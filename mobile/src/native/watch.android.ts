import { AppRegistry } from 'react-native';
import type { WatchLink } from '../platform/watch';
import WearBridge from './specs/NativeWearBridge';

/** WatchRequestService.kt starts one task for each request. */
export const watch: WatchLink = {
  answerWith(answer) {
    async function task({ ticket, json }: { ticket: string; json: string }) {
      WearBridge.reply(ticket, await answer(json));
    }
    AppRegistry.registerHeadlessTask('WatchRequest', () => task);
  },
};
