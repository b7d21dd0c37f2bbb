import { Appearance } from 'react-native';

/** Makes the keyboard and the system's pickers match the app. Null follows the system. */
export function setColourScheme(scheme: 'light' | 'dark' | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
