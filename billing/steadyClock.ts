import { z } from 'zod';
import { DAY_MS } from '../records/time';

/** A step forward of more than this, between two looks at the clock, may be a wrongly set date. */
export const LEAP_MS = 120 * DAY_MS;
/** A leap was real once the clock has been seen running on from it for this long. */
export const SETTLE_MS = 7 * DAY_MS;

export const steadyClockShape = z.object({
  now: z.number(),
  leap: z.object({ from: z.number(), to: z.number() }).nullable(),
});

/**
 * The device's time, for judging expiry. It does not follow the device's clock back, except to take back a
 * recent leap, and then never to before the leap began.
 */
export type SteadyClock = z.infer<typeof steadyClockShape>;

export const startClock = (deviceNow: number): SteadyClock => ({ now: deviceNow, leap: null });

export function readClock({ now, leap }: SteadyClock, deviceNow: number): SteadyClock {
  if (leap && leap.to - deviceNow > LEAP_MS / 2) return startClock(Math.max(deviceNow, leap.from));
  if (deviceNow <= now) return { now, leap };
  if (deviceNow - now > LEAP_MS) return { now: deviceNow, leap: { from: leap?.from ?? now, to: deviceNow } };
  return { now: deviceNow, leap: leap && deviceNow - leap.to < SETTLE_MS ? leap : null };
}
