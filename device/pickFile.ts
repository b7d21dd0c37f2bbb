import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { removeStale } from './diskFiles';
import type { PickedFile } from './fileTypes';

/**
 * Lets the owner choose a file; null if they cancel. Any file can be chosen, because mail and cloud
 * apps label JSON and CSV with all sorts of types, and a filter would grey out the right file.
 */
export async function pickFile(): Promise<PickedFile | null> {
  removeStale(new Directory(Paths.cache, 'DocumentPicker'));
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    // Android's providers need not report a size, so it comes from the copy.
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
