const { checkBuildSettings } = require('./scripts/checkBuildSettings');
const { createMetroConfig } = require('./scripts/createMetroConfig');

// Xcode and Gradle bundle through this file, after Expo CLI has loaded .env.
checkBuildSettings(process.env);

module.exports = createMetroConfig(__dirname);
