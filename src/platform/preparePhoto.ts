import { generateId } from '../utils/generateId';

export const MAX_PHOTO_SIDE = 2048;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
const THUMBNAIL_SIDE = 200;
const THUMBNAIL_QUALITY = 50;
/** Tried in order. The last step fits even an image of pure noise. */
const ENCODING_STEPS = [
  { maxSide: MAX_PHOTO_SIDE, quality: 85 },
  { maxSide: MAX_PHOTO_SIDE, quality: 65 },
  { maxSide: MAX_PHOTO_SIDE / 2, quality: 65 },
];

export type Photo = { id: string; thumbnailUri: string };

type Size = { width: number; height: number };

/** Upright pixels without metadata. */
export type DecodedImage = Size & {
  /** Resolves to base64. `quality` is from 0 to 100. */
  encodeJpeg(size: Size, quality: number): Promise<string>;
};

function fitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

async function encodeWithinLimits(image: DecodedImage): Promise<string> {
  for (const { maxSide, quality } of ENCODING_STEPS) {
    const base64 = await image.encodeJpeg(fitSize(image, maxSide), quality);
    if (base64.length * 0.75 <= MAX_PHOTO_BYTES) {
      return base64;
    }
  }
  throw new Error(`No encoding of ${image.width}x${image.height} fits ${MAX_PHOTO_BYTES} bytes.`);
}

/** Encodes even a small JPEG again, because that is what removes its location data. */
export async function preparePhoto(image: DecodedImage): Promise<{ photo: Photo; base64: string }> {
  const thumbnail = await image.encodeJpeg(fitSize(image, THUMBNAIL_SIDE), THUMBNAIL_QUALITY);
  return {
    photo: { id: generateId(), thumbnailUri: `data:image/jpeg;base64,${thumbnail}` },
    base64: await encodeWithinLimits(image),
  };
}
