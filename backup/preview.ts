import { getPairs, idsToRestore, parentsDeletedSince } from '../db/incomingRecords';
import type { Reader } from '../db/sql';
import { chunks } from '../utils/chunks';
import { countChange, countIn, emptyTally, isLive, noChanges, type Changes, type Tally } from './changes';
import type { CheckedBackup } from './check';
import { progressOver, type OnProgress } from '../utils/progress';
import { PAGE_SIZE } from './job';
import { RESTORE_MODES, ruleFor, type RestoreMode } from './rules';

export interface Preview {
  /** What the backup holds. */
  contents: Tally;
  changes: Record<RestoreMode, Changes>;
  /** How many records only `mergeWithDeleted` brings back. */
  deletedSince: number;
  /** Photos of the backup whose pictures it lacks. */
  photosWithoutPictures: number;
  /** Photos of this device that get their missing files back. */
  repairedPhotos: number;
}

/** What each way of restoring the checked backup would do to the collection as it is now. */
export async function previewRestore(
  reader: Reader,
  backup: CheckedBackup,
  onProgress?: OnProgress,
): Promise<Preview> {
  const ids = await idsToRestore(reader);
  const advance = progressOver(ids.length, onProgress);
  const deletedParents = await parentsDeletedSince(reader);
  const rules = RESTORE_MODES.map((mode) => ({ mode, rule: ruleFor(mode, deletedParents) }));
  const changes = { merge: noChanges(), mergeWithDeleted: noChanges(), replace: noChanges() };
  const found = { contents: emptyTally(), photosWithoutPictures: 0, repairedPhotos: 0 };

  for (const page of chunks(ids, PAGE_SIZE)) {
    for (const pair of await getPairs(reader, page)) {
      const { ours, theirs } = pair;
      for (const { mode, rule } of rules) {
        const write = rule(pair);
        if (write) countChange(changes[mode], ours, write.version);
      }
      if (!isLive(theirs)) continue;
      countIn(found.contents, theirs);
      if (theirs.type === 'photo' && !backup.photos.has(theirs.id)) found.photosWithoutPictures += 1;
      if (isLive(ours) && backup.newFiles.has(ours.id)) found.repairedPhotos += 1;
    }
    await advance(page.length);
  }
  return { ...found, changes, deletedSince: changes.mergeWithDeleted.add.total - changes.merge.add.total };
}
