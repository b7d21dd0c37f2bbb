import type { PhotoFiles } from '../db/photos';
import type { Store } from '../db/store';

/** Where a device keeps its collection. */
export interface Device {
  store: Store;
  files: PhotoFiles;
}

/** Hears how much of a job is done, from 0 to 1. The job waits for it. If it fails, the job has changed nothing. */
export type OnProgress = (fraction: number) => Promise<void>;

/** Records that are held in memory at once. */
export const PAGE_SIZE = 1000;

/** Counts steps towards a known total. */
export function progressOver(total: number, onProgress?: OnProgress): (steps: number) => Promise<void> {
  let done = 0;
  return async (steps) => onProgress?.(Math.min(1, (done += steps) / (total || 1)));
}
