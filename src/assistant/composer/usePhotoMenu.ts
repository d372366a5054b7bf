import { useState } from 'react';

import { useOverlays } from '../../components/overlays/OverlayContext';
import type { PhotoSource } from '../../platform/assistantServices';
import type { Photo } from '../../platform/preparePhoto';
import { useServices } from '../../platform/ServicesContext';
import { MAX_PHOTO_COUNT } from './draftRules';

const DENIAL_TITLES = {
  camera: 'Moggy can’t use the camera',
  library: 'Moggy can’t open your photos',
};

/** Offers the camera and the library, and explains each way in which they can fail. */
export function usePhotoMenu(photoCount: number, onPick: (photos: Photo[]) => void) {
  const { photoStore, openSystemSettings } = useServices();
  const { showMenu, showToast, askConfirmation } = useOverlays();
  const [isPreparing, setIsPreparing] = useState(false);

  async function explainDenial(source: PhotoSource) {
    const isConfirmed = await askConfirmation({
      title: DENIAL_TITLES[source],
      message: 'Allow it in Settings to attach a photo. You can still ask with text.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (isConfirmed) {
      openSystemSettings();
    }
  }

  async function pickPhotos(source: PhotoSource) {
    setIsPreparing(true);
    try {
      const result = await photoStore.pickPhotos(source, MAX_PHOTO_COUNT - photoCount);
      if ('photos' in result) {
        onPick(result.photos);
      } else if (result.failure === 'denied') {
        explainDenial(source);
      } else {
        showToast('This device has no camera.');
      }
    } catch {
      showToast('This photo couldn’t be read. Try another one.');
    } finally {
      setIsPreparing(false);
    }
  }

  function openPhotoMenu() {
    if (photoCount >= MAX_PHOTO_COUNT) {
      showToast(`A question can have ${MAX_PHOTO_COUNT} photos.`);
      return;
    }
    showMenu({
      items: [
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhotos('camera') },
        { label: 'Choose photos', icon: 'images-outline', onPress: () => pickPhotos('library') },
      ],
    });
  }

  return { isPreparing, openPhotoMenu };
}
