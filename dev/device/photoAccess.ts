import type { PhotoAccess } from '../../src/services/PhotoLibrary';
import { useDeviceStore } from './deviceStore';
import { usePhotoStore, type Photo } from './photoStore';

const DEFAULT_SELECTION_SIZE = 2;

/** Sets the access without a picker: `limited` selects the newest photos. */
export function setPhotoAccess(photoAccess: PhotoAccess): void {
  const selectionSize = photoAccess === 'limited' ? DEFAULT_SELECTION_SIZE : 0;
  const selectedPhotos = usePhotoStore
    .getState()
    .photos.slice(0, selectionSize);
  useDeviceStore.setState({
    photoAccess,
    selectedPhotoIds: selectedPhotos.map(photo => photo.id),
  });
}

/** The photos that the app may read, newest first. */
export function listAccessiblePhotos(): Photo[] {
  const { photoAccess, selectedPhotoIds } = useDeviceStore.getState();
  return usePhotoStore
    .getState()
    .photos.filter(
      photo =>
        photoAccess === 'full' ||
        (photoAccess === 'limited' && selectedPhotoIds.includes(photo.id)),
    );
}
