import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_FOLDER, type PhotoFiles } from '../db/photos';
import { writeWholeFile } from './diskFiles';

const fileAt = (localPath: string) => new File(Paths.document, localPath);
let writes = 0;

export const photoFiles: PhotoFiles = {
  async read(localPath) {
    const file = fileAt(localPath);
    return file.exists ? file.bytes() : null;
  },

  async write(localPath, bytes) {
    // If the app is killed here, the sweep at launch removes the draft.
    const draft = fileAt(`${localPath}.${++writes}.part`);
    await writeWholeFile(draft, bytes);
    await draft.move(fileAt(localPath), { overwrite: true });
  },

  async remove(localPath) {
    const file = fileAt(localPath);
    if (file.exists) file.delete();
  },

  async list() {
    const folder = new Directory(Paths.document, PHOTO_FOLDER);
    return folder.exists ? folder.list().map(({ name }) => `${PHOTO_FOLDER}/${name}`) : [];
  },
};

/** A URI that an image view can show, or null when the file is missing. */
export async function photoUri(localPath: string): Promise<string | null> {
  const file = fileAt(localPath);
  return file.exists ? file.uri : null;
}
