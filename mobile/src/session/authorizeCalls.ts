import type { Tokens } from '@afterglow/core/accounts/contract';
import { isAxiosError, type AxiosInstance } from 'axios';
import { ApiError, refusalCodeOf } from '../api/ApiError';
import type { TokenKeeper } from './tokenKeeper';

declare module 'axios' {
  interface AxiosRequestConfig {
    sentWith?: Tokens | null;
    isRepeat?: boolean;
  }
}

/** Attaches the bearer token to every call, and repeats a call once if its token has expired. */
export function authorizeCalls(
  http: AxiosInstance,
  tokens: TokenKeeper,
  askToSignInAgain: () => Promise<unknown>,
) {
  http.interceptors.request.use(async (request) => {
    request.sentWith = await tokens.current();
    request.headers.setAuthorization(request.sentWith && `Bearer ${request.sentWith.token}`);
    return request;
  });

  http.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const request = error.config;
    const expired = refusalCodeOf(ApiError.fromAxios(error)) === 'session_expired';
    if (!expired || !request?.sentWith || request.isRepeat) throw error;

    const { refreshToken, userId } = request.sentWith;
    if ((await tokens.current())?.refreshToken === refreshToken) await tokens.refresh();

    // A read is repeated as whoever is there now. An action resumes only for the one who took it.
    if (request.method !== 'get') {
      if (!(await tokens.current())) await askToSignInAgain();
      if ((await tokens.current())?.userId !== userId) throw error;
    }
    return http.request({ ...request, isRepeat: true });
  });
}
