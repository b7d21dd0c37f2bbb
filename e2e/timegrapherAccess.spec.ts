import { expectAccessible } from './access';
import { button, expect, field, openTab, tap } from './app';
import { LOOKS } from './looks';
import { expectHeard, test } from './microphone';

for (const { name, options, t } of LOOKS) {
  test.describe(name, () => {
    test.use(options);

    test('the Timegrapher, its results, calibration and the coach are accessible', async ({
      page,
      microphone,
    }) => {
      const check = async (buttonName) => {
        await expect(button(page, buttonName).first()).toBeVisible();
        await expectAccessible(page);
      };
      const startingWith = (key) => new RegExp(`^${t(key)}`);
      microphone.plays({ seconds: 90, rateSecPerDay: -12.5, beatErrorMs: 0.8 });
      await page.goto('/');
      await tap(page, t('onboarding.ads.decline'));
      await openTab(page, t('tabs.timegrapher'));
      await tap(page, t('timegrapher.guide.title'));
      await check(t('common.ok'));
      await tap(page, t('common.ok'));

      await tap(page, t('timegrapher.start'));
      await expectHeard(button(page, t('timegrapher.save'))).toBeVisible();
      await tap(page, t('timegrapher.stop'));
      await check(t('timegrapher.save'));
      await tap(page, t('timegrapher.save'));
      await check(t('saveResult.add'));
      await tap(page, t('saveResult.add'));
      await field(page, t('fields.name')).fill('Seamaster Professional Chronometer 300M');
      await check(t('common.save'));
      await tap(page, t('common.save'));
      await check(t('timegrapher.otherWatch'));
      await tap(page, t('results.title'));
      await check(t('common.back'));
      await tap(page, t('common.back'));

      await tap(page, startingWith('calibration.title'));
      await check(t('calibration.save'));
      await tap(page, startingWith('calibration.quartz.title'));
      await check(t('timegrapher.start'));

      await openTab(page, t('tabs.collection'));
      await tap(page, /Seamaster/);
      await check(t('results.all'));
      await tap(page, t('watch.coach'));
      await check(t('coach.begin'));
      await tap(page, t('coach.begin'));
      await check(t('timegrapher.start'));
    });
  });
}
