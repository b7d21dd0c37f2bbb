import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '../db/sql';
import { claimStorage } from './storageClaim';

export async function openConnection(): Promise<Connection> {
  await claimStorage();
  const database = await openDatabaseAsync('watch-accuracy.db');
  return {
    all: (sql, params = []) => database.getAllAsync(sql, params),
    run: async (sql, params = []) => void (await database.runAsync(sql, params)),
    exec: (sql) => database.execAsync(sql),
  };
}
