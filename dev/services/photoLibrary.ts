import type {
  PhotoLibrary,
  ScreenshotAsset,
} from '../../src/services/PhotoLibrary';
import { interruptApp } from '../device/appProcess';
import { useDeviceStore } from '../device/deviceStore';
import { listAccessiblePhotos } from '../device/photoAccess';
import { showOverlay } from '../device/systemUi';

/** Fails to load as an image, without a network request. */
const MISSING_IMAGE_URI = 'data:,';

function getAccess() {
  return useDeviceStore.getState().photoAccess;
}

function listScreenshots(): ScreenshotAsset[] {
  const access = getAccess();
  if (access !== 'full' && access !== 'limited') {
    throw new Error(
      `Listing screenshots requires access, but it is ${access}.`,
    );
  }
  return listAccessiblePhotos().map(({ id, createdAtMs }) => ({
    id,
    createdAtMs,
  }));
}

async function showAccessPrompt(): Promise<void> {
  await showOverlay({ kind: 'photoPrompt' });
  if (getAccess() === 'limited') {
    await showOverlay({ kind: 'photoPicker' });
  }
}

export const photoLibrary: PhotoLibrary = {
  getAccess: async () => getAccess(),
  async requestAccess() {
    // The system asks only once.
    if (getAccess() === 'notAsked') {
      await interruptApp(showAccessPrompt);
    }
  },
  async manageSelection() {
    await showOverlay({ kind: 'photoPicker' });
  },
  listNewestScreenshots: async count => listScreenshots().slice(0, count),
  listScreenshotsSince: async sinceMs =>
    listScreenshots().filter(asset => asset.createdAtMs >= sinceMs),
  getImageUri: assetId =>
    listAccessiblePhotos().find(photo => photo.id === assetId)?.uri ??
    MISSING_IMAGE_URI,
};
