import {
  device,
  getPhotoUri,
  isIos,
  listVisiblePhotos,
  type DevicePhoto,
} from './deviceState';

/** What iOS loads without `include`: a nil array reports index 0 for any field. */
const OPTIONAL_FIELDS = [
  'albums',
  'fileExtension',
  'filename',
  'fileSize',
  'imageSize',
  'location',
  'playableDuration',
  'sourceType',
];

function toEdge(photo: DevicePhoto, timestamp: number, subTypes: string[]) {
  const image = { uri: getPhotoUri(photo) };
  return { node: { id: photo.id, timestamp, subTypes, image } };
}

function toPage(edges: unknown[], first: number) {
  return {
    edges: edges.slice(0, first),
    page_info: { has_next_page: edges.length > first },
  };
}

/** Follows RNCCameraRoll.mm. */
const iosModule = {
  addListener() {},
  removeListeners() {},

  async getPhotos({ first, fromTime = 0, include = OPTIONAL_FIELDS }) {
    device.loadedPhotoFields = include;
    if (device.photoAccess === 'notAsked') {
      device.photoPromptCount++;
      device.photoAccess = device.photoPromptAnswer;
    }
    if (device.photoAccess === 'denied') {
      throw new Error('Access to photo library was denied');
    }
    const fromMs = Math.floor(fromTime / 1000) * 1000;
    const edges = listVisiblePhotos()
      .filter(photo => fromTime === 0 || photo.createdAtMs > fromMs)
      .sort((left, right) => right.createdAtMs - left.createdAtMs)
      .map(photo =>
        toEdge(
          photo,
          photo.createdAtMs / 1000,
          photo.isScreenshot ? ['PhotoScreenshot'] : [],
        ),
      );
    return toPage(edges, first);
  },
};

function isAfter(photo: DevicePhoto, timeMs: number): boolean {
  return photo.dateTakenMs === null
    ? photo.dateAddedSeconds > Math.floor(timeMs / 1000)
    : photo.dateTakenMs > timeMs;
}

/** Follows CameraRollModule.java. Without access, Android 10+ returns no rows. */
const androidModule = {
  async getAlbums() {
    const titles = new Set(listVisiblePhotos().map(photo => photo.albumTitle));
    return [...titles].map(title => ({ title }));
  },

  async getPhotos({ first, fromTime = 0, toTime = 0, groupName }) {
    const edges = listVisiblePhotos()
      .filter(photo => !groupName || photo.albumTitle === groupName)
      .filter(photo => fromTime <= 0 || isAfter(photo, fromTime))
      .filter(photo => toTime <= 0 || !isAfter(photo, toTime))
      .sort((left, right) => right.dateAddedSeconds - left.dateAddedSeconds)
      .map(photo =>
        toEdge(
          photo,
          photo.dateTakenMs ? photo.dateTakenMs / 1000 : photo.dateAddedSeconds,
          [],
        ),
      );
    return toPage(edges, first);
  },
};

export const cameraRollModule = isIos ? iosModule : androidModule;
