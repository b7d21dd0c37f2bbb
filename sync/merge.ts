import { keepDisplaced, keepLost, markUnsettled } from '../db/syncConflicts';
import {
  getLocalVersions,
  markConfirmed,
  markInDoubt,
  markOwn,
  Pending,
  putTracked,
  type LocalVersion,
} from '../db/syncRecords';
import type { Transaction } from '../db/transaction';
import { includesEdit, lastEdit, watchIdOf, type TrackedVersion } from '../records/lineage';
import { compareVersions, type WireRecord } from './protocol';
import { fromWire, sameContent, toWire } from './versions';

/** Whether `mine` holds something that the owner chose, and `winner` lacks. */
function holdsOwnersWork(mine: TrackedVersion, winner: TrackedVersion): boolean {
  if (mine.deletedWith || sameContent(mine, winner)) return false;
  if (mine.deleted || winner.deleted) return true;
  if (mine.type === 'wearEntry') return Boolean(mine.data.note) && mine.data.note !== winner.data.note;
  return mine.type !== 'photo' && mine.type !== 'session';
}

/** Whether the owner's edit, acknowledged or not, gives way to a version whose author had not seen it. */
const isOverridden = (mine: LocalVersion, winner: TrackedVersion): boolean =>
  mine.own && !includesEdit(winner, lastEdit(mine));

export interface Replacement {
  mine?: LocalVersion;
  winner: TrackedVersion;
}

/** The one way that sync overwrites a record: what it deletes and what the owner loses are both kept. */
export async function replaceVersions(
  tx: Transaction,
  replacements: readonly Replacement[],
  { pending }: { pending: boolean },
): Promise<void> {
  const displaced = replacements.flatMap(({ mine, winner }) =>
    mine && !mine.deleted && winner.deleted ? mine : [],
  );
  const lost = replacements.flatMap(({ mine, winner }) => {
    if (!mine || !isOverridden(mine, winner) || !holdsOwnersWork(mine, winner)) return [];
    const topic = winner.deleted ? (winner.deletedWith?.id ?? mine.id) : `${mine.id} ${lastEdit(mine)}`;
    return { topic, watchId: watchIdOf(mine) ?? watchIdOf(winner), version: mine };
  });
  // A winner that is as good as the owner's version may be a restore of it, so this device goes on watching over it.
  const adopted = replacements.flatMap(({ mine, winner }) =>
    mine && !mine.deletedWith && isOverridden(mine, winner) && !holdsOwnersWork(mine, winner) ? winner : [],
  );
  await putTracked(
    tx,
    replacements.map(({ winner }) => winner),
    { pending },
  );
  await markOwn(tx, adopted);
  await keepDisplaced(tx, displaced);
  await keepLost(tx, lost);
}

/** Takes in versions that the server holds. Correct the stamps of new edits first. */
export async function mergeRecords(tx: Transaction, records: readonly WireRecord[]): Promise<void> {
  const local = await getLocalVersions(
    tx,
    records.map(({ id }) => id),
  );
  const replacements: Replacement[] = [];
  const found: LocalVersion[] = [];
  const newerHere: LocalVersion[] = [];
  const touched: TrackedVersion[] = [];

  for (const record of records) {
    const theirs = fromWire(record);
    const mine = local.get(theirs.id);
    touched.push(theirs.deleted && mine ? mine : theirs);

    if (!mine) replacements.push({ winner: theirs });
    else if (compareVersions(theirs, mine) === 0) {
      // A restore, or the same repair made on two devices, gives one version two histories. The server's holds.
      if (compareVersions(record, toWire(mine)) !== 0) replacements.push({ mine, winner: theirs });
      else if (mine.pending === Pending.inDoubt) found.push(mine);
    } else if (compareVersions(record, toWire(mine)) > 0) replacements.push({ mine, winner: theirs });
    else if (mine.pending === Pending.no) newerHere.push(mine);
  }

  await replaceVersions(tx, replacements, { pending: false });
  await markConfirmed(tx, found);
  await markInDoubt(tx, newerHere);
  await markUnsettled(tx, touched);
}
