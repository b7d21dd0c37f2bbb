import { MINUTE_MS } from '../records/time';
import { pourInto, type OutgoingFile } from './fileTypes';

/** Long enough for the owner to answer the browser's question of where to save. */
const KEEP_MS = 10 * MINUTE_MS;

/** Downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // The browser keeps blobs outside the page's memory, and on disk when they grow large.
  const parts: Blob[] = [];
  await pourInto(async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])), content);
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
