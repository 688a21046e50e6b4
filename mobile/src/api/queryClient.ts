import { MINUTE } from '@afterglow/core/time';
import { QueryClient } from '@tanstack/react-query';

/** Calls fail promptly, offline too, so that screens can say so and the viewer can retry. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: MINUTE },
      mutations: { networkMode: 'always' },
    },
  });
