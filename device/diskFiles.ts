import { FileMode, type Directory, type File } from 'expo-file-system';
import { DAY_MS } from '../records/time';
import { pourInto, type FileContent } from './fileTypes';

/**
 * Writes a whole file or leaves none. It goes through a handle because on a full disk `File.write`
 * can stop short without an error on Android, and crashes the app when it appends on iOS.
 */
export async function writeWholeFile(file: File, content: FileContent): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  try {
    const handle = file.open(FileMode.WriteOnly);
    try {
      await pourInto(async (bytes) => handle.writeBytes(bytes), content);
    } finally {
      handle.close();
    }
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Clears a cache folder of what is over a day old. Newer files may still be in use, here or in another app. */
export function removeStale(folder: Directory): void {
  if (!folder.exists) return;
  for (const entry of folder.list()) {
    if ((entry.info().modificationTime ?? 0) < Date.now() - DAY_MS) entry.delete();
  }
}
