import fc from 'fast-check';
import assert from 'node:assert/strict';
import { undoRestore } from '../backup/undo';
import { photoPath } from '../db/photos';
import { getRecord } from '../db/records';
import { deleteSession, startSession } from '../db/sessions';
import { addPhotos, deleteWatch, saveWatch } from '../db/watches';
import { DAY_MS, MINUTE_MS } from '../records/time';
import { wearEntryId } from '../records/wear';
import { dismissLostEdit, putBack } from '../sync/lostEdits';
import { backUp, restoreFrom } from './backup';
import { addReadingOn, watchFields } from './store';
import { breakConnection, jpeg, syncAll } from './syncWorld';

const YEAR_MS = 365 * DAY_MS;
const SKEWS = [0, 0, YEAR_MS, -YEAR_MS, 7 * MINUTE_MS, -7 * MINUTE_MS];

const choose = (items, n) => items[n % items.length];

function rowsOf({ database }) {
  const rows = database.prepare('SELECT id, type, updatedAt, deleted, data FROM records ORDER BY id').all();
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data) }));
}

const liveOf = (device, ...types) =>
  rowsOf(device).filter(({ type, deleted }) => !deleted && (types.length === 0 || types.includes(type)));

/** Each thing that the owner enters carries a mark that no other has. A photo's is its id. */
const markOf = ({ id, type, deleted, data }) =>
  deleted ? undefined : type === 'photo' ? id : (data.notes ?? data.note);

/** Runs `act` on one of the device's records of these types, if it has any. */
const onOne = (types, act) => async (device, step, run) => {
  const record = choose(liveOf(device, ...types), step.n);
  if (record) await device.store.write((tx) => act(tx, record, `mark ${run.marks++}`, step, device));
};

/** What the owner does. Each has its weight. */
const EDITS = {
  addWatch: [
    3,
    (device, _, run) =>
      device.store.write((tx) => saveWatch(tx, watchFields({ notes: `mark ${run.marks++}` }))),
  ],
  editWatch: [6, onOne(['watch'], (tx, { id }, notes) => saveWatch(tx, watchFields({ notes }), id))],
  addReading: [8, onOne(['watch'], (tx, { id }, note, { m }) => addReadingOn(tx, id, m % 9, 0, { note }))],
  editReading: [
    3,
    onOne(['manualReading'], (tx, { id, data }, note) => tx.save('manualReading', { ...data, note }, id)),
  ],
  newSession: [2, onOne(['watch'], (tx, { id }) => startSession(tx, id, tx.sources.now()))],
  logWear: [
    3,
    onOne(['watch'], (tx, { id }, note, { m }) => {
      const date = `2026-03-0${1 + (m % 2)}`;
      return tx.save('wearEntry', { watchId: id, date, note }, wearEntryId(id, date));
    }),
  ],
  addPhoto: [
    3,
    onOne(['watch'], async (tx, { id }, _mark, _step, { files }) => {
      const photoId = tx.sources.newId();
      await files.write(photoPath(photoId), Uint8Array.from(jpeg(photoId)));
      await addPhotos(tx, id, [photoId]);
    }),
  ],
  deleteWatch: [3, onOne(['watch'], (tx, { id }) => deleteWatch(tx, id))],
  deleteSession: [
    2,
    onOne(['session'], async (tx, { id }) => deleteSession(tx, await getRecord(tx, 'session', id))),
  ],
  deleteOther: [3, onOne(['manualReading', 'photo', 'wearEntry'], (tx, { id }) => tx.remove([id]))],
  answerNotice: [
    4,
    async (device, { n, m }, run) => {
      const lost = choose(await device.lostEdits(), n);
      if (!lost) return;
      if (m % 4 > 0) return device.store.write((tx) => putBack(tx, lost.topic));
      await device.store.write((tx) => dismissLostEdit(tx, lost.topic));
      for (const version of lost.versions) run.owed.delete(markOf(version));
    },
  ],
  replace: [
    1,
    (device, { n }, run) => run.backups.length && restoreFrom(device, choose(run.backups, n), 'replace'),
  ],
  merge: [
    2,
    (device, { n, m }, run) =>
      run.backups.length &&
      restoreFrom(device, choose(run.backups, n), choose(['merge', 'mergeWithDeleted'], m)),
  ],
  undoRestore: [1, (device) => undoRestore(device)],
};

/** Makes an edit, and notes from the rows alone what it entered and what it knowingly overwrote. */
async function edit(name, device, step, run) {
  run.world.now += 10_000;
  const before = new Map(rowsOf(device).map((row) => [row.id, row]));
  await EDITS[name][1](device, step, run);
  const after = new Map(rowsOf(device).map((row) => [row.id, row]));
  // These two may write a version with its old stamp, which then makes no claim against a newer one.
  const claims = name !== 'merge' && name !== 'undoRestore';
  for (const id of new Set([...before.keys(), ...after.keys()])) {
    const [old, row] = [before.get(id), after.get(id)];
    if (old?.updatedAt === row?.updatedAt && (old && markOf(old)) === (row && markOf(row))) continue;
    if (old && !(row && markOf(row) === markOf(old))) run.owed.delete(markOf(old));
    if (row && claims && markOf(row)) run.owed.add(markOf(row));
    if (row && !claims && Date.parse(row.updatedAt) > run.world.now) run.restoredAhead.add(id);
    run.lastEdits.set(id, row && claims ? row : null);
    if (row?.deleted && ['watch', 'session'].includes(row.type)) run.deletedParents.add(id);
    if (row && !row.deleted)
      run.parents.set(id, [...(run.parents.get(id) ?? []), row.data.watchId, row.data.sessionId]);
  }
}

async function sync(device) {
  const { state } = await device.status();
  if (state === 'off' || state === 'signInNeeded') await device.signIn();
  return device.sync();
}

/** Syncs with `disturb` standing in for one of the round's calls. */
async function disturbedSync(device, { n }, disturb) {
  let untilThen = n % 8;
  device.intercept = (_call, deliver) => (untilThen-- === 0 ? disturb(deliver) : deliver());
  await device.sync();
  device.intercept = null;
}

const rollBack = (_device, { n }, { world, snapshots }) =>
  snapshots.length > 0 && world.server.restore(choose(snapshots, n));

/** What happens to a device, its network or the server. */
const EVENTS = {
  sync: [22, sync],
  lostReply: [5, (device, step) => disturbedSync(device, step, (deliver) => deliver().then(breakConnection))],
  serverError: [1, (device, step) => disturbedSync(device, step, async () => ({ status: 503 }))],
  editDuringCall: [
    4,
    (device, step, run) =>
      disturbedSync(device, step, async (deliver) => {
        const reply = await deliver();
        await edit(choose(Object.keys(EDITS), step.m), device, { n: step.m >> 4, m: step.n >> 4 }, run);
        return reply;
      }),
  ],
  editDuringItsPush: [
    2,
    async (device, step, run) => {
      await edit('editWatch', device, step, run);
      device.on('POST /sync/push', async (deliver) => {
        device.intercept = null;
        await edit('editWatch', device, step, run);
        return deliver();
      });
      await device.sync();
      device.intercept = null;
    },
  ],
  otherSyncsDuringCall: [
    4,
    (device, step, { devices }) =>
      disturbedSync(device, step, async (deliver) => {
        await sync(
          choose(
            devices.filter((other) => other !== device),
            step.m,
          ),
        );
        return deliver();
      }),
  ],
  rollBackDuringCall: [
    1,
    (device, step, run) =>
      disturbedSync(device, step, async (deliver) => (rollBack(device, step, run), deliver())),
  ],
  crash: [
    5,
    async (device, { n }) => {
      device.stepsToLive = n % 120;
      await device.sync();
      await device.launch();
    },
  ],
  partition: [3, (device, { n }) => (device.online = n % 3 > 0)],
  setClock: [
    1,
    (device, { n }, run) => {
      device.skewMs = choose(SKEWS, n);
      run.clockWasSet = true;
    },
  ],
  wait: [1, (_device, { n }, { world }) => (world.now += (n % 48) * 60 * MINUTE_MS)],
  signOut: [1, (device) => device.client.signOut()],
  backUp: [3, async (device, _, { backups }) => backups.push(await backUp(device))],
  copyServer: [3, (_device, _, { world, snapshots }) => snapshots.push(world.server.snapshot())],
  rollBack: [2, rollBack],
  emptyServer: [1, (_device, _, { world }) => world.server.reset()],
};

const actions = Object.entries({ ...EDITS, ...EVENTS }).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);
const step = fc.record({
  action: fc.constantFrom(...actions),
  device: fc.nat(2),
  n: fc.nat(999),
  m: fc.nat(999),
});

export const histories = fc.record({
  skews: fc.tuple(...Array(3).fill(fc.constantFrom(...SKEWS))),
  lateJoiner: fc.boolean(),
  steps: fc.array(step, { maxLength: 100, size: 'max' }),
});

async function checkEnd({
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

/** Plays one history on three devices, heals the network, and checks where it ends. */
export async function playHistory(world, { skews, lateJoiner, steps }) {
  world.reset();
  const devices = [];
  for (const [index, skewMs] of skews.entries())
    devices.push(await world.addDevice({ skewMs, signedIn: !(lateJoiner && index === 2) }));
  const run = {
    world,
    devices,
    marks: 0,
    backups: [],
    snapshots: [],
    /** Marks that no owner has knowingly overwritten, deleted or dismissed. */
    owed: new Set(),
    lastEdits: new Map(),
    /** Records that a backup gave a stamp from a fast clock, which no device can correct. */
    restoredAhead: new Set(),
    parents: new Map(),
    deletedParents: new Set(),
  };

  for (const name of ['addWatch', 'addReading']) await edit(name, devices[0], { n: 0, m: 0 }, run);
  for (const device of devices) await device.sync();
  for (const step of steps) {
    const device = devices[step.device];
    if (step.action in EDITS) await edit(step.action, device, step, run);
    else await EVENTS[step.action][1](device, step, run);
  }

  for (const device of devices) {
    device.online = true;
    if (!(await sync(device)).ok) await sync(device);
  }
  await syncAll(...devices);
  await checkEnd(run);
}
