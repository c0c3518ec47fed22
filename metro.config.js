const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug IDs that tie a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The server's virtual environment holds tens of thousands of files that Metro need not crawl.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`\\${path.sep}\\.venv(\\${path.sep}|$)`),
];

module.exports = config;
