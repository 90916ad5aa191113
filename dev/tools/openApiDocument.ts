import {z} from 'zod';
import {routesByArea} from '../../domain/api';
import type {AccessRule} from '../../domain/api/access';
import {errorResponseSchema} from '../../domain/api/primitives';
import type {RouteDefinition} from '../../domain/api/route';

function convertSchema(schema: z.ZodType, io: 'input' | 'output') {
  const jsonSchema = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override({jsonSchema: node}) {
      // Drops what a format or the integer type already implies.
      node.pattern = node.format ? undefined : node.pattern;
      node.minimum = node.minimum === Number.MIN_SAFE_INTEGER ? undefined : node.minimum;
      node.maximum = node.maximum === Number.MAX_SAFE_INTEGER ? undefined : node.maximum;
    },
  });
  return {...jsonSchema, $schema: undefined};
}

function describeAccess(access: AccessRule): string {
  switch (access.kind) {
    case 'public':
      return 'Anyone';
    case 'authenticated':
      return 'Any signed-in user';
    case 'credential':
      return access.description;
    case 'role':
      return [
        ...access.roles,
        ...(access.allowsResourceOwner ? [`the user whose ${access.resource} it is`] : []),
      ].join(', ');
  }
}

function describeRequestBody({body, bodyEncoding, upload}: RouteDefinition) {
  if (upload) {
    const file = {type: 'string', format: 'binary', maxLength: upload.maxBytes};
    return {
      content: {'multipart/form-data': {schema: {type: 'object', required: ['file'], properties: {file}}}},
    };
  }
  const mediaType = bodyEncoding === 'form' ? 'application/x-www-form-urlencoded' : 'application/json';
  return body && {content: {[mediaType]: {schema: convertSchema(body, 'input')}}};
}

function describeSuccess({response, responseType}: RouteDefinition) {
  if (responseType === 'redirect') {
    return {'3XX': {description: 'Redirect'}};
  }
  if (!response && !responseType) {
    return {204: {description: 'Done'}};
  }
  return {
    200: {
      description: 'OK',
      content: {
        [responseType ?? 'application/json']: {schema: response && convertSchema(response, 'output')},
      },
    },
  };
}

function describeParameters({path, query, idempotent}: RouteDefinition) {
  const querySchema = query && convertSchema(query, 'input');
  return [
    ...Array.from(path.matchAll(/:(\w+)/g), ([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: {type: 'string'},
    })),
    ...Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: querySchema?.required?.includes(name),
      schema,
    })),
    ...(idempotent ? [{name: 'Idempotency-Key', in: 'header', schema: {type: 'string'}}] : []),
  ];
}

/** The OpenAPI document of every declared route, as JSON with one path per line. */
export function renderOpenApiDocument(): string {
  const paths: Record<string, Record<string, object>> = {};
  for (const [area, routes] of Object.entries(routesByArea)) {
    for (const [operationName, route] of Object.entries(routes)) {
      (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = {
        operationId: `${area}.${operationName}`,
        summary: route.summary,
        description: `Access: ${describeAccess(route.access)}`,
        tags: [area],
        security: route.access.kind === 'authenticated' || route.access.kind === 'role' ? [{bearer: []}] : [],
        parameters: describeParameters(route),
        requestBody: describeRequestBody(route),
        responses: {...describeSuccess(route), default: {$ref: '#/components/responses/Error'}},
      };
    }
  }
  const components = {
    securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
    responses: {
      Error: {
        description: 'Error',
        content: {'application/json': {schema: convertSchema(errorResponseSchema, 'output')}},
      },
    },
  };
  const pathLines = Object.keys(paths)
    .sort()
    .map(path => `    "${path}": ${JSON.stringify(paths[path])}`);
  return `{
  "openapi": "3.1.0",
  "info": {"title": "Turnout", "version": "1"},
  "components": ${JSON.stringify(components)},
  "paths": {\n${pathLines.join(',\n')}\n  }\n}\n`;
}
