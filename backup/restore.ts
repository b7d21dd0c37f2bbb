import { listAllPhotos } from '../db/backupRows';
import { assertIncoming, idsToRestore, parentsDeletedSince, resetIncoming } from '../db/incomingRecords';
import { addRestore, addSafetyCopies, nextRestoreId } from '../db/safetyCopies';
import type { Transaction } from '../db/transaction';
import type { RecordVersion } from '../records/shapes';
import { WIRE_LIMITS } from '../sync/protocol';
import { chunks } from '../utils/chunks';
import { accountOf } from '../db/syncState';
import { countChange, isLive, looksTheSame, noChanges, type Changes } from './changes';
import type { CheckedBackup } from './check';
import { putPhotoInPlace } from './incomingPhotos';
import { PAGE_SIZE, progressOver, type Device, type OnProgress } from './job';
import { linkPhotos } from './linkPhotos';
import { getPairs } from './pairs';
import { ruleFor, type Pair, type RestoreMode, type Write } from './rules';

/** Roughly how many records take as long to restore as one photo's file. */
const PHOTO_STEPS = 50;

/** An edit also exceeds the backup's stamp, which the server may hold, unless no server would have taken that. */
function stamped(tx: Transaction, { ours, theirs }: Pair, { version, asEdit }: Write): RecordVersion {
  if (!asEdit) return version;
  const theirTime = theirs ? Date.parse(theirs.updatedAt) : 0;
  const theirsIsLatest =
    theirTime <= tx.sources.now() + WIRE_LIMITS.futureMs && !(ours && Date.parse(ours.updatedAt) > theirTime);
  return { ...version, updatedAt: tx.stampAfter(theirsIsLatest ? (theirs ?? ours) : ours) };
}

/**
 * Restores the checked backup in one transaction, with a safety copy of each record before it is written.
 * If this fails, the collection is as it was and the restore can be tried again.
 */
export function restoreBackup(
  { store, files }: Device,
  backup: CheckedBackup,
  mode: RestoreMode,
  onProgress?: OnProgress,
): Promise<Changes> {
  return store.write(async (tx) => {
    await assertIncoming(tx, backup.id);
    const ids = await idsToRestore(tx);
    const advance = progressOver(ids.length + backup.newFiles.size * PHOTO_STEPS, onProgress);
    const rule = ruleFor(mode, await parentsDeletedSince(tx));
    const restore = {
      id: await nextRestoreId(tx),
      restoredAt: tx.stampAfter(),
      accountId: await accountOf(tx),
    };
    const changes = noChanges();
    const revived = new Set<string>();
    let copied = 0;

    for (const page of chunks(ids, PAGE_SIZE)) {
      const writes = (await getPairs(tx, page)).flatMap((pair) => {
        const write = rule(pair);
        return write ? [{ previous: pair.ours, written: stamped(tx, pair, write) }] : [];
      });
      // Once a server has seen a stamp it can't be taken back, so only the content is worth a copy.
      const copies = writes.filter(
        ({ previous, written }) => restore.accountId === null || !looksTheSame(previous, written),
      );
      await addSafetyCopies(tx, restore.id, copies);
      await tx.put(
        writes.map(({ written }) => written),
        { pending: true },
      );
      for (const { previous, written } of copies) {
        countChange(changes, previous, written);
        if (written.type === 'photo' && !isLive(previous)) revived.add(written.id);
      }
      copied += copies.length;
      advance(page.length);
    }

    for (const { id } of await listAllPhotos(tx)) {
      if (!backup.newFiles.has(id)) continue;
      await putPhotoInPlace(files, id);
      revived.add(id);
      advance(PHOTO_STEPS);
    }
    await linkPhotos(tx, files, revived);
    if (copied > 0) await addRestore(tx, restore);
    await resetIncoming(tx, null);
    return changes;
  });
}
