/** Generates the app's endpoints and types, and the staff types of dev/, from server/openapi.json. */
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const SCHEMA_FILE = 'build/openapi-with-frames.json';

function createContentReference(schemaName: string): object {
  const schema = { $ref: `#/components/schemas/${schemaName}` };
  return { description: '', content: { 'application/json': { schema } } };
}

/** The generator emits only schemas that an operation uses, so the socket is described as one. */
function writeSchemaFile(): void {
  // With `readOnly` properties, the generator would emit two types for each response schema.
  const openApi = JSON.parse(
    readFileSync('server/openapi.json', 'utf8'),
    (key, value) => (key === 'readOnly' ? undefined : value),
  );
  openApi.paths['/realtime'] = {
    post: {
      operationId: 'exchange_frames',
      requestBody: createContentReference('ClientFrame'),
      responses: { 200: createContentReference('ServerFrame') },
    },
  };
  mkdirSync('build', { recursive: true });
  writeFileSync(SCHEMA_FILE, JSON.stringify(openApi));
}

async function main(): Promise<void> {
  writeSchemaFile();
  const options = {
    schemaFile: SCHEMA_FILE,
    apiFile: './src/api/baseApi.ts',
    apiImport: 'baseApi',
    encodePathParams: true,
    useUnknown: true,
  };
  await generateEndpoints({
    ...options,
    outputFile: './src/api/generatedApi.ts',
    exportName: 'api',
    filterEndpoints: (_name, { path }) => !path.startsWith('/staff'),
  });
  await generateEndpoints({
    ...options,
    outputFile: './dev/staff/generatedStaffApi.ts',
    exportName: 'staffApi',
    filterEndpoints: (_name, { path }) => path.startsWith('/staff'),
  });
}

main();
