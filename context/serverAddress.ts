import { Platform } from 'react-native';

/** The backend's address with no trailing slash, or null when none is known. */
export function serverUrl(): string | null {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? window.location.origin : null);
}
