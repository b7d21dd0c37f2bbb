import type { SecretStore } from '../sync/credentials';

const KEY = 'sync.credentials';

/** A browser has no keychain. Only pages of the app's own origin can read this. */
export const secrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  remove: async () => localStorage.removeItem(KEY),
};
