import { MAX_NOTE_LENGTH, type WearEntry } from '../records/shapes';
import { mergeNotes, toWearDays, wearEntryId, type WearDay } from '../records/wear';
import { listHistories } from './histories';
import { listRecords } from './records';
import type { Reader } from './sql';
import type { Transaction } from './transaction';

/** Newest first. */
export async function listWearDays(reader: Reader, watchId: string): Promise<WearDay[]> {
  return toWearDays(await listRecords(reader, 'wearEntry', watchId)).reverse();
}

async function entriesOn(reader: Reader, watchId: string, date: string): Promise<WearEntry[]> {
  return (await listHistories(reader, 'wearEntry', [watchId], { from: date, to: date }))(watchId);
}

export async function getWearDay(reader: Reader, watchId: string, date: string): Promise<WearDay | null> {
  return toWearDays(await entriesOn(reader, watchId, date))[0] ?? null;
}

/**
 * Logs a day, adding to the note that it may have. With `replacing`, this is an edit of that day, which moves
 * if the date differs. Nothing is written if the notes together would be too long.
 */
export async function saveWearDay(
  tx: Transaction,
  watchId: string,
  { date, note }: WearDay,
  replacing?: string,
): Promise<'saved' | 'noteTooLong'> {
  const replaced = replacing === undefined ? [] : await entriesOn(tx, watchId, replacing);
  const joined = date === replacing ? [] : await entriesOn(tx, watchId, date);
  const merged = mergeNotes([...joined.map((entry) => entry.note), note]);
  if (merged !== null && merged.length > MAX_NOTE_LENGTH) return 'noteTooLong';

  const id = await tx.save('wearEntry', { watchId, date, note: merged }, wearEntryId(watchId, date));
  await tx.remove([...replaced, ...joined].map((entry) => entry.id).filter((other) => other !== id));
  return 'saved';
}

export async function deleteWearDay(tx: Transaction, watchId: string, date: string): Promise<void> {
  await tx.remove((await entriesOn(tx, watchId, date)).map(({ id }) => id));
}
