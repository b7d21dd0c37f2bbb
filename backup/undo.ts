import { getVersions } from '../db/records';
import {
  eraseRecords,
  forgetRestore,
  getSafetyCopies,
  idsToUndo,
  latestRestore,
  type PastRestore,
} from '../db/safetyCopies';
import type { Reader } from '../db/sql';
import type { RecordVersion } from '../records/shapes';
import { chunks } from '../utils/chunks';
import { accountOf } from '../db/syncState';
import {
  countChange,
  countIn,
  emptyTally,
  isLive,
  looksTheSame,
  noChanges,
  parentsOf,
  tombstoneOf,
  withPhotoKey,
  type Changes,
  type Tally,
} from './changes';
import { PAGE_SIZE, progressOver, type Device, type OnProgress } from './job';
import { linkPhotos } from './linkPhotos';

export interface UndoOutcome {
  changes: Changes;
  /** Restored records that stay: they were edited since, newer records belong to them, or an account may own them. */
  kept: Tally;
}

interface Reversal {
  current: RecordVersion;
  previous: RecordVersion | undefined;
}

/** The restore that an undo would take back. After that, the one before it can be undone. */
export async function undoableRestore(reader: Reader, now: number): Promise<PastRestore | null> {
  return latestRestore(reader, await accountOf(reader), now);
}

async function planUndo(
  reader: Reader,
  restore: PastRestore,
  onProgress?: OnProgress,
  apply?: (reversals: Reversal[]) => Promise<void>,
): Promise<UndoOutcome> {
  const ids = await idsToUndo(reader, restore.id);
  const advance = progressOver(ids.length, onProgress);
  // An account that was joined after the restore may have had the added records all along.
  const mayRemove = restore.accountId === (await accountOf(reader));
  const outcome = { changes: noChanges(), kept: emptyTally() };
  const inUse = new Set<string>();

  for (const page of chunks(ids, PAGE_SIZE)) {
    const stored = await getVersions(reader, page);
    const copies = await getSafetyCopies(reader, restore.id, page);
    const reversals: Reversal[] = [];
    for (const id of page) {
      const current = stored.get(id);
      if (!current) continue;
      const copy = copies.get(id);
      const removes = isLive(current) && !isLive(copy?.previous);
      const reverses =
        copy && looksTheSame(current, copy.written) && !(removes && (!mayRemove || inUse.has(id)));
      if (reverses) {
        reversals.push({ current, previous: copy.previous });
        countChange(outcome.changes, current, copy.previous);
      } else if (copy && isLive(current) && !looksTheSame(copy.previous, copy.written))
        countIn(outcome.kept, current);
      const result = reverses ? copy.previous : current;
      if (result) for (const parent of parentsOf(result)) inUse.add(parent);
    }
    await apply?.(reversals);
    advance(page.length);
  }
  return outcome;
}

export const previewUndo = (reader: Reader, restore: PastRestore, onProgress?: OnProgress) =>
  planUndo(reader, restore, onProgress);

/** Takes back the latest restore in one transaction, and leaves every edit made since. Null if there is none. */
export function undoRestore({ store, files }: Device, onProgress?: OnProgress): Promise<UndoOutcome | null> {
  return store.write(async (tx) => {
    const restore = await undoableRestore(tx, tx.sources.now());
    if (!restore) return null;
    const revived = new Set<string>();

    // Before the first sign-in the restore must leave no trace: its stamps and tombstones would overrule the account.
    const rollBack = async (reversals: Reversal[]) => {
      await tx.put(
        reversals.flatMap(({ previous }) => previous ?? []),
        { pending: true },
      );
      await eraseRecords(
        tx,
        reversals.flatMap(({ current, previous }) => (previous ? [] : current.id)),
      );
    };
    const editBack = (reversals: Reversal[]) =>
      tx.put(
        reversals
          .filter(({ current, previous }) => !looksTheSame(current, previous))
          .map(({ current, previous }) => ({
            ...withPhotoKey(previous ?? tombstoneOf(current), current),
            updatedAt: tx.stampAfter(current),
          })),
        { pending: true },
      );
    const reverse = (await accountOf(tx)) === null ? rollBack : editBack;

    const outcome = await planUndo(tx, restore, onProgress, (reversals) => {
      for (const { current } of reversals)
        if (current.type === 'photo' && current.deleted) revived.add(current.id);
      return reverse(reversals);
    });
    await linkPhotos(tx, files, revived);
    await forgetRestore(tx, restore.id);
    return outcome;
  });
}
