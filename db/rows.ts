import { isReadable, type Data, type RecordType, type RecordVersion, type Saved } from '../records/shapes';
import { toInstant } from '../records/time';
import { foldText } from '../utils/foldText';
import type { SqlValue } from './sql';

const inUtc = (instant: string) => toInstant(Date.parse(instant));

/** What each type's lists are ordered by. */
const SORT_KEYS: { [T in RecordType]: (data: Data<T>) => string } = {
  watch: ({ name }) => foldText(name),
  photo: ({ addedAt }) => inUtc(addedAt),
  session: ({ startedAt }) => inUtc(startedAt),
  manualReading: ({ takenAt }) => inUtc(takenAt),
  timegrapherResult: ({ measuredAt }) => inUtc(measuredAt),
  coachRun: ({ startedAt }) => inUtc(startedAt),
  coachUse: ({ completedAt }) => inUtc(completedAt),
  wearEntry: ({ date }) => date,
  serviceEntry: ({ date }) => date,
};

const sortKey = <T extends RecordType>(type: T, data: Data<T>) => SORT_KEYS[type](data);

const searchText = ({ name, brand, model, reference, serial, movement }: Data<'watch'>) =>
  foldText([name, brand, model, reference, serial, movement].join(' '));

export const ROW_COLUMNS = [
  'id',
  'type',
  'updatedAt',
  'deleted',
  'pending',
  'data',
  'readable',
  'watchId',
  'sortKey',
  'searchText',
];

/** The values of `ROW_COLUMNS`. A version that this app can't read is stored whole and left out of every list. */
export function toRow(version: RecordVersion, pending: boolean): SqlValue[] {
  const { id, type, updatedAt, deleted, data } = version;
  const readable = isReadable(version);
  return [
    id,
    type,
    updatedAt,
    Number(deleted),
    Number(pending),
    JSON.stringify(data),
    Number(readable),
    type !== 'watch' && typeof data.watchId === 'string' ? data.watchId : null,
    readable ? sortKey(type as RecordType, data as Data<RecordType>) : null,
    readable && type === 'watch' ? searchText(data as Data<'watch'>) : null,
  ];
}

export const VERSION_COLUMNS = 'type, id, updatedAt, deleted, data';
export type VersionRow = Omit<RecordVersion, 'deleted' | 'data'> & { deleted: number; data: string };

export function toVersion({ type, id, updatedAt, deleted, data }: VersionRow): RecordVersion {
  return { type, id, updatedAt, deleted: deleted === 1, data: JSON.parse(data) };
}

export type SavedRow = Pick<VersionRow, 'id' | 'updatedAt' | 'data'>;

/** For readable rows only: their shape was checked when they were written. */
export function toSaved<T extends RecordType>({ id, updatedAt, data }: SavedRow): Saved<T> {
  return Object.assign(JSON.parse(data), { id, updatedAt });
}
