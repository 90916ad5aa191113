import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {renderOpenApiDocument} from '../../dev/tools/openApiDocument';

test('docs/openapi.json equals the output of `npm run openapi`', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(JSON.parse(renderOpenApiDocument()));
});
