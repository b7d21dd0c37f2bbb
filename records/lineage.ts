import type { RecordVersion } from './shapes';

/** Each write on a device is one edit, with a random id of this length. */
export const EDIT_ID_LENGTH = 8;
/** A version remembers this many of the edits that led to it. */
export const EDITS_KEPT = 32;

/** The watch or session whose deletion took a record along, and the edit that deleted it. */
export interface Deletion {
  id: string;
  edit: string;
}

/** A version with its history, from which a device can tell whether its author knew another version. */
export interface TrackedVersion extends RecordVersion {
  /** Edit ids end to end, newest first. */
  edits: string;
  deletedWith: Deletion | null;
}

export const lastEdit = ({ edits }: TrackedVersion): string => edits.slice(0, EDIT_ID_LENGTH);

export function includesEdit({ edits }: TrackedVersion, edit: string): boolean {
  for (let at = 0; at < edits.length; at += EDIT_ID_LENGTH) if (edits.startsWith(edit, at)) return true;
  return false;
}

export const isParent = ({ type }: RecordVersion): boolean => type === 'watch' || type === 'session';

/** The watch, then the session, that a live record belongs to. */
export function parentIds({ type, data }: RecordVersion): string[] {
  const ids = type === 'watch' ? [] : [data.watchId, type === 'manualReading' && data.sessionId];
  return ids.filter((id) => typeof id === 'string');
}

/** The watch that a live record is, or belongs to. */
export const watchIdOf = (version: RecordVersion): string | null =>
  version.type === 'watch' ? version.id : (parentIds(version)[0] ?? null);
