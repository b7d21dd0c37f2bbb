/**
 * What sync keeps on the device. docs/sync.md gives the rules that these serve.
 *
 * `records.pending` is one of `Pending` in `db/syncRecords.ts`. The new columns:
 * - `edits`: the ids of the edits that led to this version, newest first.
 * - `ownEdit`: the last edit that the owner made on this device.
 * - `deletedWith`: on a tombstone, the watch or session that took it along.
 * - `editedAt`: what the device's clock read at the edit, until the stamp is corrected by server time.
 * - `replacedAt`: the stamp that the corrected one must exceed.
 * - `refused`: the server did not take it in this round.
 */
export default `
  ALTER TABLE records ADD COLUMN edits TEXT NOT NULL DEFAULT '';
  ALTER TABLE records ADD COLUMN ownEdit TEXT;
  ALTER TABLE records ADD COLUMN deletedWith TEXT;
  ALTER TABLE records ADD COLUMN editedAt INTEGER;
  ALTER TABLE records ADD COLUMN replacedAt TEXT;
  ALTER TABLE records ADD COLUMN refused INTEGER NOT NULL DEFAULT 0;

  DROP INDEX recordsPending;
  CREATE INDEX recordsToPush ON records (refused, type <> 'watch', type <> 'session') WHERE pending > 0;
  CREATE INDEX recordsUncorrected ON records (editedAt) WHERE editedAt IS NOT NULL;
  CREATE INDEX readingsOfSession ON records (data ->> 'sessionId') WHERE readable = 1 AND type = 'manualReading';
  CREATE INDEX photosToUpload ON photoFiles (uploadState) WHERE uploadState <> 'uploaded';

  CREATE TABLE syncState (
    since INTEGER,
    seen INTEGER,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    clockCheckedAt INTEGER,
    waitingSince INTEGER,
    lastConfirmedAt INTEGER
  );
  INSERT INTO syncState DEFAULT VALUES;

  -- Watches and sessions whose records a pull touched, until the pull is complete.
  CREATE TABLE unsettled (id TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID;

  -- The last content of records that another device deleted.
  CREATE TABLE displaced (
    id TEXT NOT NULL PRIMARY KEY,
    watchId TEXT,
    displacedAt INTEGER NOT NULL,
    version TEXT NOT NULL
  );
  CREATE INDEX displacedOfWatch ON displaced (watchId);
  CREATE TRIGGER recordReturns AFTER UPDATE OF deleted ON records WHEN old.deleted AND NOT new.deleted
  BEGIN
    DELETE FROM displaced WHERE id = new.id;
  END;

  -- Versions written here that lost to another device. Those with one topic make one notice.
  CREATE TABLE lostEdits (
    topic TEXT NOT NULL,
    id TEXT NOT NULL,
    watchId TEXT,
    lostAt INTEGER NOT NULL,
    version TEXT NOT NULL,
    PRIMARY KEY (topic, id)
  );
`;
