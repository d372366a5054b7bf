import { readJpegOrientation } from '../../src/platform/readJpegOrientation';

const START_WITH_JFIF = 'ffd8 ffe00010 4a46494600010100000100010000';
const EXIF_HEADER = 'ffe1002e 457869660000';
// Each directory has the camera's make, followed by the orientation.
const BIG_ENDIAN_6 = '4d4d002a00000008 0002 010f00020000000241000000 011200030000000100060000';
const LITTLE_ENDIAN_5 = '49492a0008000000 0200 0f0102000200000041000000 120103000100000005000000';

test.each([
  ['big-endian', [START_WITH_JFIF, EXIF_HEADER, BIG_ENDIAN_6], false, 90],
  ['little-endian', ['ffd8', EXIF_HEADER, LITTLE_ENDIAN_5], true, 270],
  ['no EXIF', [START_WITH_JFIF, 'ffda0002 1234'], false, 0],
  ['truncated', ['ffd8', EXIF_HEADER, '4d4d002a'], false, 0],
  ['PNG', ['89504e470d0a1a0a'], false, 0],
])('%s', (_name, hexParts, isMirrored, degrees) => {
  const bytes = Buffer.from(hexParts.join('').replaceAll(' ', ''), 'hex');

  expect(readJpegOrientation(bytes)).toEqual({ isMirrored, degrees });
});
