import { type DecodedImage, MAX_PHOTO_BYTES, preparePhoto } from '../../src/platform/preparePhoto';

/** Its encoding names the size and the quality, and has `bytesPerPixel` at any quality. */
function createImage(width: number, height: number, bytesPerPixel: number): DecodedImage {
  return {
    width,
    height,
    encodeJpeg: async (size, quality) =>
      `${size.width}x${size.height}@${quality}`.padEnd(
        (size.width * size.height * bytesPerPixel) / 0.75,
      ),
  };
}

test.each([
  ['a large photo is scaled to 2048 px', createImage(3000, 4000, 0.1), '1536x2048@85'],
  ['a small photo keeps its size', createImage(640, 480, 0.1), '640x480@85'],
  ['a noisy photo is scaled until it fits', createImage(4000, 4000, 1), '1024x1024@65'],
])('%s', async (_name, image, expectedEncoding) => {
  const { base64 } = await preparePhoto(image);

  expect(base64.trim()).toBe(expectedEncoding);
  expect(base64.length * 0.75).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});
