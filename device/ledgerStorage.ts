import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { LedgerStorage } from '../billing/sandbox/ledger';

const KEY = 'sandbox-ledger';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** The iOS keychain outlives an uninstall. Android keeps nothing of an app whose storage is cleared. */
export const ledgerStorage: LedgerStorage = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (json) => setItemAsync(KEY, json, OPTIONS),
};
