import { Platform } from 'react-native';
import { CachesDirectoryPath, exists, readFile, unlink, writeFile } from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { VisionCamera } from 'react-native-vision-camera';

import type { AssistantServices, PhotoPickResult, PhotoSource } from '../assistantServices';
import { MAX_PHOTO_SIDE, type Photo, preparePhoto } from '../preparePhoto';
import { readJpegOrientation } from '../readJpegOrientation';

// The picker's own downscaling keeps a 50-megapixel bitmap out of memory.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE,
  maxHeight: MAX_PHOTO_SIDE,
  assetRepresentationMode: 'compatible',
} as const;

/** Only the id is stored, because iOS moves the app's directories on an update. */
function getPhotoPath(photoId: string): string {
  return `${CachesDirectoryPath}/steward-${photoId}.jpg`;
}

/** iOS applies the EXIF orientation when it draws an image. Android's decoder discards it. */
async function loadUprightImage(uri: string): Promise<Image> {
  const image = await Images.loadFromFileAsync(uri);
  if (Platform.OS === 'ios') {
    return image;
  }
  const { isMirrored, degrees } = readJpegOrientation(toByteArray(await readFile(uri, 'base64')));
  return (isMirrored ? await image.mirrorHorizontallyAsync() : image).rotateAsync(degrees);
}

async function importPhoto(uri: string): Promise<Photo> {
  const image = await loadUprightImage(uri);
  const { photo, base64 } = await preparePhoto({
    width: image.width,
    height: image.height,
    async encodeJpeg({ width, height }, quality) {
      const resizedImage = await image.resizeAsync(width, height);
      const { buffer } = await resizedImage.toEncodedImageDataAsync('jpg', quality);
      return fromByteArray(new Uint8Array(buffer));
    },
  });
  await writeFile(getPhotoPath(photo.id), base64, 'base64');
  return photo;
}

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  // The picker asks for no camera permission: iOS shows a black preview and Android fails.
  if (source === 'camera' && !(await VisionCamera.requestCameraPermission())) {
    return { failure: 'denied' };
  }
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await (source === 'camera'
    ? launchCamera(PICKER_OPTIONS)
    : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
  if (errorCode === 'others') {
    throw new Error(`The image picker failed: ${errorMessage}`);
  }
  if (errorCode !== undefined) {
    return { failure: errorCode === 'permission' ? 'denied' : 'no_camera' };
  }
  // Older Android pickers ignore selectionLimit.
  const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  return { photos: await Promise.all(uris.map(importPhoto)) };
}

export function createNativeAssistantServices(): AssistantServices {
  return {
    photoStore: {
      pickPhotos,
      async getUploadPart(photoId) {
        const path = getPhotoPath(photoId);
        // React Native's FormData streams a file that is described in this way.
        const part = { uri: `file://${path}`, name: 'photo.jpg', type: 'image/jpeg' };
        return (await exists(path)) ? (part as unknown as Blob) : undefined;
      },
      async deletePhoto(photoId) {
        if (await exists(getPhotoPath(photoId))) {
          await unlink(getPhotoPath(photoId));
        }
      },
    },
  };
}
