import { render, screen } from '@testing-library/react-native';
import App from '../App';
import { adConsentSetting } from '../context/preferences';
import { getSetting, saveSetting } from '../context/settings';
import { tap } from '../testing/phoneApp';

test.each([
  ['Decline', 'denied'],
  ['Allow', 'granted'],
])('%s is stored and leads to the Collection', async (choice, consent) => {
  await saveSetting(adConsentSetting, 'unknown');
  render(<App />);
  await screen.findByText(/Audio never leaves this device/);
  await tap(choice);
  await screen.findByRole('tab', { name: 'Collection', selected: true });
  expect(getSetting(adConsentSetting)).toBe(consent);
});
