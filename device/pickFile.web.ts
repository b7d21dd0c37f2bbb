import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './fileTypes';

/** Lets the owner choose a file; null if they cancel. */
export async function pickFile(): Promise<PickedFile | null> {
  // By default the picker reads the whole file into a base64 string.
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
