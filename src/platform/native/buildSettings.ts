import type { AppConfig } from '../appConfig';

// The bundler replaces each literal `process.env.EXPO_PUBLIC_*` with its value,
// and metro.config.js fails the build when an address is missing.
declare const process: {
  env: {
    EXPO_PUBLIC_API_URL: string;
    EXPO_PUBLIC_TERMS_URL: string;
    EXPO_PUBLIC_PRIVACY_URL: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  };
};

export function readAppConfig(): AppConfig {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, ''),
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  };
}

export function readSentryDsn(): string | undefined {
  return process.env.EXPO_PUBLIC_SENTRY_DSN;
}
