const REQUIRED_URL_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
];

function isHttpsUrl(value) {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

/** Throws unless `env` holds every address that the release entry point reads. */
function checkBuildSettings(env) {
  const invalidSettings = REQUIRED_URL_NAMES.filter(
    name => !isHttpsUrl(env[name]),
  ).map(name => `${name}=${env[name] ?? ''}`);
  if (invalidSettings.length > 0) {
    throw new Error(
      `Build settings must be https:// addresses (see .env.example): ${invalidSettings.join(', ')}`,
    );
  }
}

module.exports = { checkBuildSettings };
