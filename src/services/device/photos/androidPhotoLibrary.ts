import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import {
  check,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { PhotoLibrary, ScreenshotAsset } from '../../PhotoLibrary';
import {
  createSinceFilter,
  queryPhotos,
  toSortedAssets,
  type PhotoFilter,
} from './cameraRollQuery';

const MEDIA_PERMISSION_API_LEVEL = 33;

/** Reported as `unavailable`, and never requested, below API level 34. */
const PARTIAL_ACCESS_PERMISSION =
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';

/** Android has no screenshot subtype, and vendors name the directory. */
const SCREENSHOT_ALBUM_TITLE = /screen[ _-]?(shot|capture)|截屏|截图/i;

/**
 * Matches the rows whose DATE_TAKEN is 0. `fromTime` excludes them, although
 * the library reports their DATE_ADDED as the timestamp.
 */
const UNDATED_FILTER: PhotoFilter = { toTime: 1 };

function getFullAccessPermission(): Permission {
  return Number(Platform.Version) >= MEDIA_PERMISSION_API_LEVEL
    ? 'android.permission.READ_MEDIA_IMAGES'
    : 'android.permission.READ_EXTERNAL_STORAGE';
}

async function isGranted(permission: Permission): Promise<boolean> {
  return (await check(permission)) === 'granted';
}

async function requestAccess(): Promise<void> {
  await requestMultiple([getFullAccessPermission(), PARTIAL_ACCESS_PERMISSION]);
}

/** The screenshots that match any of `filters`, newest first. */
async function listScreenshots(
  filters: PhotoFilter[],
): Promise<ScreenshotAsset[]> {
  const albums = await CameraRoll.getAlbums({ assetType: 'Photos' });
  const queries = albums
    .filter(({ title }) => SCREENSHOT_ALBUM_TITLE.test(title))
    .flatMap(({ title }) =>
      filters.map(filter => queryPhotos({ ...filter, groupName: title })),
    );
  const photos = (await Promise.all(queries)).flat();
  const photosById = new Map(photos.map(photo => [photo.id, photo]));
  return toSortedAssets([...photosById.values()]);
}

export const androidPhotoLibrary: PhotoLibrary = {
  async getAccess() {
    if (await isGranted(getFullAccessPermission())) {
      return 'full';
    }
    return (await isGranted(PARTIAL_ACCESS_PERMISSION))
      ? 'limited'
      : 'notGranted';
  },

  requestAccess,

  // Under partial access, a repeated request offers the selection again.
  manageSelection: requestAccess,

  async listNewestScreenshots(count) {
    // The query sorts by DATE_ADDED, so a limit could cut off the newest.
    const screenshots = await listScreenshots([{}]);
    return screenshots.slice(0, count);
  },

  async listScreenshotsSince(sinceMs) {
    const screenshots = await listScreenshots([
      createSinceFilter(sinceMs),
      UNDATED_FILTER,
    ]);
    return screenshots.filter(asset => asset.createdAtMs >= sinceMs);
  },

  getImageUri: assetId => `content://media/external/images/media/${assetId}`,
};
