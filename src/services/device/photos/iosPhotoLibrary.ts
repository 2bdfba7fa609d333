import {
  check,
  openPhotoPicker,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PhotoAccess, PhotoLibrary } from '../../PhotoLibrary';
import {
  createSinceFilter,
  queryPhotos,
  toSortedAssets,
  type PhotoNode,
} from './cameraRollQuery';

const PERMISSION = 'ios.permission.PHOTO_LIBRARY';

const ACCESS_BY_STATUS: Record<PermissionStatus, PhotoAccess> = {
  granted: 'full',
  limited: 'limited',
  denied: 'notAsked',
  blocked: 'denied',
  // Restricted by Screen Time or a device profile.
  unavailable: 'denied',
};

// The query has no screenshot filter, so the newest photos are scanned.
const SHORT_SCAN_PHOTO_COUNT = 500;
const LONG_SCAN_PHOTO_COUNT = 5000;

function isScreenshot(node: PhotoNode): boolean {
  // The library types `subTypes` as a string; the value is an array.
  return node.subTypes.includes('PhotoScreenshot');
}

export const iosPhotoLibrary: PhotoLibrary = {
  getAccess: async () => ACCESS_BY_STATUS[await check(PERMISSION)],

  async requestAccess() {
    await request(PERMISSION);
  },

  manageSelection: () => openPhotoPicker(),

  async listNewestScreenshots(count) {
    let photos = await queryPhotos({ first: SHORT_SCAN_PHOTO_COUNT });
    const hasOlderPhotos = photos.length === SHORT_SCAN_PHOTO_COUNT;
    if (hasOlderPhotos && photos.filter(isScreenshot).length < count) {
      photos = await queryPhotos({ first: LONG_SCAN_PHOTO_COUNT });
    }
    return toSortedAssets(photos.filter(isScreenshot)).slice(0, count);
  },

  async listScreenshotsSince(sinceMs) {
    const photos = await queryPhotos(createSinceFilter(sinceMs));
    return toSortedAssets(photos.filter(isScreenshot)).filter(
      asset => asset.createdAtMs >= sinceMs,
    );
  },

  getImageUri: assetId => `ph://${assetId}`,
};
