import { listAllPhotos } from '../db/backupRows';
import { notePhotoFile, photoPath, type PhotoFiles } from '../db/photos';
import type { Transaction } from '../db/transaction';

/**
 * Queues the upload of each photo that has its file here and has just come back, or had no file before.
 * Its key proves nothing: it may be another account's, or the server may have dropped the picture.
 */
export async function linkPhotos(
  tx: Transaction,
  files: PhotoFiles,
  revived: ReadonlySet<string>,
): Promise<void> {
  const present = new Set(await files.list());
  for (const { id, localPath } of await listAllPhotos(tx)) {
    if (present.has(photoPath(id)) && (localPath === null || revived.has(id)))
      await notePhotoFile(tx, id, 'pending');
  }
}
