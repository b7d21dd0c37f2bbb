import type { z } from 'zod';
import { first, type Reader } from './sql';
import type { Transaction } from './transaction';

/** A value that stays on this device: it is never synced, backed up or restored. */
export interface Setting<T> {
  key: string;
  /** Reads the stored JSON, giving the default for a value that is absent or not of this app's shape. */
  decode(json: string | undefined): T;
}

export function defineSetting<T>(key: string, shape: z.ZodType<T>, initial: NoInfer<T>): Setting<T> {
  return {
    key,
    decode(json) {
      const parsed = json === undefined ? undefined : shape.safeParse(JSON.parse(json));
      return parsed?.success ? parsed.data : initial;
    },
  };
}

export async function readSetting<T>(reader: Reader, setting: Setting<T>): Promise<T> {
  const row = await first<{ value: string }>(reader, 'SELECT value FROM settings WHERE key = ?', [
    setting.key,
  ]);
  return setting.decode(row?.value);
}

export async function writeSetting<T>(
  tx: Transaction,
  setting: Setting<T>,
  value: NoInfer<T>,
): Promise<void> {
  await tx.run('REPLACE INTO settings (key, value) VALUES (?, ?)', [setting.key, JSON.stringify(value)]);
  tx.changed.add('settings');
}

/** Every stored setting's JSON, by key. */
export async function readAllSettings(reader: Reader): Promise<Record<string, string>> {
  const rows = await reader.all<{ key: string; value: string }>('SELECT key, value FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}
