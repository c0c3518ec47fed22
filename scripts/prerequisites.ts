import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { PYTHON_PATH } from './paths';

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

function hasServerPackages(): boolean {
  return spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status === 0;
}

/** Resolves to one line that names the first missing prerequisite, or to null. */
export async function findMissingPrerequisite(
  ports: Record<string, number>,
): Promise<string | null> {
  if (!hasServerPackages()) {
    return "The server's packages are missing: create server/.venv with the command in README.md.";
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      return `Port ${port} (${name}) is in use: stop the process that listens on it.`;
    }
  }
  return null;
}
