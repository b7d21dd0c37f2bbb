import { z } from 'zod';
import type { RecordVersion } from '../records/shapes';
import { toVersion, VERSION_COLUMNS, type VersionRow } from './rows';
import { defineSetting, readSetting, writeSetting } from './settings';
import type { Reader } from './sql';
import type { Transaction } from './transaction';

/** Which reading of a backup the table holds. */
const incomingId = defineSetting('incomingBackupId', z.string().nullable(), null);

/** Empties the table, and hands it to the backup with this id. */
export async function resetIncoming(tx: Transaction, id: string | null): Promise<void> {
  await tx.run('DELETE FROM incomingRecords');
  await writeSetting(tx, incomingId, id);
}

/** To replace with part of a backup, or none of it, would remove the rest of the collection. */
export async function assertIncoming(reader: Reader, id: string): Promise<void> {
  if ((await readSetting(reader, incomingId)) !== id) throw new Error('This backup is no longer open.');
}

/** Sets versions aside without touching the collection. Of two with one id, the later stays. */
export function addIncoming(tx: Transaction, versions: readonly RecordVersion[]): Promise<void> {
  const rows = versions.map(({ type, id, updatedAt, deleted, data }) => [
    type,
    id,
    updatedAt,
    Number(deleted),
    JSON.stringify(data),
  ]);
  return tx.run(
    `INSERT INTO incomingRecords (${VERSION_COLUMNS})
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET type = excluded.type, updatedAt = excluded.updatedAt,
       deleted = excluded.deleted, data = excluded.data WHERE excluded.updatedAt > updatedAt`,
    [JSON.stringify(rows)],
  );
}

export async function getIncoming(
  reader: Reader,
  ids: readonly string[],
): Promise<Map<string, RecordVersion>> {
  const rows = await reader.all<VersionRow>(
    `SELECT ${VERSION_COLUMNS} FROM incomingRecords WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, toVersion(row)]));
}

/** The ids that `query` gives with their types, and those of every live record, each before whatever it belongs to. */
export async function idsChildrenFirst(
  reader: Reader,
  query: string,
  params: number[] = [],
): Promise<string[]> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM (${query} UNION ALL SELECT id, type FROM records WHERE deleted = 0)
     GROUP BY id ORDER BY max(type = 'watch'), max(type = 'session'), id`,
    params,
  );
  return rows.map(({ id }) => id);
}

export const idsToRestore = (reader: Reader): Promise<string[]> =>
  idsChildrenFirst(reader, 'SELECT id, type FROM incomingRecords');

/** The watches and sessions of the backup that were deleted after it was made. */
export async function parentsDeletedSince(reader: Reader): Promise<Set<string>> {
  const rows = await reader.all<{ id: string }>(
    `SELECT id FROM incomingRecords AS theirs JOIN records AS ours USING (id)
     WHERE theirs.type IN ('watch', 'session') AND theirs.deleted = 0 AND ours.deleted = 1
       AND julianday(ours.updatedAt) > julianday(theirs.updatedAt)`,
  );
  return new Set(rows.map(({ id }) => id));
}
