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

/** The longest that a job keeps the screen waiting, as far as its slices allow. */
const TURN_MS = 50;

/** Passes progress on to `report`, and lets the screen draw whenever the job has had its turn. */
export function inTurns(report: (fraction: number) => void): OnProgress {
  let turnStart = performance.now();
  return async (fraction) => {
    report(fraction);
    if (performance.now() - turnStart < TURN_MS) return;
    await new Promise((resume) => setTimeout(resume));
    turnStart = performance.now();
  };
}
