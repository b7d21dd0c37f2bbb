import { DAY_MS } from '../records/time';
import { addWatch, button, choose, expect, openApp, openTab, tap, text } from './app';
import { expectHeard, test } from './microphone';
import { addReading } from './readings';

test('draws the README’s pictures from the running app', async ({ page, microphone }) => {
  const shoot = (name) => page.screenshot({ path: `docs/screenshots/${name}.png` });
  microphone.plays({
    seconds: 90,
    beatRateBph: 21600,
    rateSecPerDay: 4.2,
    beatErrorMs: 0.4,
    amplitudeDeg: 278,
    snrDb: 20,
  });
  await openApp(page);
  for (const [name, Movement] of [
    ['Field watch', 'Hand-wound, 17 jewels'],
    ['Pocket watch', 'Swiss lever, 1924'],
  ]) {
    await addWatch(page, name, { Movement });
    await tap(page, 'Back');
  }
  await addWatch(page, 'Diver', { Movement: 'Automatic, 24 jewels' });
  await tap(page, 'Edit');
  await choose(page, '21,600');
  await tap(page, 'Save');

  await tap(page, 'Timegrapher');
  await tap(page, 'Start');
  await expectHeard(text(page, 'Signal: good')).toBeVisible();
  await shoot('timegrapher');
  await tap(page, 'Back');
  await tap(page, 'Discard');

  const today = Math.floor(Date.now() / 1000) * 1000;
  for (const [day, offsetSec] of [0, 3, 8, 11, 17, 20, 25].entries())
    await addReading(page, today + (day - 6) * DAY_MS, offsetSec, { position: 'On the wrist' });
  await expect(text(page, /7 readings/)).toBeVisible();
  await shoot('watch');

  await page.emulateMedia({ colorScheme: 'dark' });
  await tap(page, 'Position rates');
  await expect(button(page, 'Close')).toBeVisible();
  await shoot('paywall');
  await tap(page, 'Close');
  await openTab(page, 'Collection');
  await expect(button(page, /Diver/)).toBeVisible();
  await shoot('collection');
});
