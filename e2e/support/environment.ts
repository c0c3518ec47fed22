import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const HOST = '127.0.0.1';
export const API_PORT = Number(process.env.E2E_PORT || 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://${HOST}:${API_PORT}`;
export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;

/** Each run resets this database, so its name always differs from the one in DATABASE_URL. */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///todoku_dev');
  url.pathname = `/${url.pathname.slice(1)}_e2e_${API_PORT}`;
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(),
  // On a shared broker, the dev worker would take this run's scans.
  BROKER_URL: '',
  // The expected values are those of the built-in extractor.
  VISION_MODEL_URL: '',
};

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
