import { readFile } from 'node:fs/promises';
import { openSettings, pickFiles, tap } from './app';

/** Makes a backup from Settings, and returns the downloaded file's bytes. */
export async function downloadBackup(page) {
  await openSettings(page);
  const download = page.waitForEvent('download');
  await tap(page, 'Back up');
  return readFile(await (await download).path());
}

/** Taps the button that opens the file picker, and picks a file with this content. */
export async function pickBackup(page, content, button = 'Restore') {
  await pickFiles(page, button, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

/** The live records and the pictures of a backup, in a fixed order. */
export function contentsOf(file) {
  const { records, photos } = JSON.parse(file);
  const byId = (a, b) => a.id.localeCompare(b.id);
  return { records: records.filter(({ deleted }) => !deleted).sort(byId), photos: photos.sort(byId) };
}
