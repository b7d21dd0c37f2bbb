import type { LedgerStorage } from '../billing/sandbox/ledger';

const KEY = 'sandbox-ledger';

/** Apart from the database and the photos, which the browser keeps in other stores. */
export const ledgerStorage: LedgerStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (json) => localStorage.setItem(KEY, json),
};
