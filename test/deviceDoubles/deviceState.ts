import { Platform } from 'react-native';
import type { PendingShare } from '../../src/services/ShareInbox';
import type { PhotoAccess } from '../../src/services/PhotoLibrary';
import type { RecognizedLine } from '../../src/types/recognition';

export interface DevicePhoto {
  id: string;
  createdAtMs: number;
  isScreenshot: boolean;
  lines: RecognizedLine[];
  /** Android: the directory name. */
  albumTitle: string;
  /** Android: the DATE_TAKEN column. */
  dateTakenMs: number | null;
  /** Android: the DATE_ADDED column. */
  dateAddedSeconds: number;
  /** Whether the photo is visible under limited access. */
  isSelected: boolean;
}

/** One item: text, a URL without a string form (iOS), or an image. */
export type Clip = { text?: string; url?: string; isImage?: boolean };

export const isIos = Platform.OS === 'ios';

export function createDeviceState() {
  return {
    androidApiLevel: 35,
    iosVersion: '26.0',
    regionCode: 'US',
    systemColorScheme: 'light',
    colorSchemeOverride: 'auto',

    clip: null as Clip | null,
    hasWindowFocus: true,
    allowsPaste: true,
    /** iOS paste prompts, or Android "pasted from your clipboard" notices. */
    clipboardReadCount: 0,

    photos: [] as DevicePhoto[],
    photoAccess: 'notAsked' as PhotoAccess,
    /** The option that the user picks in the next permission prompt. */
    photoPromptAnswer: 'full' as PhotoAccess,
    photoPromptCount: 0,
    /** iOS: the optional fields that the last photo query loaded per photo. */
    loadedPhotoFields: [] as string[],

    pendingShares: [] as PendingShare[],
    databaseDirectoryNames: [] as string[],
    backupExcludedDirectoryNames: [] as string[],

    openableSchemes: ['http', 'https', 'mailto', 'tel', 'geo'],
    openedUrls: [] as string[],
    sharedContents: [] as unknown[],
    settingsOpenCount: 0,
    hapticTypes: [] as string[],
  };
}

/** The simulated device. Tests read and assign its fields. */
export const device = createDeviceState();

export function addPhoto(overrides: Partial<DevicePhoto> = {}): DevicePhoto {
  const { createdAtMs = Date.now(), isScreenshot = true } = overrides;
  const rowId = String(device.photos.length + 1);
  const photo = {
    id: isIos ? `${rowId.padStart(8, '0')}-84F9-4C5A/L0/001` : rowId,
    createdAtMs,
    isScreenshot,
    lines: [],
    albumTitle: isScreenshot ? 'Screenshots' : 'Camera',
    dateTakenMs: createdAtMs,
    dateAddedSeconds: Math.floor(createdAtMs / 1000),
    isSelected: false,
    ...overrides,
  };
  device.photos.push(photo);
  return photo;
}

export function getPhotoUri({ id }: DevicePhoto): string {
  return isIos ? `ph://${id}` : `content://media/external/images/media/${id}`;
}

export function listVisiblePhotos(): DevicePhoto[] {
  return device.photos.filter(
    photo =>
      device.photoAccess === 'full' ||
      (device.photoAccess === 'limited' && photo.isSelected),
  );
}

/** Throws when the photo at `uri` is deleted or not accessible. */
export function readPhotoLines(uri: string): RecognizedLine[] {
  const photo = listVisiblePhotos().find(item => getPhotoUri(item) === uri);
  if (!photo) {
    throw new Error(`No photo is readable at ${uri}.`);
  }
  return photo.lines;
}
