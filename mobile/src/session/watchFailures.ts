import type { RefusalCode } from '@afterglow/core/api/refusals';
import { isAxiosError, type AxiosInstance } from 'axios';
import { ApiError, refusalCodeOf } from '../api/ApiError';
import { useSession } from '../store/session';

declare module 'axios' {
  interface AxiosRequestConfig {
    recoveriesBefore?: number;
  }
}

/** Refusals which show that the session's picture of the viewer is out of date. */
const SURPRISES = new Set<RefusalCode | undefined>([
  'sign_in_required',
  'household_suspended',
  'other_equipment',
  'channel_not_allowed',
]);

/** Lets any call's failure raise the retry banner, or prompt a new look at the context. */
export function watchFailures(http: AxiosInstance, recheck: () => Promise<void>) {
  let recoveries = 0;
  useSession.subscribe((now, before) => {
    if (before.outage && !now.outage) recoveries++;
  });
  http.interceptors.request.use((request) => ({ ...request, recoveriesBefore: recoveries }));

  http.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError(error) || !error.config) throw error;
    const failed = ApiError.fromAxios(error);
    if (failed.failure === 'timeout') {
      // A call left hanging by an outage that has ended must not bring the banner back.
      if (error.config.recoveriesBefore === recoveries) useSession.setState({ outage: 'timeout' });
      else if (error.config.method === 'get') return http.request(error.config);
    }
    if (SURPRISES.has(refusalCodeOf(failed))) void recheck();
    throw error;
  });
}
