/** Generates src/api/generated.ts from server/openapi.json. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const CACHE_DIRECTORY = 'node_modules/.cache/api';
const SCHEMA_PATH = `${CACHE_DIRECTORY}/openapi.json`;

const { webhooks, ...document } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
// The generator emits only types that a path refers to, and socket frames are declared as webhooks.
document.paths['/events/server-frame'] = webhooks.server_frame;
document.paths['/events/client-frame'] = webhooks.client_frame;
mkdirSync(CACHE_DIRECTORY, { recursive: true });
writeFileSync(SCHEMA_PATH, JSON.stringify(document));

generateEndpoints({
  schemaFile: SCHEMA_PATH,
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  encodePathParams: true,
  prettierConfigFile: '.prettierrc.js',
});
