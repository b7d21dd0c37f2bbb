import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardTemporary, readTemporary } from './temporaryFiles';

const MAX_EDGE = 2048;

/** The URIs of what the owner chose: none if they cancel. The system's library picker needs no permission. */
export async function choosePhotos(
  source: 'camera' | 'library',
  limit: number,
): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        });
  return assets?.map(({ uri }) => uri) ?? [];
}

async function render(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/**
 * A chosen photo as a JPEG of at most 2048 px a side, or null if it is no image that this device can read.
 * Only the pixels are encoded again, so the place where it was taken is left behind.
 */
export async function preparePhoto(uri: string): Promise<Uint8Array | null> {
  const original = await render(uri).catch(() => null);
  if (!original) return null;
  const { width, height } = original;
  const image =
    Math.max(width, height) > MAX_EDGE
      ? await render(original, width > height ? { width: MAX_EDGE } : { height: MAX_EDGE })
      : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  const bytes = await readTemporary(saved.uri);
  new Set([original, image]).forEach((bitmap) => bitmap.release());
  [uri, saved.uri].forEach(discardTemporary);
  return bytes;
}
