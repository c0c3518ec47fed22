/** Writes the server's OpenAPI file and the app's types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypeScript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(ROOT_DIRECTORY, 'src/api/schema.ts');
const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

function exportOpenApi(): string {
  return execFileSync(PYTHON_PATH, ['-m', 'todoku', 'openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
}

async function generateTypes(openApiJson: string): Promise<string> {
  const syntaxTree = await openapiTypeScript(JSON.parse(openApiJson), {
    // A request field with a default stays optional.
    defaultNonNullable: false,
  });
  return format(TYPES_HEADER + astToString(syntaxTree), {
    ...(await resolveConfig(TYPES_PATH)),
    filepath: TYPES_PATH,
  });
}

function checkFile(filePath: string, expected: string): void {
  if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== expected) {
    const relativePath = path.relative(ROOT_DIRECTORY, filePath);
    console.error(`${relativePath} is stale: run "npm run generate:api".`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const handleFile = values.check ? checkFile : writeFileSync;

  const openApiJson = exportOpenApi();
  handleFile(OPENAPI_PATH, openApiJson);
  handleFile(TYPES_PATH, await generateTypes(openApiJson));
}

main();
