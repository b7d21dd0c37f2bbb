import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { removeStale, writeWholeFile } from './diskFiles';
import type { OutgoingFile } from './fileTypes';

let shares = 0;

/** Writes the file and opens the share sheet. Neither platform tells whether the owner then kept it. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const outbox = new Directory(Paths.cache, 'outbox');
  removeStale(outbox);
  // A folder each: on Android the receiving app reads the file after the sheet has closed.
  const file = new File(outbox, `${Date.now()}-${++shares}`, name);
  await writeWholeFile(file, content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
