import { Platform } from 'react-native';
import { z } from 'zod';
import { defineSetting } from '../db/settings';
import { accountSetting } from '../db/syncState';
import { parseServerAddress, type AddressEntry } from '../sync/serverAddress';
import { getSetting, useStoredSettings } from './settings';

/** The address that the owner entered, or null for the default. */
export const serverSetting = defineSetting('server', z.string().nullable(), null);

export const readAddress = (text: string): AddressEntry => parseServerAddress(text, { development: __DEV__ });

/** The server that the build names, or the one that served the web app. A phone build may have none. */
export function defaultServerUrl(): string | null {
  const entry = readAddress(
    process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? window.location.origin : ''),
  );
  return 'url' in entry ? entry.url : null;
}

/** The backend's address with no trailing slash, or null when none is known. A sign-in stays with its server. */
export function serverUrl(): string | null {
  const account = getSetting(accountSetting);
  return account?.state === 'signedIn' ? account.server : (getSetting(serverSetting) ?? defaultServerUrl());
}

export const useServerUrl = (): string | null => useStoredSettings(serverUrl);
