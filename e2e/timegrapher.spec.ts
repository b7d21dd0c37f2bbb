import { expectAccessible } from './access';
import { addWatch, button, choose, expect, field, heading, openApp, openTab, tap, text } from './app';
import { buyOnPaywall, paywall } from './membership';
import { expectHeard, figure, test, valueOf } from './microphone';

/** Longer than any test listens, so that the file never ends under a slow machine. */
const seconds = 90;

async function startOnWatch(page) {
  await openApp(page);
  await addWatch(page, 'Diver');
  await tap(page, 'Timegrapher');
  await tap(page, 'Start');
}

async function startOnTab(page) {
  await openApp(page);
  await openTab(page, 'Timegrapher');
  await tap(page, 'Start');
}

const expectNear = async (page, id, value, within) =>
  expect(Math.abs((await valueOf(page, id)) - value), id).toBeLessThanOrEqual(within);

test('a watch is measured and saved, and then its next position @check-6', async ({ page, microphone }) => {
  microphone.plays({ seconds, rateSecPerDay: 10, beatErrorMs: 0.4, amplitudeDeg: 270 });
  await startOnWatch(page);
  await expectHeard(text(page, 'Signal: good')).toBeVisible();
  for (const part of [
    figure(page, 'rate'),
    figure(page, 'amplitude'),
    page.getByRole('progressbar'),
    page.getByRole('img', { name: /^Paper trace/ }),
    text(page, /^Acoustic results depend on/),
    button(page, 'Stop'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  await tap(page, 'Stop');
  await expectNear(page, 'rate', 10, 0.5);
  await expectNear(page, 'beatError', 0.4, 0.05);
  await expectNear(page, 'amplitude', 270, 10);
  await expect(figure(page, 'beatRate')).toHaveText('28,800');
  await expect(page.getByRole('img', { name: /^Tock: 7\.\d ms from unlock to drop/ })).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Save result');
  await expectAccessible(page);
  await tap(page, 'Save');
  microphone.plays({ seconds, rateSecPerDay: -4, seed: 2 });
  await tap(page, 'Next: Dial down');
  await expectHeard(button(page, 'Save result')).toBeVisible();
  await tap(page, 'Save result');
  await tap(page, 'Save');
  await tap(page, 'Timegrapher results');
  await expect(text(page, /^Dial down · −[34]\.\d s\/day$/)).toBeVisible();
  await expectNear(page, 'mean', 3, 0.5);
  await expectNear(page, 'spread', 14, 1);
  await expectAccessible(page);
});

test('a faint watch is measured from the tab, and joins an empty collection', async ({
  page,
  microphone,
}) => {
  microphone.plays({ seconds, snrDb: 6, beatRateBph: 21600, rateSecPerDay: -12 });
  await startOnTab(page);
  await expectHeard(text(page, 'Signal: weak')).toBeVisible();
  await expectHeard(button(page, 'Save result')).toBeVisible();
  await tap(page, 'Stop');
  await expectNear(page, 'rate', -12, 2);

  await tap(page, 'Save result');
  await tap(page, 'Add a new watch');
  await field(page, 'Name').fill('Dress watch');
  await choose(page, 'Crown up');
  await tap(page, 'Save');
  await expect(text(page, 'Saved to Dress watch: Crown up.')).toBeVisible();
  await openTab(page, 'Collection');
  await tap(page, /Dress watch/);
  await expect(heading(page, 'Latest timegrapher result')).toBeVisible();
  await expect(text(page, '21,600 bph')).toBeVisible();
});

test('a wrong beat rate is put right, and a watch that stops is no longer live', async ({
  page,
  microphone,
}) => {
  microphone.plays({ seconds, beatRateBph: 18000, rateSecPerDay: 25, stopAtSec: 19 });
  await startOnWatch(page);
  await expectHeard(text(page, 'stated 28,800')).toBeVisible();
  await expectHeard(text(page, 'No longer live')).toBeVisible();
  await expect(text(page, 'Signal: none')).toBeVisible();
  await expectNear(page, 'rate', 25, 1);
  await expect(figure(page, 'beatRate')).toHaveText('18,000');

  await tap(page, 'Save 18,000 bph to this watch');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(heading(page, 'Diver')).toBeVisible();
  await expect(text(page, '18,000 bph')).toBeVisible();
});

test('silence gives help and no figure', async ({ page, microphone }) => {
  microphone.plays({ source: 'silence', seconds: 10 });
  await startOnTab(page);
  await expectHeard(text(page, /^The microphone gives no sound/)).toBeVisible();
  await expect(text(page, 'Signal: none')).toBeVisible();
  await expect(figure(page, 'rate')).not.toHaveText(/\d/);
  await tap(page, 'Stop');
  await expect(button(page, 'Start')).toBeVisible();
  await expect(button(page, 'Save result')).toBeHidden();
});

test('a watch of known rate calibrates the device', async ({ page, microphone }) => {
  microphone.plays({ seconds, rateSecPerDay: 7 });
  await openApp(page);
  await openTab(page, 'Timegrapher');
  await tap(page, /^Calibration/);
  await expectAccessible(page);
  await tap(page, /^Bench-timed watch/);
  await field(page, 'Known rate (s/day)').fill('+4');
  await tap(page, 'Start');
  await expectHeard(button(page, 'Use this measurement')).toBeVisible();
  await tap(page, 'Use this measurement');
  await expect(heading(page, 'Calibrated')).toBeVisible();
  await expectNear(page, 'correction', -3, 0.5);

  await page.reload();
  await openTab(page, 'Timegrapher');
  await expect(text(page, /^Every rate is corrected by −[23]\.\d s\/day/)).toBeVisible();
});

test('the second coach run is behind the paywall, and opens after buying @check-10', async ({
  page,
  microphone,
}) => {
  const measure = async (rateSecPerDay) => {
    microphone.plays({ seconds, rateSecPerDay });
    await tap(page, 'Start');
    await expectHeard(text(page, /^Settled$/)).toBeVisible();
    await tap(page, 'Stop');
  };
  await openApp(page);
  await addWatch(page, 'Diver');
  await tap(page, 'Coach');
  await tap(page, 'Begin');
  await measure(22);
  await tap(page, 'Continue');
  await expect(heading(page, 'Step 2 of 2: Crown down')).toBeVisible();
  await measure(9);
  await tap(page, 'Get advice');
  await expect(text(page, /^Runs fast by 15\.\d s\/day, adjust toward slow\.$/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Done');

  await tap(page, 'Coach');
  await expect(paywall(page)).toBeVisible();
  await buyOnPaywall(page, 'Monthly');
  await expect(text(page, 'Wind it fully')).toBeVisible();
  await tap(page, 'Begin');
  await expect(heading(page, 'Step 1 of 2: Dial up')).toBeVisible();
});
