/** Prepares the dev database, then runs the server's processes and both bundlers until Ctrl-C. */
import { spawnSync } from 'node:child_process';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { findMissingPrerequisite } from './prerequisites';

const PORTS = { api: 8000, metro: 8081, preview: 8082 };

// The dev API hands out sign-in codes, so other machines reach it only on request.
const API_HOST = process.env.DEV_API_HOST ?? '127.0.0.1';

function createServerCommand(
  name: string,
  options = '',
): ConcurrentlyCommandInput {
  return {
    name,
    command: `.venv/bin/python -m dev ${name} ${options}`,
    cwd: SERVER_DIRECTORY,
    env: { PYTHONUNBUFFERED: '1' },
  };
}

function createBundlerCommand(
  name: 'metro' | 'preview',
  projectDirectory: string,
): ConcurrentlyCommandInput {
  return {
    name,
    command: `expo start ${projectDirectory} --port ${PORTS[name]}`,
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: '1' },
  };
}

async function main(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite(PORTS);
  if (missingPrerequisite !== null) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) {
    process.exit(1);
  }

  console.log(
    `\nOpen http://localhost:${PORTS.preview} for the browser preview. Ctrl-C stops everything.\n`,
  );
  const { result } = concurrently(
    [
      createServerCommand('api', `--host ${API_HOST} --port ${PORTS.api}`),
      createServerCommand('worker'),
      createServerCommand('beat'),
      createBundlerCommand('metro', 'dev/phone'),
      createBundlerCommand('preview', 'dev/browser'),
    ],
    {
      killOthersOn: ['failure', 'success'],
      padPrefix: true,
      prefixColors: ['auto'],
    },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

main();
