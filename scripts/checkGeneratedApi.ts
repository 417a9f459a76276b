// Fails when the app's generated endpoints differ from server/openapi.json. pytest checks that file against the routes.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import config from '../openapi-codegen.json';

async function main(): Promise<void> {
  // Import paths in the output are relative, so the comparison file needs the same directory.
  const expectedFile = path.join(
    path.dirname(config.outputFile),
    'generated.expected.ts',
  );
  await generateEndpoints({ ...config, outputFile: expectedFile });
  const expectedSource = await readFile(expectedFile, 'utf8');
  await rm(expectedFile);

  if (expectedSource !== (await readFile(config.outputFile, 'utf8'))) {
    console.error(`${config.outputFile} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}

void main();
