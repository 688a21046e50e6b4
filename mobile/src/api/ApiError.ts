import { RefusalBody, type RefusalCode } from '@afterglow/core/api/refusals';
import { AxiosError } from 'axios';

/** `unreachable` includes an answer that is not ours, such as a hotel's sign-in page. */
type Failure = 'refused' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    readonly refusal: RefusalBody | null = null,
  ) {
    super(refusal?.code ?? failure);
  }

  static fromAxios(error: AxiosError): ApiError {
    if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout');
    const refusal = RefusalBody.safeParse(error.response?.data);
    return refusal.success ? new ApiError('refused', refusal.data) : new ApiError('unreachable');
  }
}

export function refusalCodeOf(error: unknown): RefusalCode | undefined {
  return error instanceof ApiError ? (error.refusal?.code as RefusalCode | undefined) : undefined;
}
