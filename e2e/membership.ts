import { button, expect, heading, openSettings, openTab, tap } from './app';

export const paywall = (page) => page.getByRole('radiogroup', { name: 'Plans' });

/** On the paywall, or on a Pro tab's offer: picks a plan and opens the store's sheet. */
export async function startPurchase(page, plan = 'Monthly') {
  await paywall(page).getByRole('radio', { name: plan }).click();
  await tap(page, /free trial$|^Subscribe$|^Buy Lifetime$/);
}

export async function buyOnPaywall(page, plan = 'Monthly') {
  await startPurchase(page, plan);
  await tap(page, 'Confirm');
  await expect(paywall(page)).toBeHidden();
}

export async function openMembership(page) {
  await openSettings(page);
  await tap(page, /^(Free plan|Pro (Monthly|Annual|Lifetime))/);
  await expect(button(page, 'Restore purchases')).toBeVisible();
}

/** Buys Pro through Settings, and returns to the tab that was open. Lifetime is safe from any clock that a test sets. */
export async function buyPro(page, plan = 'Lifetime') {
  const tab = await page.getByRole('tab', { selected: true }).getAttribute('aria-label');
  await openMembership(page);
  await tap(page, 'See Pro plans');
  await buyOnPaywall(page, plan);
  await expect(heading(page, `Pro ${plan}`)).toBeVisible();
  await tap(page, 'Back');
  if (tab !== 'Settings') await openTab(page, tab);
}

/** Presses buttons and switches of the sandbox panel in turn, and stays in Settings. */
export async function atTheStore(page, ...controls) {
  await openSettings(page);
  const row = button(page, /^Sandbox store/);
  await row.click();
  for (const name of controls) {
    const ledger = () =>
      page.evaluate(() => {
        const { entries, aheadMs } = JSON.parse(localStorage.getItem('sandbox-ledger'));
        return [entries, aheadMs];
      });
    const before = await ledger();
    await button(page, name).or(page.getByRole('switch', { name })).click();
    await expect.poll(ledger).not.toEqual(before);
  }
  await row.click();
}
