import { readFileSync } from 'node:fs';
import { translations } from '../locales';
import { expectAccessible } from './access';
import { addWatch, button, choose, expect, field, heading, openApp, openTab, tap, test, text } from './app';
import { contentsOf, downloadBackup, pickBackup } from './backups';
import { addPhoto } from './photos';
import { addReading } from './readings';

const VERSION_1 = readFileSync('backup/fixtures/version-1.json');
const group = (page, name) => page.getByRole('group', { name, exact: true });
const photoWidth = (page, name) =>
  button(page, name)
    .locator('img')
    .evaluate((img) => img.naturalWidth);

async function addWatchWithPhoto(page, name) {
  await tap(page, 'Add a watch');
  await field(page, 'Name').fill(name);
  await addPhoto(page);
  await tap(page, 'Save');
  await expect(heading(page, name)).toBeVisible();
}

test('a backup restores an identical collection into another profile', async ({ page, browser, baseURL }) => {
  await openApp(page);
  await addWatchWithPhoto(page, 'Glashütte ⌚');
  await addReading(page, '2026-03-01T08:00:00Z', 2);
  const file = await downloadBackup(page);
  await expect(text(page, 'Watches: 1. Photos: 1.')).toBeVisible();
  await page.getByRole('switch', { name: 'Include photos' }).click();
  await expect(page.getByRole('switch', { name: 'Include photos' })).not.toBeChecked();
  expect(contentsOf(await downloadBackup(page))).toEqual({ ...contentsOf(file), photos: [] });

  const other = await browser.newPage({ baseURL });
  await openApp(other);
  await openTab(other, 'Settings');
  await pickBackup(other, file);
  await expect(group(other, 'Will add')).toContainText(
    /Watches1Glashütte ⌚Photos1Sessions1Manual readings1/,
  );
  await tap(other, 'Merge into my collection');
  await tap(other, 'Done');
  await other.reload();
  await expect.poll(() => photoWidth(other, /Glashütte/)).toBe(600);
  expect(contentsOf(await downloadBackup(other))).toEqual(contentsOf(file));
  await other.close();
});

test('a replace can be undone after a restart, photo and all', async ({ page }) => {
  await openApp(page);
  await addWatchWithPhoto(page, 'Mine');
  const before = await downloadBackup(page);
  await pickBackup(page, VERSION_1);
  await choose(page, 'Replace');
  await expect(text(page, 'reaches every device')).toBeVisible();
  await expect(group(page, 'Will remove')).toContainText('Mine');
  await tap(page, 'Replace my collection');
  await tap(page, 'Replace');
  await expect(group(page, 'Removed')).toContainText('Mine');

  await page.reload();
  await expect(button(page, /Diver/)).toBeVisible();
  await expect(button(page, /Mine/)).toHaveCount(0);
  await openTab(page, 'Settings');
  await tap(page, /Undo restore/);
  await tap(page, 'Undo the restore');
  await tap(page, 'Done');
  await expect(button(page, /Undo restore/)).toHaveCount(0);
  expect(contentsOf(await downloadBackup(page))).toEqual(contentsOf(before));
});

test('a merge brings back a deleted watch when asked', async ({ page }) => {
  await openApp(page);
  await addWatch(page, 'Sold');
  const file = await downloadBackup(page);
  await openTab(page, 'Collection');
  await tap(page, 'Edit');
  await tap(page, /Delete/);
  await tap(page, 'Delete');
  await expect(text(page, 'Add your first watch')).toBeVisible();

  await openTab(page, 'Settings');
  await pickBackup(page, file);
  await expect(button(page, 'Merge into my collection')).toBeDisabled();
  await page.getByRole('switch', { name: /Bring back/ }).click();
  await tap(page, 'Merge into my collection');
  await tap(page, 'Done');
  await openTab(page, 'Collection');
  await expect(button(page, /Sold/)).toBeVisible();
});

test('a bad file is refused with its cause and changes nothing', async ({ page }) => {
  await openApp(page);
  await addWatch(page, 'Mine');
  const before = await downloadBackup(page);
  await pickBackup(page, '');
  await expect(text(page, 'It is empty')).toBeVisible();
  for (const [content, cause] of [
    [VERSION_1.subarray(0, -20), 'cut off'],
    ['name,brand\nDiver,Seiko', 'not a backup made by this app'],
    ['{"format":"watch-accuracy-backup","version":7,"records":[]}', 'format version is unknown'],
  ]) {
    await pickBackup(page, content, 'Choose another file');
    await expect(text(page, cause)).toBeVisible();
  }
  await tap(page, 'Back');
  expect(contentsOf(await downloadBackup(page))).toEqual(contentsOf(before));
});

for (const [name, language, colorScheme] of [
  ['light', 'en', 'light'],
  ['dark', 'de', 'dark'],
  ['Arabic', 'ar', 'light'],
]) {
  test.describe(name, () => {
    test.use({ locale: language, colorScheme });
    test('the backup screens are accessible', async ({ page }) => {
      const { backup, restore, undoRestore, onboarding, tabs } = translations[language];
      const check = async (words) => {
        await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
        await expectAccessible(page);
      };
      await openApp(page, { ads: onboarding.ads.decline });
      await openTab(page, tabs.settings);
      await pickBackup(page, 'no backup', backup.restore);
      await check(restore.refused);
      await pickBackup(page, VERSION_1, restore.chooseAnother);
      await check(restore.will.add);
      await tap(page, restore.merge.action);
      await check(restore.restored);
      await tap(page, undoRestore.action);
      await check(restore.will.remove);
      await tap(page, translations[language].common.back);
      await tap(page, backup.export);
      await page.getByText(backup.written).scrollIntoViewIfNeeded();
      await check(backup.written);
    });
  });
}
