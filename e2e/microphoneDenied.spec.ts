import { chromiumOptions } from '../scripts/chromium';
import { expectAccessible } from './access';
import { button, expect, openApp, openTab, tap, test, text } from './app';

// There is a microphone, and nothing that grants it unasked.
test.use({ launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']) });

test('a denied microphone is explained, and works once it is allowed @check-7', async ({
  page,
  context,
  baseURL,
}) => {
  await openApp(page);
  const session = await context.newCDPSession(page);
  const { browserContextId } = (await session.send('Target.getTargetInfo')).targetInfo;
  const setPermission = (setting) =>
    session.send('Browser.setPermission', {
      permission: { name: 'microphone' },
      setting,
      origin: baseURL,
      browserContextId,
    });
  const explanation = text(page, 'The microphone is blocked');

  await setPermission('denied');
  await openTab(page, 'Timegrapher');
  await expect(explanation).toBeVisible();
  await tap(page, 'Open settings');
  await expect(page.getByText(/open this site’s settings/)).toBeVisible();
  await tap(page, 'OK');
  await expectAccessible(page);

  await setPermission('granted');
  await openTab(page, 'Settings');
  await openTab(page, 'Timegrapher');
  await expect(button(page, 'Start')).toBeVisible();

  await setPermission('denied');
  await tap(page, 'Start');
  await expect(explanation).toBeVisible();

  await setPermission('granted');
  await tap(page, 'Try again');
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(explanation).toBeHidden();
});
