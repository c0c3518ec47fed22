const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// The server's virtual environment and dev data hold tens of thousands of files.
const SERVER_DATA_PATTERN = /[\\/]server[\\/]\.[\w-]+([\\/]|$)/;

/** `projectRoot` is the directory whose package.json names the entry point. */
function createMetroConfig(projectRoot) {
  // Expo's defaults, plus the debug IDs that tie a bundle to its source map.
  const config = getSentryExpoConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.blockList.push(SERVER_DATA_PATTERN);
  return config;
}

module.exports = { createMetroConfig };
