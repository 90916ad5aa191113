import {
  buildRoutePath,
  type RouteDefinition,
  type RouteResponse,
  type UrlArguments,
} from '../../domain/api/route';
import {formatSizeLimitMessage} from '../../domain/limits';
import type {LocalFile, PickedFile, UploadOptions} from '../services/files';
import type {AppThunk} from '../store/dependencies';
import {NETWORK_ERROR, type ApiError} from './apiError';
import {buildAuthHeaders} from './httpClient';
import {handleErrorResponse} from './sendRequest';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(NETWORK_ERROR);
}

/** A body that is not JSON did not come from our server. */
function parseResponseBody(bodyText: string): Promise<unknown> {
  return Promise.resolve(bodyText || 'null')
    .then(JSON.parse)
    .catch(rejectAsUnreachable);
}

/** Sends `file` to a route that declares `upload`. Rejects with an `ApiError`. */
export function uploadFile<Route extends RouteDefinition & {upload: {maxBytes: number}}>(
  route: Route,
  urlArguments: UrlArguments,
  file: PickedFile,
  options: UploadOptions = {},
): AppThunk<Promise<RouteResponse<Route>>> {
  return async (dispatch, getState, {services}) => {
    if ((file.byteCount ?? 0) > route.upload.maxBytes) {
      throw {
        status: 413,
        code: 'too_large',
        message: formatSizeLimitMessage(route.upload.maxBytes),
      } satisfies ApiError;
    }
    const token = getState().auth.authSession?.token;
    const request = {
      method: route.method === 'put' ? ('PUT' as const) : ('POST' as const),
      url: services.serverUrl + buildRoutePath(route, urlArguments),
      headers: buildAuthHeaders(token),
    };
    const {status, bodyText} = await services.files
      .uploadFile(request, file, options)
      .catch(rejectAsUnreachable);
    const body = await parseResponseBody(bodyText);
    if (status >= 400) {
      throw dispatch(handleErrorResponse(status, body, token));
    }
    return body as RouteResponse<Route>;
  };
}

function sanitizeFileName(fileName: string): string {
  return Array.from(fileName.replace(/[\\/:*?"<>|#%\s]+/g, ' ').trim())
    .slice(-80)
    .join('');
}

export type DownloadRoute = Pick<RouteDefinition, 'path'> & {responseType: string};

/** Saves the response of a route that declares `responseType` as a temporary file. Rejects with an `ApiError`. */
export function downloadFile(
  route: DownloadRoute,
  urlArguments: UrlArguments,
  fileName: string,
): AppThunk<Promise<LocalFile>> {
  return async (dispatch, getState, {services}) => {
    const token = getState().auth.authSession?.token;
    const name = sanitizeFileName(fileName);
    const request = {
      url: services.serverUrl + buildRoutePath(route, urlArguments),
      headers: buildAuthHeaders(token),
    };
    const result = await services.files.downloadFile(request, name).catch(rejectAsUnreachable);
    if ('status' in result) {
      throw dispatch(handleErrorResponse(result.status, await parseResponseBody(result.bodyText), token));
    }
    return {uri: result.uri, name, mimeType: route.responseType};
  };
}

/** Opens `file` in the app for its type, or in the share sheet when there is none. */
export function openLocalFile(file: LocalFile): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services: {files}}) => {
    if (!(await files.openFile(file))) {
      await files.shareFile(file);
    }
  };
}
