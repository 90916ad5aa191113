import {expect, test} from 'vitest';
import {startTestServer} from '../support/apiServer';
import {buildFileForm} from '../support/programFactories';
import {createRouteScenario, declaredRoutes} from '../support/routeScenario';
import {buildInputSample, generateMalformedVariants} from '../support/schemaSamples';

const {api, queryDatabase} = await startTestServer();
const {callers, createEntitySet} = await createRouteScenario(api);

const MALFORMED_SEGMENTS = [
  'x',
  '%00',
  '%E0%A4%A',
  "'%22",
  '9'.repeat(3000),
  '00000000-0000-4000-8000-000000000000',
];

async function listMalformedRequests(route) {
  const entitySet = createEntitySet();
  const query = await buildInputSample(route.query, entitySet);
  const body = await buildInputSample(route.body, entitySet);
  const path = query || body || route.upload ? await entitySet.buildPath(route) : '';
  const encodeFields = fields =>
    new URLSearchParams(
      Object.entries(fields ?? {}).map(([name, value]) => [name, String(value).slice(0, 3000)]),
    );
  const encodeBody = value => (route.bodyEncoding === 'form' ? encodeFields(value) : JSON.stringify(value));
  return [
    ...(route.path.includes(':')
      ? MALFORMED_SEGMENTS.map(segment => ({
          path: route.path.replace(/:\w+/g, segment),
          body: body && encodeBody(body),
        }))
      : []),
    ...(query
      ? Array.from(generateMalformedVariants(query), variant => ({path: `${path}?${encodeFields(variant)}`}))
      : []),
    ...(body
      ? [...Array.from(generateMalformedVariants(body), encodeBody), '{"truncated":', encodeBody(body)].map(
          variant => ({path, body: variant}),
        )
      : []),
    ...(route.upload
      ? [
          '{}',
          new FormData(),
          ...['', '\0\0\0', '%PDF-'].map(content => buildFileForm(content, 'file.csv')),
        ].map(variant => ({
          path,
          body: variant,
        }))
      : []),
  ];
}

const routesWithInput = declaredRoutes.filter(
  route => route.path.includes(':') || route.query || route.body || route.upload,
);

test.each(routesWithInput.map(route => [route.signature, route]))(
  '%s answers malformed input without a 5xx',
  async (_signature, route) => {
    const {token} = callers[route.access.roles?.[0] ?? 'self'];
    await queryDatabase('DELETE FROM rate_limits');
    const requests = await listMalformedRequests(route);
    const failures = await Promise.all(
      requests.map(async ({path, body}) => {
        const headers = {
          Authorization: `Bearer ${token}`,
          ...(typeof body === 'string' && {'Content-Type': 'application/json'}),
        };
        const response = await fetch(api.serverUrl + path, {
          method: route.method.toUpperCase(),
          headers,
          body,
          redirect: 'manual',
        });
        await response.body?.cancel();
        return response.status >= 500 ? `${path.slice(0, 200)} ${String(body).slice(0, 400)}` : [];
      }),
    );
    expect(requests).not.toEqual([]);
    expect(failures.flat().slice(0, 3)).toEqual([]);
  },
);
