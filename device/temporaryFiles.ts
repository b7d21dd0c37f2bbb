import { File, Paths } from 'expo-file-system';

/** Reads a file that a native module made for the app. */
export const readTemporary = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Deletes only the app's own copies, never a file of the owner's. */
export function discardTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
