import {writeFileSync} from 'node:fs';
import {renderOpenApiDocument} from './openApiDocument';

writeFileSync('docs/openapi.json', renderOpenApiDocument());
