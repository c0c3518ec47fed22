import type { AppConfig } from '../src/platform';

export const DEV_API_PORT = 8000;

export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}
