import axios, {type AxiosInstance} from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The client resolves for every status, and rejects only when no response arrives. */
export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: {Accept: 'application/json'},
    transitional: {clarifyTimeoutError: true},
    validateStatus: () => true,
  });
}

export function buildAuthHeaders(token: string | undefined): Record<string, string> {
  return token ? {Authorization: `Bearer ${token}`} : {};
}
