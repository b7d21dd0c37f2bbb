import { StorageInUseError } from '../utils/failures';

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE_MS = 2000;
const TOUCH_MS = 60_000;
let claimed = false;

async function touchStorage(): Promise<void> {
  await (await navigator.storage.getDirectory()).getFileHandle('in-use', { create: true });
}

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
  // In a private window, Chromium loses track of the files after ten idle minutes, and the next write fails.
  setInterval(() => void touchStorage().catch(console.warn), TOUCH_MS);
}
