import { shapes, type Data, type RecordType, type RecordVersion } from '../records/shapes';
import { toInstant } from '../records/time';
import { chunks } from '../utils/chunks';
import { getVersions } from './records';
import { ROW_COLUMNS, toRow } from './rows';
import type { Connection, Reader, SqlValue } from './sql';

/** What a write changed: anything that screens show, records that now await upload, or settings. */
export type Topic = 'records' | 'pending' | 'settings';

export interface Sources {
  /** The time that edits are stamped with, in ms. */
  now(): number;
  newId(): string;
}

const ROWS_PER_STATEMENT = 1000;
const UPSERT = `
  INSERT INTO records (${ROW_COLUMNS.join(', ')})
  SELECT ${ROW_COLUMNS.map((_, i) => `value ->> ${i}`).join(', ')} FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET ${ROW_COLUMNS.slice(1)
    .map((column) => `${column} = excluded.${column}`)
    .join(', ')}`;

/** The one way that records are written. `Store.write` hands it out. */
export class Transaction implements Reader {
  readonly changed = new Set<Topic>();

  constructor(
    private readonly connection: Connection,
    readonly sources: Sources,
  ) {}

  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.connection.all(sql, params);
  }

  /** For the tables that stay on this device. Add to `changed` if screens should hear of it. */
  run(sql: string, params?: SqlValue[]): Promise<void> {
    return this.connection.run(sql, params);
  }

  /** A stamp for an edit made now. It exceeds the version that it replaces, whatever the clock says. */
  stampAfter(replaced?: Pick<RecordVersion, 'updatedAt'>): string {
    return toInstant(Math.max(this.sources.now(), replaced ? Date.parse(replaced.updatedAt) + 1 : 0));
  }

  /** Creates or edits a record, and returns its id. */
  async save<T extends RecordType>(type: T, data: Data<T>, id = this.sources.newId()): Promise<string> {
    await this.saveAll(type, [{ id, data }]);
    return id;
  }

  /** Keeps the stored fields that `data` does not name, a newer app's among them. Saving no change is no edit. */
  async saveAll<T extends RecordType>(
    type: T,
    records: readonly { id: string; data: Data<T> }[],
  ): Promise<void> {
    const stored = await getVersions(
      this,
      records.map(({ id }) => id),
    );
    const edits = records.flatMap(({ id, data: given }) => {
      const before = stored.get(id);
      const data = { ...before?.data, ...shapes[type].parse(given) };
      const unchanged = before?.deleted === false && JSON.stringify(before.data) === JSON.stringify(data);
      return unchanged ? [] : [{ type, id, updatedAt: this.stampAfter(before), deleted: false, data }];
    });
    await this.put(edits, { pending: true });
  }

  /** Leaves tombstones, which keep nothing of what was deleted. */
  async remove(ids: readonly string[]): Promise<void> {
    const live = [...(await getVersions(this, ids)).values()].filter(({ deleted }) => !deleted);
    await this.put(
      live.map((before) => ({ ...before, updatedAt: this.stampAfter(before), deleted: true, data: {} })),
      { pending: true },
    );
  }

  /** Stores versions exactly as given, over whatever is there. */
  async put(versions: readonly RecordVersion[], { pending }: { pending: boolean }): Promise<void> {
    for (const chunk of chunks(versions, ROWS_PER_STATEMENT)) {
      await this.run(UPSERT, [JSON.stringify(chunk.map((version) => toRow(version, pending)))]);
      this.changed.add('records');
      if (pending) this.changed.add('pending');
    }
  }
}
