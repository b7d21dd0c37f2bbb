import { button, expect, pickFiles } from './app';

/** A JPEG of a dial, drawn in the page, whose EXIF block holds `secret`. */
export async function makePhoto(page, { width = 600, height = 400, secret = 'GPS 52.5200N 13.4050E' } = {}) {
  const base64 = await page.evaluate(
    ([w, h]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: w, height: h });
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#234';
      pen.fillRect(0, 0, w, h);
      pen.fillStyle = '#eee';
      pen.arc(w / 2, h / 2, Math.min(w, h) / 3, 0, 7);
      pen.fill();
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [width, height],
  );
  const jpeg = Buffer.from(base64, 'base64');
  const exif = Buffer.from(`Exif\0\0MM\0*\0\0\0\x08\0\0\0\0\0\0${secret}`, 'latin1');
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return {
    name: 'dial.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]),
  };
}

/** In the watch form, picks files from the library. */
export async function pickPhotos(page, files) {
  await pickFiles(page, 'Library', files);
}

/** In the watch form, adds the watch's first photo. */
export async function addPhoto(page, options = {}) {
  await pickPhotos(page, await makePhoto(page, options));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
}
