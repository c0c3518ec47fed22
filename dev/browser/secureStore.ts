import type { SecureStore } from '../../src/platform';

const STORAGE_KEY = 'todoku.dev.sessionToken';

export const secureStore: SecureStore = {
  getSessionToken: async () => localStorage.getItem(STORAGE_KEY),
  setSessionToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearSessionToken: async () => localStorage.removeItem(STORAGE_KEY),
};
