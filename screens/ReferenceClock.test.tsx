import { screen, waitFor } from '@testing-library/react-native';
import { grantPro } from '../testing/membership';
import { openApp, tap } from '../testing/phoneApp';

const mockLocks = new Set();

jest.mock('../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => mockLocks.add(tag),
  deactivate: async (tag) => mockLocks.delete(tag),
}));

test('the clock names its source, and keeps the screen on only while in view', async () => {
  await grantPro();
  await openApp();
  await tap('Clock', 'tab');
  await screen.findByText('Device clock (fallback)');
  expect(screen.getByRole('timer')).toHaveTextContent(/^\d{1,2}:\d\d:\d\d[AP]M$/);
  expect(mockLocks.size).toBe(1);
  await tap('Collection', 'tab');
  await waitFor(() => expect(mockLocks.size).toBe(0));
});

test('a free owner sees the offer in its place', async () => {
  await openApp();
  await tap('Clock', 'tab');
  await screen.findByLabelText('Plans');
  expect(screen.queryByRole('timer')).toBeNull();
  expect(mockLocks.size).toBe(0);
});
