import { File, Paths } from 'expo-file-system';

/** Stands in for expo-image-picker and expo-image-manipulator. An image file holds its size, such as `4032x3024`. */
export const SaveFormat = { JPEG: 'jpeg' };
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
let made = 0;

function imageFile(text) {
  const file = new File(Paths.cache, `image-${++made}.jpg`);
  file.create({ intermediates: true });
  const handle = file.open();
  handle.writeBytes(new TextEncoder().encode(text));
  handle.close();
  return file.uri;
}

const pick = async () => ({ canceled: false, assets: [{ uri: imageFile('3024x4032') }] });
export const launchCameraAsync = jest.fn(pick);
export const launchImageLibraryAsync = jest.fn(pick);

async function sizeOf(source) {
  if (typeof source !== 'string') return [source.width, source.height];
  return new TextDecoder()
    .decode(await new File(source).bytes())
    .split('x')
    .map(Number);
}

export const ImageManipulator = {
  manipulate: (source) => ({
    wanted: {},
    resize(wanted) {
      return { ...this, wanted };
    },
    async renderAsync() {
      const size = await sizeOf(source);
      const scale = this.wanted.width / size[0] || this.wanted.height / size[1] || 1;
      const [width, height] = size.map((edge) => Math.round(edge * scale));
      return {
        width,
        height,
        release() {},
        saveAsync: async () => ({ uri: imageFile(`${width}x${height}`) }),
      };
    },
    release() {},
  }),
};
