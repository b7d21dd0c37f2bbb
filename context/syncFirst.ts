import { accountOf } from '../db/syncState';
import { appStore } from './appStore';
import type { StartStep } from './useJob';

/** Resolves to whether this device now has everything that its account has. */
export async function syncFirst(step: StartStep): Promise<boolean> {
  if ((await appStore().read(accountOf)) === null) return true;
  step('restore.syncing');
  return false;
}
