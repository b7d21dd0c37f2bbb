import { type ColumnDefinitionBuilder, type Kysely, type Migration, Migrator } from 'kysely';
import type { Database } from './tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const fromZero = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('accounts.id').onDelete('cascade');

async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  // On SQLite the migrator uses no transaction, so each step is safe to repeat after a crash.
  const table = (name: string) => schema.createTable(name).ifNotExists();
  const index = (name: string) => schema.createIndex(name).ifNotExists();
  const steps = [
    table('accounts')
      .addColumn('id', 'text', primary)
      .addColumn('head', 'bigint', fromZero)
      .addColumn('record_bytes', 'bigint', fromZero)
      .addColumn('photo_bytes', 'bigint', fromZero),
    table('tokens')
      .addColumn('hash', 'text', primary)
      .addColumn('account_id', 'text', owner)
      .addColumn('created_at', 'bigint', required),
    index('tokens_by_account').on('tokens').column('account_id'),
    table('codes')
      .addColumn('account_id', 'text', primary)
      .addColumn('salt', 'text', required)
      .addColumn('hash', 'text', required)
      .addColumn('expires_at', 'bigint', required)
      .addColumn('tries', 'integer', required),
    table('counters')
      .addColumn('name', 'text', primary)
      .addColumn('used', 'bigint', required)
      .addColumn('resets_at', 'bigint', required),
    table('stamp_ranges')
      .addColumn('account_id', 'text', owner)
      .addColumn('first_stamp', 'bigint', required)
      .addColumn('last_stamp', 'bigint', required)
      .addPrimaryKeyConstraint('stamp_ranges_key', ['account_id', 'last_stamp']),
    table('records')
      .addColumn('key', 'text', primary)
      .addColumn('account_id', 'text', owner)
      .addColumn('stamp', 'bigint', required)
      .addColumn('updated_at', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('body', 'text', required),
    index('records_by_stamp').on('records').columns(['account_id', 'stamp']).unique(),
    table('photos')
      .addColumn('account_id', 'text', owner)
      .addColumn('key', 'text', required)
      .addColumn('media_type', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('uploaded_at', 'bigint', required)
      .addColumn('content', 'bytea', required)
      .addPrimaryKeyConstraint('photos_key', ['account_id', 'key']),
  ];
  for (const step of steps) await step.execute();
}

/** A released migration never changes: add the next one. */
const MIGRATIONS: Record<string, Migration> = { '001_tables': { up: createTables } };

/** Brings the database up to date. Instances that start together on PostgreSQL take turns. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (String(error).includes('corrupted migrations')) {
    throw new Error('it was written by a newer release or by another program');
  }
  throw error;
}
