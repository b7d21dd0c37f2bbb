import assert from 'node:assert/strict';
import { photoPath } from '../../db/photos';
import { jpeg, syncAll } from '../syncWorld';
import { liveOf, markOf, rowsOf } from './rows';

export async function checkEnd({
  world,
  devices,
  owed,
  lastEdits,
  restoredAhead,
  clockWasSet,
  deletedParents,
  parents,
}) {
  const newcomer = await world.addDevice();
  await syncAll(newcomer);
  const rows = rowsOf(newcomer);
  const live = new Map(liveOf(newcomer).map((row) => [row.id, row]));
  const accounted = new Set(rows.map(markOf));

  for (const device of [...devices, newcomer]) {
    assert.equal(
      JSON.stringify(rowsOf(device)),
      JSON.stringify(rows),
      'Every device holds what the server holds.',
    );
    assert.equal((await device.status()).state, 'ok');
    for (const { id } of liveOf(device, 'photo'))
      assert.equal(
        String(await device.files.read(photoPath(id))),
        String(jpeg(id)),
        'Every photo has its picture.',
      );
    for (const { versions } of await device.lostEdits())
      for (const version of versions) accounted.add(markOf(version));
  }
  for (const { data } of live.values())
    for (const id of [data.watchId, data.sessionId])
      assert(!id || live.has(id), 'No record outlives its parent.');
  for (const mark of owed) assert(accounted.has(mark), `"${mark}" is there, or is offered to be put back.`);

  // A clock that was set leaves the order of edits open, and a deleted parent overrides its records.
  for (const [id, last] of clockWasSet ? [] : lastEdits) {
    if (!last || restoredAhead.has(id) || parents.get(id)?.some((parent) => deletedParents.has(parent)))
      continue;
    assert.equal(
      live.has(id) && markOf(live.get(id)),
      !last.deleted && markOf(last),
      `The last edit of ${id} wins.`,
    );
  }
}
