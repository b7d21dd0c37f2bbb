import { GOOD_SEC, isUnreliable, nominalPeriodSec, SECONDS_PER_DAY, SETTLED_SEC } from './rates';
import type { Reading, Timegrapher, TimegrapherOptions } from './types';

const RATES = [3600, 18000, 19800, 21600, 25200, 28800, 36000];

/** Times each beat where it first crosses a threshold, which is enough for a clean watch. */
export function createTimegrapher({ sampleRate }: TimegrapherOptions): Timegrapher {
  const onsets: number[] = [];
  let count = 0;
  let level = 0.01;
  let previous = 0;
  const heard = () => {
    const bph = 7200 / (onsets[2]! - onsets[0]!);
    return RATES.reduce((a, b) => (Math.abs(a - bph) < Math.abs(b - bph) ? a : b));
  };
  const reading = (): Reading => {
    const elapsedSec = count / sampleRate;
    const base = { restarts: 0, restartCause: null, input: 'fine', elapsedSec } as const;
    const cycles = Math.floor((onsets.length - 1) / 2);
    if (cycles < 4)
      return { ...base, quality: 'none', stage: 'searching', measurement: null, stableSec: 0, live: false };
    const stableSec = onsets[2 * cycles]! - onsets[0]!;
    const rate = ((nominalPeriodSec(heard()) * cycles) / stableSec - 1) * SECONDS_PER_DAY;
    let uneven = 0;
    for (let i = 0; i < 2 * cycles; i += 2) uneven += 2 * onsets[i + 1]! - onsets[i]! - onsets[i + 2]!;
    return {
      ...base,
      quality: stableSec >= GOOD_SEC ? 'good' : 'weak',
      stage: stableSec >= GOOD_SEC ? 'good' : stableSec >= SETTLED_SEC ? 'settled' : 'provisional',
      stableSec,
      live: elapsedSec - onsets.at(-1)! < 2.5,
      measurement: {
        beatRateBph: heard(),
        rateSecPerDay: rate,
        rateUncertaintySecPerDay: 8 / stableSec,
        beatErrorMs: { kind: 'value', value: Math.abs((500 * uneven) / cycles) },
        amplitudeDeg: { kind: 'withheld', reason: 'unclear' },
        unreliable: isUnreliable(rate),
      },
    };
  };
  return {
    push(samples) {
      for (const sample of samples) {
        const size = Math.abs(sample - previous);
        const time = count++ / sampleRate;
        if (size > 8 * level && time > 0.3 && time - (onsets.at(-1) ?? 0) > 0.04) onsets.push(time);
        level += 0.002 * (Math.min(size, 3 * level) - level) + 1e-9;
        previous = sample;
      }
    },
    reading,
    finish: reading,
    shapes: () => null,
    trace: () =>
      onsets.length < 3
        ? []
        : onsets.map((timeSec, i) => ({
            timeSec,
            offsetMs: 1000 * ((i * 3600) / heard() - timeSec + onsets[0]!),
            side: i % 2 ? 'tock' : 'tick',
          })),
  };
}
