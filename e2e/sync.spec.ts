import { randomUUID } from 'node:crypto';
import { addWatch, button, expect, field, heading, openApp, openTab, tap, test, text } from './app';
import { contentsOf, downloadBackup, pickBackup } from './backups';
import { addPhoto } from './photos';
import { askForCode, openSync, signIn, syncNow } from './sync';

const newEmail = () => `${randomUUID()}@example.com`;

/** Signs this profile and a new one in to one account, and leaves both on the Collection. */
async function joinedBySecond(first, newProfile, server) {
  const [email, second] = [newEmail(), await newProfile()];
  for (const page of [first, second]) {
    await signIn(page, server, email);
    await openTab(page, 'Collection');
  }
  return second;
}

/** From the Collection and back to it. */
async function rename(page, from, to) {
  await tap(page, new RegExp(from));
  await tap(page, 'Edit');
  await field(page, 'Name').fill(to);
  await tap(page, 'Save');
  await expect(heading(page, to)).toBeVisible();
  await tap(page, 'Back');
}

/** The picture in a watch's row, as text. */
async function pictureOf(page, name) {
  const image = button(page, new RegExp(name)).locator('img');
  await expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBe(600);
  return image.evaluate(async (img) => new Uint8Array(await (await fetch(img.src)).arrayBuffer()).join());
}

test('two profiles exchange a watch with its photo, an offline edit and a delete, and a backup fills a third', async ({
  page: first,
  newProfile,
  server,
}) => {
  await openApp(first);
  await tap(first, 'Add a watch');
  await field(first, 'Name').fill('Diver');
  await addPhoto(first);
  await tap(first, 'Save');
  await expect(heading(first, 'Diver')).toBeVisible();
  await tap(first, 'Back');
  await addWatch(first, 'Pilot');
  await tap(first, 'Back');
  const picture = await pictureOf(first, 'Diver');
  const second = await joinedBySecond(first, newProfile, server);
  expect(await pictureOf(second, 'Diver')).toBe(picture);

  await second.context().setOffline(true);
  await rename(second, 'Diver', 'Submariner');
  await openSync(second);
  await expect(text(second, 'Changes pending')).toBeVisible();
  await expect(text(second, 'The server can’t be reached')).toBeVisible();
  await second.context().setOffline(false);
  await expect(text(second, 'All uploads confirmed')).toBeVisible();

  await first.reload();
  await expect(button(first, /Submariner/)).toBeVisible();
  await tap(first, /Pilot/);
  await tap(first, 'Edit');
  await tap(first, 'Delete watch');
  const uploaded = first.waitForResponse('**/sync/push');
  await tap(first, 'Delete');
  await uploaded;
  await syncNow(second);
  await expect(button(second, /Submariner/)).toBeVisible();
  await expect(button(second, /Pilot/)).toBeHidden();

  const backup = await downloadBackup(second);
  const third = await newProfile();
  await openTab(third, 'Settings');
  await pickBackup(third, backup);
  await tap(third, 'Merge into my collection');
  await tap(third, 'Done');
  await third.reload();
  expect(await pictureOf(third, 'Submariner')).toBe(picture);
  expect(contentsOf(await downloadBackup(third))).toEqual(contentsOf(await downloadBackup(first)));
});

test('the profile whose edit lost says so on the Collection, and puts it back', async ({
  page: first,
  newProfile,
  server,
}) => {
  await openApp(first);
  await addWatch(first, 'Diver');
  await tap(first, 'Back');
  const second = await joinedBySecond(first, newProfile, server);

  await first.context().setOffline(true);
  await rename(first, 'Diver', 'Earlier');
  await rename(second, 'Diver', 'Later');
  await syncNow(second);
  await first.context().setOffline(false);
  await expect(text(first, 'Another device overrode 1 edit made here.')).toBeVisible();
  await tap(first, 'Review');
  await expect(text(first, 'Yours: Earlier')).toBeVisible();
  await tap(first, 'Put it back');
  await expect(text(first, 'No lost edits')).toBeVisible();
  await syncNow(first);
  await syncNow(second);
  await expect(button(second, /Earlier/)).toBeVisible();
});

test('signing out warns of unsent changes, and another account gets nothing unasked', async ({
  page,
  server,
}) => {
  const other = newEmail();
  await openApp(page);
  await signIn(page, server, newEmail());
  await page.context().setOffline(true);
  await openTab(page, 'Collection');
  await addWatch(page, 'Private');
  await tap(page, 'Back');
  await openSync(page);
  await tap(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change has not been uploaded');
  await tap(page, 'Sign out');
  await expect(text(page, 'Not signed in')).toBeVisible();
  await page.context().setOffline(false);

  await askForCode(page, other);
  await field(page, 'Code').fill(`Your code is ${await server.codeFor(other)}.`);
  await tap(page, 'Remove them from this device');
  await expect(page.getByRole('dialog')).toContainText('1 change is only on this device');
  await tap(page, 'Remove them from this device');
  await expect(text(page, 'All uploads confirmed')).toBeVisible();

  await tap(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(other);
  await tap(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('Your account is deleted');
  await tap(page, 'OK');
  await openTab(page, 'Collection');
  await expect(text(page, 'Add your first watch')).toBeVisible();
});
