import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../records/time';
import { addReadingOn, memoryPhotoFiles, openStore, START, watchFields } from '../testing/store';
import { DatabaseTooNewError } from './migrations';
import { listPhotos, photoPath, sweepPhotoFiles } from './photos';
import { getVersions } from './records';
import { countReadings, getCurrentSession, listSessions, startSession } from './sessions';
import { addPhotos, deleteWatch, getWatch, saveWatch, searchWatches } from './watches';

async function storeWithWatch(options = {}) {
  const store = await openStore(options);
  const id = await store.write((tx) => saveWatch(tx, watchFields()));
  const version = async () => (await store.read((db) => getVersions(db, [id]))).get(id);
  return { store, id, version };
}

test('a failed write stores nothing and does not block the next', async () => {
  const store = await openStore();
  const failed = store.write(async (tx) => {
    await saveWatch(tx, watchFields({ name: 'Lost' }));
    await saveWatch(tx, watchFields({ beatRateBph: 1 }));
  });
  const next = store.write((tx) => saveWatch(tx, watchFields({ name: 'Kept' })));
  await expect(failed).rejects.toThrow('beatRateRange');
  await next;
  expect((await store.read((db) => searchWatches(db, '', 10))).map((w) => w.name)).toEqual(['Kept']);
});

test('a full disk is reported and leaves what was stored', async () => {
  const database = new Database(':memory:');
  const { store } = await storeWithWatch({ database });
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  await expect(
    store.write((tx) => saveWatch(tx, watchFields({ notes: 'x'.repeat(9000) }))),
  ).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(await store.read((db) => searchWatches(db, '', 10))).toHaveLength(1);
});

test('refuses a database from a newer app', async () => {
  const database = new Database(':memory:');
  database.pragma('user_version = 999');
  await expect(openStore({ database })).rejects.toThrow(DatabaseTooNewError);
});

test('an edit outranks the version it replaces even if the clock went back, and keeps unknown fields', async () => {
  let now = START;
  const { store, id, version } = await storeWithWatch({ now: () => now });
  const before = await version();
  await store.write((tx) =>
    tx.put([{ ...before, data: { ...before.data, strap: 'nylon' } }], { pending: false }),
  );
  now -= 365 * DAY_MS;
  await store.write((tx) => saveWatch(tx, watchFields({ name: 'Pilot' }), id));
  expect(await version()).toMatchObject({
    updatedAt: '2026-03-01T08:00:00.001Z',
    data: { name: 'Pilot', strap: 'nylon', createdAt: before.data.createdAt },
  });
});

test('readings, photos and an unchanged save are no edit of the watch', async () => {
  const { store, id, version } = await storeWithWatch();
  const before = await version();
  await store.write(async (tx) => {
    await addReadingOn(tx, id, 0, 0);
    await addPhotos(tx, id, [randomUUID()]);
    await saveWatch(tx, watchFields(), id);
  });
  expect(await version()).toEqual(before);
});

test('last measured follows deletions', async () => {
  const { store, id } = await storeWithWatch();
  const lastMeasured = async () => (await store.read((db) => getWatch(db, id))).lastMeasuredAt;
  const older = await store.write((tx) => addReadingOn(tx, id, 0, 0));
  const newer = await store.write((tx) => addReadingOn(tx, id, 1, 2));
  expect(await lastMeasured()).toBe('2026-03-02T08:00:00.000Z');
  await store.write((tx) => tx.remove([newer]));
  expect(await lastMeasured()).toBe('2026-03-01T08:00:00.000Z');
  await store.write((tx) => tx.remove([older]));
  expect(await lastMeasured()).toBeNull();
});

test('deleting a watch leaves empty tombstones for it and its records, and spares the others', async () => {
  const { store, id, version } = await storeWithWatch();
  await store.write(async (tx) => {
    await addReadingOn(tx, id, 0, 0);
    await addPhotos(tx, id, [randomUUID()]);
    await addReadingOn(tx, await saveWatch(tx, watchFields({ name: 'Other' })), 0, 0);
    await deleteWatch(tx, id);
  });
  expect(await version()).toMatchObject({ deleted: true, data: {} });
  expect(await store.read((db) => listSessions(db, id))).toEqual([]);
  expect(await store.read((db) => listPhotos(db, id))).toEqual([]);
  expect(await store.read((db) => countReadings(db, 10))).toBe(1);
});

test('search ignores case, accents and word order, and treats wildcards as text', async () => {
  const store = await openStore();
  await store.write(async (tx) => {
    await saveWatch(tx, watchFields({ name: 'Tangente', brand: 'Nomos Glashütte' }));
    await saveWatch(tx, watchFields({ name: "älteste 100% O'Hara" }));
  });
  const found = async (text) => (await store.read((db) => searchWatches(db, text, 10))).map((w) => w.name);
  expect(await found('')).toEqual(["älteste 100% O'Hara", 'Tangente']);
  expect(await found(' GLASHUTTE tang ')).toEqual(['Tangente']);
  expect(await found('%')).toEqual(["älteste 100% O'Hara"]);
});

test('a reset keeps the old rate and starts from nothing', async () => {
  const { store, id } = await storeWithWatch();
  await store.write(async (tx) => {
    await addReadingOn(tx, id, 0, 0);
    await addReadingOn(tx, id, 2, 6);
    await startSession(tx, id, START + 3 * DAY_MS);
    await addReadingOn(tx, id, 3, -40);
  });
  const sessions = await store.read((db) => listSessions(db, id));
  expect(sessions.map(({ status, figures }) => [status, figures.observed])).toEqual([
    ['closed', { kind: 'rate', secPerDay: 3 }],
    ['active', { kind: 'needsReadings', missing: 1 }],
  ]);
  expect(await store.read((db) => getCurrentSession(db, id))).toEqual(sessions[1]);
});

test('the sweep removes stray and long-deleted photo files only', async () => {
  let now = START;
  const { store, id } = await storeWithWatch({ now: () => now });
  const files = memoryPhotoFiles();
  const [kept, longGone, justGone, stray] = Array.from({ length: 4 }, () => randomUUID());
  for (const photo of [kept, longGone, justGone, stray])
    await files.write(photoPath(photo), new Uint8Array(1));
  await store.write((tx) => addPhotos(tx, id, [kept, longGone, justGone]));
  await store.write((tx) => tx.remove([longGone]));
  now += 31 * DAY_MS;
  await store.write((tx) => tx.remove([justGone]));
  await sweepPhotoFiles(store, files);
  expect(await files.list()).toEqual([kept, justGone].map(photoPath));
});
