import type { AppConfig } from '../appConfig';

// The bundler replaces each literal `process.env.EXPO_PUBLIC_*` with its value at build time.
declare const process: { env: Record<string, string | undefined> };

function requireHttpsUrl(name: string, value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(
      `${name}=${value} must be an https:// address; see .env.example`,
    );
  }
  return value;
}

export function readAppConfig(): AppConfig {
  const apiUrl = requireHttpsUrl(
    'EXPO_PUBLIC_API_URL',
    process.env.EXPO_PUBLIC_API_URL,
  );
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    termsUrl: requireHttpsUrl(
      'EXPO_PUBLIC_TERMS_URL',
      process.env.EXPO_PUBLIC_TERMS_URL,
    ),
    privacyUrl: requireHttpsUrl(
      'EXPO_PUBLIC_PRIVACY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_URL,
    ),
  };
}

export function readSentryDsn(): string | undefined {
  return process.env.EXPO_PUBLIC_SENTRY_DSN;
}
