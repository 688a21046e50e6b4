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

export const refusalIn = (error: unknown) => (error instanceof ApiError ? error.refusal : null);

export const refusalCodeOf = (error: unknown) => refusalIn(error)?.code as RefusalCode | undefined;

/** For a `catch` that expects one refusal, and lets every other failure through. */
export const nullIfRefused = (code: RefusalCode) => (error: unknown) => {
  if (refusalCodeOf(error) === code) return null;
  throw error;
};
