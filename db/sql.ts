export type SqlValue = string | number | null;

/** All that a query needs. Both a read and a transaction are one. */
export interface Reader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface Connection extends Reader {
  run(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
}

export async function first<Row>(reader: Reader, sql: string, params?: SqlValue[]): Promise<Row | null> {
  return (await reader.all<Row>(sql, params))[0] ?? null;
}

/** Runs a query whose one row has a column `n`. */
export async function count(reader: Reader, sql: string, params?: SqlValue[]): Promise<number> {
  return (await first<{ n: number }>(reader, sql, params))?.n ?? 0;
}

export async function atomically<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
