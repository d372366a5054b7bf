import type { Photo } from './preparePhoto';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  /** Empty if the user cancelled. */
  { photos: Photo[] } | { failure: 'denied' | 'no_camera' };

export type AssistantServices = {
  /** Keeps each picked photo on the device, as `preparePhoto` encodes it, until it is deleted. */
  photoStore: {
    pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
    /** Resolves to a `FormData` value, or to undefined if the system has purged the file. */
    getUploadPart(photoId: string): Promise<Blob | undefined>;
    deletePhoto(photoId: string): Promise<void>;
  };
};
