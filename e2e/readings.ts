import { button, choose, expect, field, tap } from './app';

/** Holds the reference time at `instant`: the time call fails, and the device clock stands still. */
export async function setReferenceTime(page, instant) {
  await page.route('**/time', (route) => route.abort());
  await page.clock.setFixedTime(new Date(instant));
}

/** From a watch's detail screen, types a reading of `time` (`h:m:s` on the dial) and taps Save. */
export async function typeReading(page, time, { position } = {}) {
  await tap(page, 'Add manual reading');
  await choose(page, 'Type the time');
  await tap(page, 'Freeze the time');
  const parts = time.split(':');
  for (const [index, label] of ['Hour', 'Minute', 'Second'].entries())
    await field(page, label).fill(parts[index]);
  if (position) await choose(page, position);
  await tap(page, 'Save reading');
}

/** From a watch's detail screen and back to it, adds a reading taken at `instant` with the watch `offsetSec` ahead. */
export async function addReading(page, instant, offsetSec, options = {}) {
  await setReferenceTime(page, instant);
  const dial = await page.evaluate(
    (ms) => new Date(ms).toTimeString().slice(0, 8),
    new Date(instant).getTime() + offsetSec * 1000,
  );
  await typeReading(page, dial, options);
  await expect(button(page, 'Add manual reading')).toBeVisible();
}
