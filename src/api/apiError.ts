import {errorResponseSchema, type ErrorResponse} from '../../domain/api/primitives';

/** A failed request. `message` is written for the user; `status` is 0 when no response arrived. */
export type ApiError = ErrorResponse['error'] & {status: number};

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

export const TIMEOUT_ERROR: ApiError = {
  status: 0,
  code: 'timeout',
  message: 'The server took too long to answer. Please try again.',
};

export const NETWORK_ERROR: ApiError = {
  status: 0,
  code: 'network',
  message: 'We couldn’t reach the server. Check your connection and try again.',
};

export function createResponseError(status: number, body: unknown): ApiError {
  return {
    status,
    ...(errorResponseSchema.safeParse(body).data?.error ?? {code: 'unknown', message: FALLBACK_MESSAGE}),
  };
}

/** For an entity that is absent from a loaded list. */
export function createNotFoundError(message: string): ApiError {
  return {status: 404, code: 'not_found', message};
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' && error !== null && 'status' in error && 'code' in error && 'message' in error
  );
}

/** True when the request may or may not have been carried out, so that repeating it makes sense. */
export function isTransientError(error: unknown): boolean {
  return isApiError(error) && (error.status === 0 || error.status >= 500);
}

export function isAccessError(error: unknown): boolean {
  return isApiError(error) && (error.status === 403 || error.status === 404);
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : FALLBACK_MESSAGE;
}
