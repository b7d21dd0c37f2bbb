import { act, screen } from '@testing-library/react-native';
import { useLocale } from '../context/locale';
import { openApp, seedWatch, tap } from '../testing/phoneApp';

test('a screen that fails to draw gives way to the crash screen, and the records are there afterwards', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await seedWatch();
  await openApp();
  await screen.findByText('Diver');

  const { t } = useLocale.getState();
  const broken = (key, values) => {
    if (key === 'collection.neverMeasured') throw new Error('A row broke.');
    return t(key, values);
  };
  act(() => useLocale.setState({ t: broken }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  act(() => useLocale.setState({ t }));
  await tap('Try again');
  expect(await screen.findByText('Diver')).toBeOnTheScreen();
});
