import { photoPath, type PhotoFiles } from '../db/photos';

/** A checked backup's photos wait in the photo folder under names that no record refers to. */
const SUFFIX = '.incoming';
const waitingPath = (id: string) => photoPath(id) + SUFFIX;

/**
 * Sets a photo aside if this device lacks its file, or has only the start of it, and says whether it did.
 * A photo's picture never changes, so a file that is here otherwise stays as it is.
 */
export async function setPhotoAside(files: PhotoFiles, id: string, bytes: Uint8Array): Promise<boolean> {
  const here = await files.read(photoPath(id));
  const needed = !here || (here.length < bytes.length && here.every((byte, i) => byte === bytes[i]));
  if (needed) await files.write(waitingPath(id), bytes);
  return needed;
}

/** Safe to repeat after a restore that failed halfway. */
export async function putPhotoInPlace(files: PhotoFiles, id: string): Promise<void> {
  const bytes = await files.read(waitingPath(id));
  if (!bytes) return;
  await files.write(photoPath(id), bytes);
  await files.remove(waitingPath(id));
}

export async function clearWaitingPhotos(files: PhotoFiles): Promise<void> {
  for (const path of await files.list()) if (path.endsWith(SUFFIX)) await files.remove(path);
}
