import { watchEvents } from 'react-native-watch-connectivity';
import type { WatchLink } from '../platform/watch';

export const watch: WatchLink = {
  answerWith(answer) {
    watchEvents.on('message', ({ json }, reply) => {
      void answer(String(json)).then((answered) => reply?.({ json: answered }));
    });
  },
};
