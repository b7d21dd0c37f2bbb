import Sqlite from 'better-sqlite3';
import { Kysely, type SqliteDatabase, SqliteDialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './tables';

export const IN_MEMORY = ':memory:';
export const SQLITE_FILE = 'server.sqlite';

export function sqliteDatabase(connection: SqliteDatabase): Database {
  return new Kysely({ dialect: new SqliteDialect({ database: connection }) });
}

export function openSqlite(dataDir: string): Database {
  if (dataDir === IN_MEMORY) return sqliteDatabase(new Sqlite(IN_MEMORY));
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(join(dataDir, SQLITE_FILE));
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default leaves the last commits to a power cut, and they are already acknowledged.
  connection.pragma('synchronous = FULL');
  connection.pragma('fullfsync = ON');
  // An erased account leaves nothing in the file's free pages.
  connection.pragma('secure_delete = ON');
  return sqliteDatabase(connection);
}
