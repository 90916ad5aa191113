import {expect, test} from 'vitest';
import {ACCESS_TABLE} from '../support/accessTable';
import {startTestServer} from '../support/apiServer';
import {createRouteScenario, declaredRoutes} from '../support/routeScenario';
import {buildInputSample} from '../support/schemaSamples';

const {api, queryDatabase} = await startTestServer();
const {callers, createEntitySet} = await createRouteScenario(api);
const unmodifiedEntitySet = createEntitySet();

const tableEntries = Object.entries(ACCESS_TABLE).flatMap(([allowed, lines]) =>
  lines
    .trim()
    .split(/\s*\n\s*/)
    .map(signature => [signature, allowed]),
);

async function getResponseStatus(route, {token}, entitySet) {
  const response = await fetch(
    api.serverUrl + (await entitySet.buildPath(route, await buildInputSample(route.query, entitySet))),
    {
      method: route.method.toUpperCase(),
      headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
      body: JSON.stringify(await buildInputSample(route.body, entitySet)),
      redirect: 'manual',
    },
  );
  await response.body?.cancel();
  return response.status;
}

test('the access table lists every declared route exactly once', () => {
  expect(tableEntries.map(([signature]) => signature).sort()).toEqual(
    declaredRoutes.map(route => route.signature).sort(),
  );
});

test.each(tableEntries)('%s admits %s', async (signature, allowed) => {
  const route = declaredRoutes.find(candidate => candidate.signature === signature);
  const endsSession = ['DELETE /me', 'DELETE /auth/session'].includes(signature);
  await queryDatabase('DELETE FROM rate_limits');
  const statuses = {};
  for (const [callerName, caller] of Object.entries(callers)) {
    const mayModify =
      route.method !== 'get' && (allowed === 'signedIn' || allowed.split(' ').includes(callerName));
    const client = endsSession && caller.token ? await api.createUser() : caller;
    statuses[callerName] = await getResponseStatus(
      route,
      client,
      mayModify ? createEntitySet() : unmodifiedEntitySet,
    );
  }

  const listCallers = isMatch => Object.keys(statuses).filter(callerName => isMatch(statuses[callerName]));
  expect(listCallers(status => status >= 500)).toEqual([]);
  if (allowed === 'anyone') {
    expect(listCallers(status => status === 401 || status === 403)).toEqual([]);
  } else if (allowed === 'credential') {
    expect(listCallers(status => status !== statuses.anonymous || status === 200)).toEqual([]);
  } else if (allowed === 'signedIn') {
    expect(listCallers(status => status === 401)).toEqual(['anonymous']);
  } else {
    expect(listCallers(status => ![401, 403, 404].includes(status)).join(' ')).toBe(allowed);
  }
});
