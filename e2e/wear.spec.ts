import { expectAccessible } from './access';
import { addWatch, button, choose, expect, field, openApp, openTab, tap, test, text } from './app';
import { buyPro } from './membership';

const dateField = (page) => page.getByLabel('Date', { exact: true });
const daysWorn = (page) => page.getByTestId('days-worn');
const day = (page, name) => page.getByRole('img', { name, exact: true });

/** It is half past midnight in Berlin, and still the day before in UTC. */
async function openWearAndService(page) {
  await page.clock.setFixedTime(new Date('2026-04-15T00:30:00+02:00'));
  await openApp(page);
  await buyPro(page);
  await addWatch(page, 'Diver');
  await tap(page, /^Wear & Service/);
}

async function logWear(page, date, note = '') {
  await tap(page, 'Add wear');
  if (date) await dateField(page).fill(date);
  await field(page, 'Note').fill(note);
  await tap(page, 'Save');
  await expect(button(page, 'Add wear')).toBeVisible();
}

async function addService(page, fields) {
  await tap(page, 'Add service');
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
  await tap(page, 'Save');
  await expect(button(page, 'Add service')).toBeVisible();
}

test('wear days are counted in each window @check-8', async ({ page }) => {
  await openWearAndService(page);
  for (const date of [null, '2026-04-01', '2026-03-17', '2026-02-14']) await logWear(page, date);
  await expect(daysWorn(page)).toHaveText('Days worn3');
  await expect(text(page, '27 days not logged')).toBeVisible();
  await expect(day(page, 'Apr 15, 2026: logged')).toBeVisible();
  await expect(day(page, 'Apr 14, 2026: not logged')).toBeVisible();
  await expectAccessible(page);
  await choose(page, '90 days');
  await expect(daysWorn(page)).toHaveText('Days worn4');
  await choose(page, '365 days');
  await expect(page.getByRole('img', { name: /: not logged$/ })).toHaveCount(361);
});

test('a day logged twice is one day with both notes, and can be moved and deleted', async ({ page }) => {
  await openWearAndService(page);
  await logWear(page, null, 'Office');
  await logWear(page, null, 'Dinner');
  await expect(daysWorn(page)).toHaveText('Days worn1');

  await tap(page, /Apr 15, 2026/);
  await expect(field(page, 'Note')).toHaveValue('Office\nDinner');
  await dateField(page).fill('2026-04-16');
  await tap(page, 'Save');
  await expect(text(page, 'Choose today or an earlier day.')).toBeVisible();
  await expectAccessible(page);
  await dateField(page).fill('2026-03-16');
  await tap(page, 'Save');
  await expect(daysWorn(page)).toHaveText('Days worn0');

  await tap(page, /Mar 16, 2026/);
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, /No days logged yet/)).toBeVisible();
});

test('service costs are summed for each currency', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openWearAndService(page);
  await addService(page, { Provider: 'Corner shop', Cost: '0.10', Currency: 'eur' });
  await addService(page, { Cost: '1.200,20', Currency: 'EUR' });
  await addService(page, { Cost: '٨٠', Currency: 'USD' });
  await expect(text(page, 'Total in EUR').locator('..')).toHaveText('Total in EUR€1,200.30');
  await expect(text(page, 'Total in USD').locator('..')).toHaveText('Total in USD$80');
  await expectAccessible(page);
  await tap(page, /Corner shop/);
  await expect(field(page, 'Cost')).toHaveValue('0.1');
  await expectAccessible(page);
});

test('the strip follows the first weekday, and its time runs to the right in Arabic too', async ({
  page,
}) => {
  await openWearAndService(page);
  const left = async (name) => (await page.getByRole('img', { name }).boundingBox()).x;
  const [saturday, sunday, monday] = [/^Apr 11,/, /^Apr 12,/, /^Apr 13,/];
  expect(await left(sunday)).toBe(await left(monday));

  await openTab(page, 'Settings');
  await tap(page, /^Language & formats/);
  await choose(page, 'Monday');
  await openTab(page, 'Collection');
  await expect.poll(async () => (await left(sunday)) - (await left(saturday))).toBe(0);

  await openTab(page, 'Settings');
  await choose(page, 'العربية');
  await openTab(page, 'المجموعة');
  expect(await left(/20 مارس/)).toBeLessThan(await left(/13 أبريل/));
  await expectAccessible(page);
});
