import { MINUTE } from '@afterglow/core/time';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import type { CrashReports } from '../platform/crashReports';
import { ApiError } from './ApiError';

/** Calls fail promptly, offline too, so that screens can say so and the viewer can retry. */
export function createQueryClient(crashReports: CrashReports) {
  function onError(error: unknown) {
    if (!(error instanceof ApiError) && !isCancel(error)) crashReports.record(error);
  }
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: MINUTE },
      mutations: { networkMode: 'always' },
    },
  });
}
