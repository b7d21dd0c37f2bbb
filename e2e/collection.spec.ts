import { addWatch, button, choose, expect, field, heading, openApp, tap, test, text } from './app';
import { addPhoto, makePhoto, pickPhotos } from './photos';

test.beforeEach(({ page }) => openApp(page));

test('a new watch with a photo is listed as never measured, also after a restart @check-1', async ({
  page,
}) => {
  await expect(text(page, 'Add your first watch')).toBeVisible();
  await tap(page, 'Add a watch');
  await field(page, 'Name').fill('Diver');
  await addPhoto(page, { width: 3000, height: 1500, secret: 'GPS-SECRET' });
  await tap(page, 'Save');
  await expect(heading(page, 'Diver')).toBeVisible();

  await page.reload();
  const row = button(page, /Diver/);
  await expect(row).toContainText('Never measured');
  const photo = row.locator('img');
  await expect
    .poll(() => photo.evaluate((img) => [img.naturalWidth, img.naturalHeight]))
    .toEqual([2048, 1024]);
  expect(
    await photo.evaluate(async (img) => (await (await fetch(img.src)).text()).includes('GPS-SECRET')),
  ).toBe(false);
});

test('errors appear beside their fields, and numbers take either separator', async ({ page }) => {
  await tap(page, 'Add a watch');
  await choose(page, 'Custom');
  await field(page, 'Custom beat rate').fill('100');
  await field(page, 'Price').fill('1.234');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/required/, /3600 to 72000/, /thousands or decimals/]);

  await field(page, 'Name').fill('Pocket');
  await field(page, 'Custom beat rate').fill('14,400');
  await field(page, 'Lift angle (degrees)').fill('44,5');
  await field(page, 'Price').fill('1.234,50');
  await field(page, 'Currency').fill('eur');
  await page.getByLabel('Purchase date').fill('2021-02-03');
  await tap(page, 'Save');
  for (const value of ['14,400 bph', '44.5°', '€1,234.50', 'Feb 3, 2021'])
    await expect(text(page, value)).toBeVisible();
});

test('leaving a changed form asks first', async ({ page }) => {
  await tap(page, 'Add a watch');
  await field(page, 'Name').fill('Half typed');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(text(page, 'Add your first watch')).toBeVisible();
});

test('reloading the page asks first while a form is changed, and not once it is saved', async ({ page }) => {
  const asked = [];
  page.on('dialog', (dialog) => (asked.push(dialog.type()), dialog.dismiss()));
  await tap(page, 'Add a watch');
  await field(page, 'Name').fill('Half typed');
  await page.evaluate(() => location.reload());
  await expect.poll(() => asked).toEqual(['beforeunload']);
  await tap(page, 'Save');
  await expect(heading(page, 'Half typed')).toBeVisible();
  await page.reload();
  await expect(button(page, /Half typed/)).toBeVisible();
  expect(asked).toHaveLength(1);
});

test('a watch can be found, edited and deleted', async ({ page }) => {
  await addWatch(page, 'Diver');
  await tap(page, 'Back');
  await addWatch(page, 'Tangente', { Brand: 'Nomos Glashütte' });
  await tap(page, 'Back');
  await field(page, 'Search').fill('glashutte');
  await expect(button(page, /Diver/)).toBeHidden();
  await tap(page, /Tangente/);
  await tap(page, 'Edit');
  await field(page, 'Name').fill('Tetra');
  await tap(page, 'Save');
  await expect(heading(page, 'Tetra')).toBeVisible();
  await tap(page, 'Edit');
  await tap(page, 'Delete watch');
  await tap(page, 'Delete');
  await expect(text(page, 'No watch matches')).toBeVisible();
});

test('a file that is no photo, and photos past the tenth, are refused with the cause', async ({ page }) => {
  await tap(page, 'Add a watch');
  await pickPhotos(page, {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  });
  await expect(page.getByRole('dialog')).toContainText('not a photo');
  await tap(page, 'OK');
  await pickPhotos(page, Array(11).fill(await makePhoto(page)));
  await expect(page.getByRole('dialog')).toContainText('up to 10 photos');
  await tap(page, 'OK');
  await expect(text(page, 'Photos (10 of 10)')).toBeVisible();
  await expect(button(page, 'Library')).toBeDisabled();
});
