import { chunks } from './chunks';

/** Hears how far a job is, from 0 to 1. The job waits for it, so that the screen can draw, and stops if it fails. */
export type OnProgress = (fraction: number) => Promise<void>;

/** Counts steps towards a known total. */
export function progressOver(total: number, onProgress?: OnProgress): (steps: number) => Promise<void> {
  let done = 0;
  return async (steps) => onProgress?.(Math.min(1, (done += steps) / (total || 1)));
}

/** Works through `items` a slice at a time, and reports after each. */
export async function inSlices<T>(
  items: readonly T[],
  size: number,
  onProgress: OnProgress,
  work: (slice: T[]) => void | Promise<void>,
): Promise<void> {
  const advance = progressOver(items.length, onProgress);
  for (const slice of chunks(items, size)) {
    await work(slice);
    await advance(slice.length);
  }
}
