import { clearCheckedBackup } from '../backup/check';
import { sweepPhotoFiles } from '../db/photos';
import { photoFiles } from '../device/photoFiles';
import { openAppStore } from './appStore';
import { reportFailure } from './dialogs';
import { loadSettings } from './settings';
import { startMembership } from './membership';
import { startReminders } from './startReminders';
import { startSync } from './startSync';
import { queryClient } from './useRecords';

let launched = false;

/** Everything that the first screen needs. If it fails, it can be called again. */
export async function launch(): Promise<void> {
  if (launched) return;
  const store = await openAppStore();
  await loadSettings();
  await startMembership();
  launched = true;

  store.subscribe((changed) => {
    if (changed.has('records')) void queryClient.invalidateQueries();
    if (changed.has('settings')) loadSettings().catch(reportFailure);
  });
  // Sync writes photo files, so it waits for the sweep.
  clearCheckedBackup({ store, files: photoFiles })
    .then(() => sweepPhotoFiles(store, photoFiles))
    .catch(reportFailure)
    .then(startSync)
    .catch(reportFailure);
  startReminders().catch(reportFailure);
}
