import { addWatch, button, expect, field, heading, openApp, tap, test, text } from './app';
import { addPhoto, makePhoto, pickPhotos } from './photos';

test.beforeEach(({ page }) => openApp(page));

test('a second tab says why it can’t open, and opens once the first is closed', async ({ page, context }) => {
  await addWatch(page, 'Diver');
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'open in another tab')).toBeVisible();
  await page.close();
  await tap(second, 'Try again');
  await expect(button(second, /Diver/)).toBeVisible();
});

test('a photo whose file is gone says so, and its watch still opens', async ({ page }) => {
  await tap(page, 'Add a watch');
  await field(page, 'Name').fill('Diver');
  await addPhoto(page);
  await tap(page, 'Save');
  await expect(heading(page, 'Diver')).toBeVisible();
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('photos', { recursive: true }),
  );
  await page.reload();
  await tap(page, /Diver/);
  await expect(text(page, 'file is missing')).toBeVisible();
});

test('with storage full, a photo and a save are refused in words, and the form saves later', async ({
  page,
  context,
  server,
}) => {
  await addWatch(page, 'Kept');
  await tap(page, 'Back');
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await page.reload();

  await tap(page, 'Add a watch');
  await field(page, 'Name').fill('Diver');
  await field(page, 'Notes').fill('ü'.repeat(9000));
  await pickPhotos(page, await makePhoto(page));
  await expect(page.getByRole('dialog')).toContainText('out of storage space');
  await tap(page, 'OK');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('storage space');
  await tap(page, 'OK');

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await tap(page, 'Save');
  await expect(heading(page, 'Diver')).toBeVisible();
  await page.reload();
  await expect(button(page, /Never measured/)).toHaveText([/Diver/, /Kept/]);
});
