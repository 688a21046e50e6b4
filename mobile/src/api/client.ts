import { fillPath, type Route, type RouteResult, type SentInput } from '@afterglow/core/api/route';
import { SECOND } from '@afterglow/core/time';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { ApiError } from './ApiError';
import { nameUntitled } from './nameUntitled';

const TIMEOUT_MS = 10 * SECOND;

type CallInput<R extends Route> = SentInput<R> & { signal?: AbortSignal };

interface UntypedInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

export interface Api {
  http: AxiosInstance;
  /** Rejects with an ApiError, unless it was cancelled through `signal`. */
  call<R extends Route>(route: R, input: CallInput<R>): Promise<RouteResult<R>>;
}

export function createApi(baseURL: string): Api {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    transformResponse: [axios.defaults.transformResponse ?? [], nameUntitled].flat(),
    transitional: { clarifyTimeoutError: true },
  });

  async function call(route: Route, { params, query, body, signal }: UntypedInput) {
    const url = fillPath(route.path, (name) => encodeURIComponent(params?.[name] ?? ''));
    const { data, status } = await http
      .request<unknown>({ method: route.method, url, params: query, data: body, signal })
      .catch((error: unknown) => {
        throw isAxiosError(error) && !isCancel(error as unknown)
          ? ApiError.fromAxios(error)
          : error;
      });
    if (!route.response && status === 204) return;
    const answer = route.response?.safeParse(data);
    if (!answer?.success) throw new ApiError('unreachable');
    return answer.data;
  }

  return { http, call: call as Api['call'] };
}
