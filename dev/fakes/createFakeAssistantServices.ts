import type { AssistantServices } from '../../src/platform/assistantServices';
import { generateId } from '../../src/utils/generateId';

/** The user always picks as many photos as are allowed. */
export function createFakeAssistantServices(): AssistantServices {
  const createPhoto = () => ({ id: generateId(), thumbnailUri: 'data:image/jpeg;base64,/9j/' });
  return {
    photoStore: {
      pickPhotos: async (source, maxCount) => ({
        photos: Array.from({ length: source === 'camera' ? 1 : maxCount }, createPhoto),
      }),
      getUploadPart: async () => new Blob(),
      deletePhoto: async () => {},
    },
  };
}
