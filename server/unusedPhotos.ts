import type { WireRecord } from '../sync/protocol';
import type { Database } from './database/tables';
import { type Page, readPage } from './pull';

/** A photo may arrive long before the record that names it. */
const GRACE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Removes the account's old photos that no live record mentions, and returns the bytes freed. Records are
 * opaque, so a key anywhere in one's text counts as a mention: this errs only towards keeping a photo.
 */
export async function removeUnusedPhotos(db: Database, accountId: string, time: number): Promise<number> {
  const old = await db
    .selectFrom('photos')
    .select(['key', 'bytes'])
    .where('account_id', '=', accountId)
    .where('uploaded_at', '<', time - GRACE_MS)
    .execute();
  const unused = new Map(old.map(({ key, bytes }) => [key, bytes]));

  let page: Page = { bodies: [], next: 0, more: true };
  while (page.more && unused.size > 0) {
    page = await readPage(db, accountId, page.next);
    for (const body of page.bodies) {
      const mentions = [...body.matchAll(/(?=([0-9a-f]{64}))/g)];
      if (mentions.length === 0 || (JSON.parse(body) as WireRecord).deleted) continue;
      for (const [, key = ''] of mentions) unused.delete(key);
    }
  }

  let freed = 0;
  for (const [key, bytes] of unused) {
    await db.deleteFrom('photos').where('account_id', '=', accountId).where('key', '=', key).execute();
    freed += bytes;
  }
  return freed;
}
