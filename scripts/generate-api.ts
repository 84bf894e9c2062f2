// Writes server/openapi.yaml and the app's API types. With --check, fails if either or a migration is stale.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithMessage, ROOT_DIRECTORY, runManagementCommand } from './environment';

const isCheck = process.argv.includes('--check');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gaugewalk-api-'));
const schemaPath = path.join(outputDirectory, 'openapi.yaml');
const typesPath = path.join(outputDirectory, 'schema.d.ts');

runManagementCommand(['spectacular', '--file', schemaPath, '--validate', '--fail-on-warn']);
execFileSync('openapi-typescript', [schemaPath, '--output', typesPath, '--default-non-nullable=false']);

const generatedFiles = { 'server/openapi.yaml': schemaPath, 'src/lib/api/schema.d.ts': typesPath };
for (const [name, generatedPath] of Object.entries(generatedFiles)) {
  const committedPath = path.join(ROOT_DIRECTORY, name);
  if (!isCheck) copyFileSync(generatedPath, committedPath);
  else if (!readFileSync(committedPath).equals(readFileSync(generatedPath))) {
    exitWithMessage(`${name} is stale: run \`npm run generate:api\`.`);
  }
}
