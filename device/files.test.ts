import { Directory, Paths } from 'expo-file-system';
import { DAY_MS } from '../records/time';
import { resetDocuments, sharedFiles, willPick } from '../testing/documents';
import { fillDisk, resetFileSystem } from '../testing/fileSystem';
import { readAll } from '../utils/byteStreams';
import { photoFiles, photoUri } from './photoFiles';
import { pickFile } from './pickFile';
import { shareFile } from './shareFile';

jest.mock('expo-file-system', () => jest.requireActual('../testing/fileSystem'));
jest.mock('expo-document-picker', () => jest.requireActual('../testing/documents'));
jest.mock('expo-sharing', () => jest.requireActual('../testing/documents'));

afterEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
  resetDocuments();
});

const bytes = (...values) => Uint8Array.from(values);

describe('photo files', () => {
  const path = 'photos/a.jpg';

  it('writes, lists, shows and removes a file', async () => {
    expect([await photoFiles.list(), await photoFiles.read(path), await photoUri(path)]).toEqual([
      [],
      null,
      null,
    ]);
    await photoFiles.write(path, bytes(1, 2));
    await photoFiles.write(path, bytes(3));
    expect(await photoFiles.list()).toEqual([path]);
    expect(await photoFiles.read(path)).toEqual(bytes(3));
    expect(await photoUri(path)).toMatch(/^file:.*\/Documents\/photos\/a\.jpg$/);
    await photoFiles.remove(path);
    await photoFiles.remove(path);
    expect(await photoFiles.list()).toEqual([]);
  });

  it('keeps the old file, and no half of the new one, when the disk fills', async () => {
    await photoFiles.write(path, bytes(1, 2));
    fillDisk(2);
    await expect(photoFiles.write(path, bytes(3, 4, 5))).rejects.toThrow('No space');
    expect(await photoFiles.list()).toEqual([path]);
    expect(await photoFiles.read(path)).toEqual(bytes(1, 2));
  });
});

describe('picking', () => {
  it('gives null on cancel', async () => expect(await pickFile()).toBeNull());

  it('reads any part of the file, more than once', async () => {
    willPick('my backup.json', bytes(1, 2, 3, 4, 5));
    const file = await pickFile();
    expect(file).toMatchObject({ name: 'my backup.json', size: 5 });
    expect(await file.read(3, 10)).toEqual(bytes(4, 5));
    expect(await readAll(file)).toEqual(bytes(1, 2, 3, 4, 5));
  });
});

describe('sharing', () => {
  const file = (content) => ({ name: 'a.csv', mimeType: 'text/csv', content });
  const inPieces = async (sink) => {
    await sink(bytes(1, 2));
    await sink(bytes(3));
  };

  it('shares bytes, or what is written in pieces', async () => {
    await shareFile(file(bytes(9)));
    await shareFile(file(inPieces));
    expect(sharedFiles).toEqual([
      { name: 'a.csv', mimeType: 'text/csv', bytes: bytes(9) },
      { name: 'a.csv', mimeType: 'text/csv', bytes: bytes(1, 2, 3) },
    ]);
  });

  it('never offers half a file', async () => {
    fillDisk(2);
    await expect(shareFile(file(inPieces))).rejects.toThrow('No space');
    expect(sharedFiles).toEqual([]);
  });

  it('keeps a shared file for a day, for the app that received it', async () => {
    const kept = () => new Directory(Paths.cache, 'outbox').list().length;
    await shareFile(file(bytes(1)));
    await shareFile(file(bytes(2)));
    expect(kept()).toBe(2);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * DAY_MS);
    await shareFile(file(bytes(3)));
    expect(kept()).toBe(1);
  });
});
