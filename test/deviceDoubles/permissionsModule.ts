import { device, isIos } from './deviceState';

const IOS_STATUS_BY_ACCESS = {
  full: 'granted',
  limited: 'limited',
  notAsked: 'denied',
  denied: 'blocked',
};

const STORAGE = 'android.permission.READ_EXTERNAL_STORAGE';
const IMAGES = 'android.permission.READ_MEDIA_IMAGES';
const USER_SELECTED = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';

const MINIMUM_API_LEVELS = { [STORAGE]: 16, [IMAGES]: 33, [USER_SELECTED]: 34 };

function showPrompt(): void {
  device.photoPromptCount++;
  device.photoAccess = device.photoPromptAnswer;
}

async function openSettings(): Promise<void> {
  device.settingsOpenCount++;
}

async function checkOnIos(permission: string): Promise<string> {
  return permission === 'ios.permission.PHOTO_LIBRARY'
    ? IOS_STATUS_BY_ACCESS[device.photoAccess]
    : 'unavailable';
}

/** Follows RNPermissions.mm: `denied` means not asked yet. */
const iosModule = {
  openSettings,
  check: checkOnIos,

  async request(permission: string) {
    if ((await checkOnIos(permission)) === 'denied') {
      showPrompt();
    }
    return checkOnIos(permission);
  },

  async openPhotoPicker() {
    if (device.photoAccess !== 'limited') {
      throw new Error("Photo library permission isn't limited");
    }
    device.photoPromptCount++;
  },
};

function getAndroidImagePermission(): string {
  return device.androidApiLevel >= MINIMUM_API_LEVELS[IMAGES]
    ? IMAGES
    : STORAGE;
}

function getAndroidStatus(permission: string): string {
  if (device.androidApiLevel < MINIMUM_API_LEVELS[permission]) {
    return 'unavailable';
  }
  const grantedPermissions = {
    full: [getAndroidImagePermission(), USER_SELECTED],
    limited: [USER_SELECTED],
  }[device.photoAccess];
  return grantedPermissions?.includes(permission) ? 'granted' : 'denied';
}

/** Follows RNPermissionsModuleImpl.kt: `check` is never `limited` or `blocked`. */
const androidModule = {
  openSettings,
  check: async (permission: string) => getAndroidStatus(permission),

  async requestMultiple(permissions: string[]) {
    if (
      permissions.includes(getAndroidImagePermission()) &&
      device.photoAccess !== 'full'
    ) {
      showPrompt();
    }
    return Object.fromEntries(
      permissions.map(name => [name, getAndroidStatus(name)]),
    );
  },
};

export const permissionsModule = isIos ? iosModule : androidModule;
