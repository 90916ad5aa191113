import express, {Router, type Request, type RequestHandler} from 'express';
import {routesByArea} from '../../domain/api';
import type {User} from '../../domain/api/accounts';
import type {RouteDefinition} from '../../domain/api/route';
import {MAX_JSON_BODY_BYTES} from '../../domain/limits';
import type {AppContext} from '../context';
import {authorizeAccess, type AccessGrant, type ResourceScopeQuery} from './authorization';
import {UnauthenticatedError} from './errors';
import {readBearerToken, type RouteHandler} from './handler';
import {readIdempotencyKey} from './idempotency';
import {consumeRateLimit} from './rateLimit';
import {deleteUpload, receiveUpload} from './upload';
import {parseInput, parsePathParams} from './validation';

interface RouterOptions {
  context: AppContext;
  handlers: readonly RouteHandler[];
  resources: Record<string, ResourceScopeQuery>;
  authenticateToken(token: string): Promise<User | undefined>;
}

const BODY_PARSERS = {
  json: express.json({limit: MAX_JSON_BODY_BYTES}),
  form: express.urlencoded({limit: MAX_JSON_BODY_BYTES}),
  raw: express.raw({limit: MAX_JSON_BODY_BYTES, type: () => true}),
};

async function authenticateRequest(
  options: RouterOptions,
  {access}: RouteDefinition,
  request: Request,
): Promise<User | null> {
  const token = readBearerToken(request);
  if (access.kind === 'credential' || (access.kind === 'public' && !token)) {
    return null;
  }
  const user = token && (await options.authenticateToken(token));
  if (!user) {
    throw new UnauthenticatedError();
  }
  return user;
}

type Authorizer = (userId: string, fields: Record<string, unknown>) => Promise<AccessGrant>;

function createAuthorizer(
  {context, resources}: RouterOptions,
  {access, path}: RouteDefinition,
): Authorizer | undefined {
  if (access.kind !== 'role') {
    return undefined;
  }
  const buildScopeQuery = resources[access.resource];
  if (!buildScopeQuery) {
    throw new Error(`no module registers the resource: resource=${access.resource} path=${path}`);
  }
  return (userId, fields) =>
    authorizeAccess(context.db, access, buildScopeQuery(String(fields[access.idField])), userId);
}

function createRequestHandler(options: RouterOptions, {route, handle}: RouteHandler): RequestHandler {
  const {context} = options;
  const authorize = createAuthorizer(options, route);
  return async (request, response) => {
    const user = await authenticateRequest(options, route, request);
    if (route.rateLimit) {
      await consumeRateLimit(
        context,
        `${route.method} ${route.path} ${user?.id ?? request.ip}`,
        route.rateLimit,
      );
    }
    const params = parsePathParams(request.params);
    const parseBody = () => route.body && parseInput(route.body, request.body ?? {});
    // A resource in the path is authorized before validation, so that outsiders learn nothing from 422s.
    const isResourceInBody = route.access.kind === 'role' && !(route.access.idField in params);
    const resourceBody = isResourceInBody ? (parseBody() as Record<string, unknown>) : undefined;
    const grant = user && authorize ? await authorize(user.id, resourceBody ?? params) : undefined;
    const body = resourceBody ?? parseBody();
    const query = route.query && parseInput(route.query, request.query);
    const idempotencyKey = route.idempotent && user ? readIdempotencyKey(request, route, user.id) : null;
    const file = route.upload && (await receiveUpload(request, response, route.upload.maxBytes));
    response.setHeader('Cache-Control', 'no-store');
    try {
      const result = await handle({
        context,
        user,
        grant,
        params,
        query,
        body,
        file,
        idempotencyKey,
        request,
        response,
      });
      if (route.responseType || response.headersSent) {
        return;
      }
      if (route.response) {
        response.json(result);
      } else {
        response.status(204).end();
      }
    } finally {
      if (file) {
        await deleteUpload(file);
      }
    }
  };
}

function assertHandlersMatchDeclarations(handlers: readonly RouteHandler[]): void {
  const declaredRoutes = Object.values(routesByArea).flatMap(routes => Object.values(routes));
  const handledRoutes = handlers.map(({route}) => route);
  const unmatchedRoute = [...declaredRoutes, ...handledRoutes].find(
    route => !declaredRoutes.includes(route) || !handledRoutes.includes(route),
  );
  if (unmatchedRoute) {
    throw new Error(
      `route needs both a handler and an entry in routesByArea: method=${unmatchedRoute.method} path=${unmatchedRoute.path}`,
    );
  }
}

/** Sorts a literal segment before a parameter, so that `/orders/quote` is tried before `/orders/:id`. */
function getRouteSortKey({route}: RouteHandler): string {
  return route.path.replace(/:\w+/g, '~');
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1];
}

/** Express tries routes one by one, so each first path segment gets a router of its own. */
export function createRouter(options: RouterOptions): RequestHandler {
  assertHandlersMatchDeclarations(options.handlers);
  const routers = new Map<string | undefined, Router>();
  const handlers = options.handlers.toSorted((left, right) =>
    getRouteSortKey(left) < getRouteSortKey(right) ? -1 : 1,
  );
  for (const handler of handlers) {
    const {method, path, body, bodyEncoding} = handler.route;
    const parsers = body || bodyEncoding ? [BODY_PARSERS[bodyEncoding ?? 'json']] : [];
    const router = routers.get(getFirstSegment(path)) ?? Router();
    routers.set(
      getFirstSegment(path),
      router[method](path, ...parsers, createRequestHandler(options, handler)),
    );
  }
  return (request, response, next) => {
    const router = routers.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
