import { screen, waitFor } from '@testing-library/react-native';
import { useEntitlement } from '../context/entitlement';
import { grantPro } from '../testing/membership';
import { openApp, tap } from '../testing/phoneApp';

test('grant', async () => {
  await grantPro();
  await openApp('Membership');
  await screen.findByText('Never expires.');
});
test('buy', async () => {
  await openApp('Paywall', { feature: 'export' });
  await tap('Start 7-day free trial');
  await tap('Confirm');
  await screen.findByRole('tab', { name: 'Collection' });
  expect(useEntitlement.getState().pro).toBe(true);
});
