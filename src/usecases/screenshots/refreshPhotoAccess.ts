import type { PhotoAccess } from '../../services/PhotoLibrary';
import type { Dependencies } from '../createDependencies';

export function canReadPhotos(access: PhotoAccess): boolean {
  return access === 'full' || access === 'limited';
}

/** Reads the photo permission and publishes it to the screens. */
export async function refreshPhotoAccess({
  importStore,
  photoLibrary,
  settingsStore,
}: Dependencies): Promise<PhotoAccess> {
  let photoAccess = await photoLibrary.getAccess();
  if (photoAccess === 'notGranted') {
    const { hasRequestedPhotoAccess } = settingsStore.getState();
    photoAccess = hasRequestedPhotoAccess ? 'denied' : 'notAsked';
  }
  importStore.setState({ photoAccess });
  return photoAccess;
}
