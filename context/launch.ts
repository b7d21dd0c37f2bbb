import { clearCheckedBackup } from '../backup/check';
import { sweepPhotoFiles } from '../db/photos';
import type { Store } from '../db/store';
import { photoFiles } from '../device/photoFiles';
import { openAppStore } from './appStore';
import { reportFailure } from './dialogs';
import { refreshSettings } from './settings';
import { startMembership } from './membership';
import { startReminders } from './startReminders';
import { startSync } from './startSync';
import { queryClient } from './useRecords';

let launched = false;

/** Frees space, before sync writes any photo. It is not worth a dialog if it fails: the next launch tries again. */
async function tidyUp(store: Store): Promise<void> {
  await clearCheckedBackup({ store, files: photoFiles }).catch(console.warn);
  await sweepPhotoFiles(store, photoFiles).catch(console.warn);
}

/** Everything that the first screen needs. If it fails, it can be called again. */
export async function launch(): Promise<void> {
  if (launched) return;
  const store = await openAppStore();
  await refreshSettings();
  await startMembership();
  launched = true;

  store.subscribe((changed) => {
    if (changed.has('records')) void queryClient.invalidateQueries();
    if (changed.has('settings')) refreshSettings().catch(reportFailure);
  });
  tidyUp(store).then(startSync).catch(reportFailure);
  startReminders().catch(reportFailure);
}
