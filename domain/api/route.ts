import type {z} from 'zod';
import type {AccessRule} from './access';

export interface RateLimitRule {
  requestCount: number;
  windowSeconds: number;
}

export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** A parameter named `id` or ending in `Id` must be a UUID; any other is free text. */
  path: string;
  summary: string;
  access: AccessRule;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Defaults to JSON. With `raw`, the handler reads the bytes from `request.body`. */
  bodyEncoding?: 'form' | 'raw';
  /** Accepts one multipart part named `file`, streamed to a temporary file. */
  upload?: {maxBytes: number};
  /** Schema of the JSON response. A route with neither this nor `responseType` answers 204. */
  response?: z.ZodType;
  /** Media type of a response that is not JSON, or `redirect`. The handler writes such a response itself. */
  responseType?: string;
  /** Accepts an `Idempotency-Key` header. */
  idempotent?: boolean;
  /** Counted per user, or per IP address when the caller is not signed in. */
  rateLimit?: RateLimitRule;
}

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

type PathParameterName<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathParameterName<Tail>
    : Rest
  : never;

export type RouteParams<Route extends RouteDefinition> = Record<PathParameterName<Route['path']>, string>;

export type RouteResponse<Route> = Route extends {response: infer Schema} ? z.output<Schema> : void;

/** What a client supplies to call `Route`. */
export type RouteRequest<Route extends RouteDefinition> = ([PathParameterName<Route['path']>] extends [never]
  ? unknown
  : {params: RouteParams<Route>}) &
  (Route extends {query: infer Schema} ? {query?: z.input<Schema>} : unknown) &
  (Route extends {body: infer Schema} ? {body: z.input<Schema>} : unknown);

export interface UrlArguments {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
}

/** Builds the path and query string of a request to `route`. */
export function buildRoutePath(
  route: Pick<RouteDefinition, 'path'>,
  {params = {}, query = {}}: UrlArguments = {},
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const queryString = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
