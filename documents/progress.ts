import { chunks } from '../utils/chunks';

/** Hears how far a job is, from 0 to 1. The job waits for it, which gives the screen its turn to draw. */
export type OnProgress = (fraction: number) => Promise<void>;

/** Works through `items` a slice at a time, and reports after each. */
export async function inSlices<T>(
  items: readonly T[],
  size: number,
  onProgress: OnProgress,
  work: (slice: T[]) => void | Promise<void>,
): Promise<void> {
  const slices = chunks(items, size);
  for (const [index, slice] of slices.entries()) {
    await work(slice);
    await onProgress((index + 1) / slices.length);
  }
}
