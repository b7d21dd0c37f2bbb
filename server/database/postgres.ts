import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { describeFailure } from '../errors';
import type { Database } from './tables';

export function openPostgres(url: string, log: (line: string) => void): Database {
  // Stamps, times and sizes all stay below 2^53.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString: url, types: numbers, connectionTimeoutMillis: 20_000 });

  // An error event without a listener ends the process. The pool listens only while a client is idle,
  // and a client in use reports the same loss to its query.
  pool.on('error', (error) => log(`Lost a database connection: ${describeFailure(error)}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
