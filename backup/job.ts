import type { PhotoFiles } from '../db/photos';
import type { Store } from '../db/store';

/** Where a device keeps its collection. */
export interface Device {
  store: Store;
  files: PhotoFiles;
}

/** Records that are held in memory at once. */
export const PAGE_SIZE = 1000;
