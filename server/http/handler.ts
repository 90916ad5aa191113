import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {User} from '../../domain/api/accounts';
import type {RouteDefinition, RouteParams, RouteResponse} from '../../domain/api/route';
import type {AppContext} from '../context';
import type {AccessGrant} from './authorization';
import type {IdempotencyKey} from './idempotency';
import type {UploadedFile} from './upload';

/** A request after authentication, validation and authorization, typed by its route declaration. */
interface HandlerInput<Route extends RouteDefinition> {
  context: AppContext;
  user: Route['access']['kind'] extends 'authenticated' | 'role' ? User : User | null;
  grant: Route['access']['kind'] extends 'role' ? AccessGrant : undefined;
  params: RouteParams<Route>;
  query: Route extends {query: infer Schema} ? z.output<Schema> : undefined;
  body: Route extends {body: infer Schema} ? z.output<Schema> : undefined;
  file: Route extends {upload: object} ? UploadedFile : undefined;
  idempotencyKey: IdempotencyKey | null;
  request: Request;
  response: Response;
}

export interface RouteHandler {
  route: RouteDefinition;
  handle(input: Record<keyof HandlerInput<RouteDefinition>, unknown>): unknown;
}

export function handleRoute<Route extends RouteDefinition>(
  route: Route,
  handle: (input: HandlerInput<Route>) => RouteResponse<Route> | Promise<RouteResponse<Route>>,
): RouteHandler {
  return {route, handle: input => handle(input as HandlerInput<Route>)};
}

export function readBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
