import type {AuthSession, User} from '../../domain/api/accounts';
import {
  buildRoutePath,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
  type UrlArguments,
} from '../../domain/api/route';

/** Calls the server over HTTP, for the seed, the dev panel, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves for every status. `body` is parsed JSON, or bytes for any other media type. */
  async send(method: string, path: string, requestBody?: unknown, headers?: Record<string, string>) {
    const isForm = requestBody instanceof FormData;
    const response = await fetch(this.serverUrl + path, {
      method: method.toUpperCase(),
      redirect: 'manual',
      headers: {
        ...(!isForm && {'Content-Type': 'application/json'}),
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
        ...headers,
      },
      body: isForm ? requestBody : JSON.stringify(requestBody),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const body: unknown = isJson ? await response.json() : new Uint8Array(await response.arrayBuffer());
    return {status: response.status, headers: response.headers, body};
  }

  /** Returns the body, and rejects for a status of 400 or more. */
  async request<Body>(method: string, path: string, requestBody?: unknown): Promise<Body> {
    const {status, body} = await this.send(method, path, requestBody);
    if (status >= 400) {
      throw new Error(
        `request failed: method=${method} path=${path} status=${status} body=${JSON.stringify(body)}`,
      );
    }
    return body as Body;
  }

  get<Body>(path: string): Promise<Body> {
    return this.request('get', path);
  }

  post<Body>(path: string, requestBody?: unknown): Promise<Body> {
    return this.request('post', path, requestBody);
  }

  callRoute<Route extends RouteDefinition>(
    route: Route,
    request: RouteRequest<Route>,
  ): Promise<RouteResponse<Route>> {
    const {body, ...urlArguments} = request as UrlArguments & {body?: unknown};
    return this.request(route.method, buildRoutePath(route, urlArguments), body);
  }

  /** Creates the user if needed, and returns a client that acts as them. */
  async signIn({email, name}: {email: string; name: string}): Promise<UserClient> {
    const {token, user} = await this.post<AuthSession>('/dev/auth-sessions', {email, name});
    return Object.assign(new ApiClient(this.serverUrl, token), {user});
  }
}

export type UserClient = ApiClient & {user: User};
