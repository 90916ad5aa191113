import {AxiosError, type AxiosResponse} from 'axios';
import {errorResponseSchema} from '../../domain/api/primitives';
import {buildRoutePath, type RouteDefinition, type UrlArguments} from '../../domain/api/route';
import {SERVER_TIME_HEADER} from '../../domain/api/system';
import {endAuthSession} from '../store/authThunks';
import type {AppThunk} from '../store/dependencies';
import {SERVER_TIME_OFFSET_RECORD, updateDeviceState} from '../store/deviceSlice';
import {generateId} from '../utils/generateId';
import {createResponseError, NETWORK_ERROR, TIMEOUT_ERROR, type ApiError} from './apiError';
import {buildAuthHeaders} from './httpClient';

const CLOCK_TOLERANCE_MS = 1000;

export interface ApiRequest extends UrlArguments {
  route: RouteDefinition;
  body?: unknown;
  headers?: Record<string, string>;
  /** Replaces the default timeout, for a large download. */
  timeoutMs?: number;
}

/** Keys of requests whose outcome is unknown. Repeating such a request sends the same key. */
const unresolvedIdempotencyKeys = new Map<string, string>();

/** The server stamped the response between `sentAtMs` and now; an offset that fits that window is kept. */
function recordServerTime(serverTimeMs: number, sentAtMs: number): AppThunk {
  return (dispatch, getState, {deviceStorage}) => {
    const uncertaintyMs = (Date.now() - sentAtMs) / 2;
    const serverTimeOffsetMs = Math.round(serverTimeMs - sentAtMs - uncertaintyMs);
    if (
      Math.abs(serverTimeOffsetMs - getState().device.serverTimeOffsetMs) >
      uncertaintyMs + CLOCK_TOLERANCE_MS
    ) {
      dispatch(updateDeviceState({serverTimeOffsetMs}));
      deviceStorage.writeRecord(SERVER_TIME_OFFSET_RECORD, serverTimeOffsetMs).catch(console.warn);
    }
  };
}

/** Builds the error of a response, and signs out when our server refused the token that is still in use. */
export function handleErrorResponse(
  status: number,
  body: unknown,
  token: string | undefined,
): AppThunk<ApiError> {
  return (dispatch, getState) => {
    // A captive portal or a proxy can answer 401 too.
    if (status === 401 && !errorResponseSchema.safeParse(body).success) {
      return NETWORK_ERROR;
    }
    if (status === 401 && token === getState().auth.authSession?.token) {
      dispatch(endAuthSession({hasExpired: true})).catch(console.warn);
    }
    return createResponseError(status, body);
  };
}

/** Resolves for a status below 400, and rejects with an `ApiError` otherwise. */
export function sendRequest({
  route,
  body,
  headers,
  timeoutMs,
  ...urlArguments
}: ApiRequest): AppThunk<Promise<AxiosResponse<unknown>>> {
  return async (dispatch, getState, {httpClient}) => {
    const token = getState().auth.authSession?.token;
    const url = buildRoutePath(route, urlArguments);
    const requestKey = route.idempotent ? JSON.stringify([token, route.method, url, body]) : '';
    const idempotencyKey = requestKey
      ? (unresolvedIdempotencyKeys.get(requestKey) ?? generateId())
      : undefined;
    if (idempotencyKey) {
      unresolvedIdempotencyKeys.set(requestKey, idempotencyKey);
    }
    const sentAtMs = Date.now();
    const response = await httpClient
      .request({
        method: route.method,
        url,
        data: body,
        timeout: timeoutMs,
        headers: {...headers, ...buildAuthHeaders(token), 'Idempotency-Key': idempotencyKey},
      })
      .catch((error: AxiosError) =>
        Promise.reject(error.code === AxiosError.ETIMEDOUT ? TIMEOUT_ERROR : NETWORK_ERROR),
      );
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    // Without the header, a captive portal or a proxy answered instead of our server.
    if (!serverTimeMs) {
      throw NETWORK_ERROR;
    }
    dispatch(recordServerTime(serverTimeMs, sentAtMs));
    if (response.status < 500 && response.status !== 429) {
      unresolvedIdempotencyKeys.delete(requestKey);
    }
    if (response.status >= 400) {
      throw dispatch(handleErrorResponse(response.status, response.data, token));
    }
    return response;
  };
}
