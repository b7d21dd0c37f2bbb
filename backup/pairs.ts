import { getIncoming } from '../db/incomingRecords';
import { getVersions } from '../db/records';
import type { Reader } from '../db/sql';
import type { Pair } from './rules';

export async function getPairs(reader: Reader, ids: readonly string[]): Promise<Pair[]> {
  const ours = await getVersions(reader, ids);
  const theirs = await getIncoming(reader, ids);
  return ids.map((id) => ({ ours: ours.get(id), theirs: theirs.get(id) }));
}
