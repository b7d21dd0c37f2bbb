import { useState } from 'react';
import type { OnProgress } from '../documents/progress';

/** The longest that a job keeps the screen waiting, as far as its slices allow. */
const TURN_MS = 50;

/** Runs a long job in turns with the screen. The fraction is null while none is running. */
export function useProgress() {
  const [fraction, setFraction] = useState<number | null>(null);

  async function run<T>(job: (onProgress: OnProgress) => Promise<T>): Promise<T> {
    let turnStart = performance.now();
    setFraction(0);
    try {
      return await job(async (done) => {
        if (performance.now() - turnStart < TURN_MS) return;
        setFraction(done);
        await new Promise((resume) => setTimeout(resume));
        turnStart = performance.now();
      });
    } finally {
      setFraction(null);
    }
  }

  return [fraction, run] as const;
}
