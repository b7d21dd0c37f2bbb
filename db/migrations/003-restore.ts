/**
 * `incomingRecords` holds a checked backup until it is restored or put aside. `safetyCopies` holds, for each
 * record that a restore wrote, the version before it (null if there was none) and the version that it
 * wrote (null if only the stamp differs).
 */
export default `
  CREATE TABLE incomingRecords (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    data TEXT NOT NULL
  );

  CREATE TABLE restores (id INTEGER PRIMARY KEY, restoredAt TEXT NOT NULL, accountId TEXT);

  CREATE TABLE safetyCopies (
    restoreId INTEGER NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    previous TEXT,
    written TEXT,
    PRIMARY KEY (restoreId, id)
  );
`;
