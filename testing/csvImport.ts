import { previewImport } from '../documents/import/preview';
import { readTable } from '../documents/import/table';

export const noProgress = async () => {};

/** The preview of a file with this text or these bytes, or its refusal. */
export async function previewOf(content, { answers = {}, owned = [] } = {}) {
  const bytes = Buffer.from(content);
  const table = await readTable({ size: bytes.length, read: async () => bytes });
  return 'cause' in table
    ? table
    : previewImport(table, { answers, owned, thisYear: 2026, onProgress: noProgress });
}
