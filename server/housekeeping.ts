import type { Services } from './services';

/** Drops counters and codes that have run out. Nothing relies on it but the size of the database. */
export async function forgetExpired({ db, now }: Services): Promise<void> {
  await db.deleteFrom('counters').where('resets_at', '<=', now()).execute();
  await db.deleteFrom('codes').where('expires_at', '<=', now()).execute();
}
