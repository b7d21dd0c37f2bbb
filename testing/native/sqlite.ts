import Database from 'better-sqlite3';
import { nodeConnection } from '../../db/nodeConnection';

export const databases = new Map();

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  const { all, run, exec } = nodeConnection(databases.get(name));
  return { getAllAsync: all, runAsync: run, execAsync: exec };
}
