import { StorageInUseError } from '../utils/failures';

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE_MS = 2000;
let claimed = false;

/** Only one tab can have the database open. It holds this lock until it closes. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new StorageInUseError()));
  });
  claimed = true;
  // Otherwise the browser may evict the records when space is short.
  void navigator.storage.persist();
}
