import { randomUUID } from 'expo-crypto';
import { Store } from '../db/store';
import { openConnection } from '../device/database';

let opened: Store | undefined;

export async function openAppStore(): Promise<Store> {
  opened ??= await Store.open(await openConnection(), { now: () => Date.now(), newId: randomUUID });
  return opened;
}

/** The app's database. It is open before the first screen is drawn. */
export function appStore(): Store {
  if (!opened) throw new Error('The database is not open yet.');
  return opened;
}
