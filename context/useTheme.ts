import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Theme } from './themes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
