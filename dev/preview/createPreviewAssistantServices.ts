import type { AssistantServices } from '../../src/platform/assistantServices';
import { type Photo, preparePhoto } from '../../src/platform/preparePhoto';

const openPhotoCache = () => caches.open('photos');

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function importPhoto(file: File): Promise<Photo> {
  const bitmap = await createImageBitmap(file);
  const { photo, base64 } = await preparePhoto({
    width: bitmap.width,
    height: bitmap.height,
    async encodeJpeg(size, quality) {
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')!.drawImage(bitmap, 0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg', quality / 100).split(',')[1]!;
    },
  });
  const cache = await openPhotoCache();
  await cache.put(photo.id, await fetch(`data:image/jpeg;base64,${base64}`));
  return photo;
}

/** The browser's file chooser stands in for both the camera and the library. */
export function createPreviewAssistantServices(): AssistantServices {
  return {
    photoStore: {
      async pickPhotos(source, maxCount) {
        const files = await chooseFiles(source === 'library');
        return { photos: await Promise.all(files.slice(0, maxCount).map(importPhoto)) };
      },
      async getUploadPart(photoId) {
        const cache = await openPhotoCache();
        return (await cache.match(photoId))?.blob();
      },
      async deletePhoto(photoId) {
        const cache = await openPhotoCache();
        await cache.delete(photoId);
      },
    },
  };
}
