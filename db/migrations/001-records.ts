/**
 * Every synced record is a row of `records`, with its fields as JSON, so that types and fields from
 * a newer app pass through untouched. The columns after `data` are derived from it: see `db/rows.ts`.
 */
export default `
  CREATE TABLE records (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    pending INTEGER NOT NULL,
    data TEXT NOT NULL,
    readable INTEGER NOT NULL,
    watchId TEXT,
    sortKey TEXT,
    searchText TEXT
  );
  CREATE INDEX recordsOfWatch ON records (type, watchId, sortKey, id) WHERE readable = 1;
  CREATE INDEX recordsPending ON records (id) WHERE pending = 1;

  CREATE TABLE photoFiles (
    id TEXT NOT NULL PRIMARY KEY,
    localPath TEXT NOT NULL,
    uploadState TEXT NOT NULL CHECK (uploadState IN ('pending', 'uploaded', 'failed'))
  );

  CREATE TABLE settings (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
`;
