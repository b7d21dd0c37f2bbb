import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { photoUri } from './photoFiles';
import { discardTemporary, readTemporary } from './temporaryFiles';

/** About 300 dpi at the height that a report gives a photo. */
const HEIGHT = 520;

/** A photo as base64 JPEG at print size; null if its file is missing or is no picture. */
export async function readPrintPhoto(localPath: string): Promise<string | null> {
  const source = await photoUri(localPath);
  if (!source) return null;
  const context = ImageManipulator.manipulate(source).resize({ height: HEIGHT });
  const image = await context.renderAsync().catch(() => null);
  context.release();
  if (!image) return null;
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })
    .finally(() => image.release());
  return fromByteArray(await readTemporary(uri).finally(() => discardTemporary(uri)));
}
