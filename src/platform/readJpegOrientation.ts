/** What turns the stored pixels upright: a horizontal mirror first, then a clockwise rotation. */
export type Orientation = { isMirrored: boolean; degrees: number };

const UPRIGHT: Orientation = { isMirrored: false, degrees: 0 };
const ORIENTATIONS_BY_EXIF_VALUE: Record<number, Orientation> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};
const START_OF_IMAGE = 0xffd8;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TAG_ENTRY_BYTES = 12;

function readOrientationTag(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * TAG_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return 1;
}

/** Reads the EXIF orientation. Other formats, and missing or damaged metadata, count as upright. */
export function readJpegOrientation(bytes: Uint8Array): Orientation {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    if (view.getUint16(0) !== START_OF_IMAGE) {
      return UPRIGHT;
    }
    for (let offset = 2; view.getUint8(offset) === 0xff; offset += 2 + view.getUint16(offset + 2)) {
      if (view.getUint16(offset) === APP1_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
        return ORIENTATIONS_BY_EXIF_VALUE[readOrientationTag(view, offset + 10)] ?? UPRIGHT;
      }
    }
  } catch {
    // DataView throws for an offset past the end of a truncated file.
  }
  return UPRIGHT;
}
