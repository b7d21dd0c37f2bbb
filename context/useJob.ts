import { useCallback, useEffect, useRef, useState } from 'react';
import type { OnProgress } from '../backup/job';
import type { TranslationKey } from '../utils/translate';

export interface JobStatus {
  label: TranslationKey;
  fraction: number;
}

/** Starts a step of a job, and returns the way to report on it. Both throw once the job is cancelled. */
export type StartStep = (label: TranslationKey) => OnProgress;

class Cancelled extends Error {}

/** Long work with a progress bar. Cancelling it, or leaving the screen, stops it at its next report. */
export function useJob() {
  const [status, setStatus] = useState<JobStatus | null>(null);
  const current = useRef<object | null>(null);

  const cancel = useCallback(() => {
    current.current = null;
    setStatus(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async (work: (step: StartStep) => Promise<void>): Promise<void> => {
      const job = (current.current = {});
      const step: StartStep = (label) => {
        let percent = -1;
        const report = (fraction: number) => {
          if (current.current !== job) throw new Cancelled();
          if (percent !== (percent = Math.round(100 * fraction))) setStatus({ label, fraction });
        };
        report(0);
        return report;
      };
      try {
        await work(step);
      } catch (error) {
        if (!(error instanceof Cancelled)) throw error;
      } finally {
        if (current.current === job) cancel();
      }
    },
    [cancel],
  );

  return { status, run, cancel };
}
