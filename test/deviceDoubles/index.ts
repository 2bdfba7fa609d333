/**
 * Doubles for the native modules, for the platform of the running Jest project.
 * The libraries' own JavaScript runs on top of them. Import this file before
 * any file that imports a native library, and await `resetDevice` before each
 * test.
 */
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { appearanceModule, reportColorScheme } from './appearanceModule';
import { cameraRollModule } from './cameraRollModule';
import { clipboardModule } from './clipboardModule';
import { resetCoreApis } from './coreApis';
import { createDeviceState, device, isIos } from './deviceState';
import { mlKitModule } from './mlKitModule';
import { permissionsModule } from './permissionsModule';
import { eraseDatabase, sqliteHybridObject } from './sqliteHybridObject';
import { winnowDeviceModule } from './winnowDeviceModule';

export { setSystemColorScheme } from './appearanceModule';
export {
  getLastAlert,
  moveToBackground,
  moveToForeground,
  pressAlertButton,
  setAppState,
  setWindowFocus,
  shareToApp,
} from './coreApis';
export { addPhoto, device, isIos } from './deviceState';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

Object.assign(NativeModules, {
  Appearance: appearanceModule,
  RNCCameraRoll: cameraRollModule,
  RNCCameraRollPermission: { addListener() {}, removeListeners() {} },
  RNCClipboard: clipboardModule,
  RNCSafeAreaContext: {
    getConstants: () => ({ initialWindowMetrics: SAFE_AREA_METRICS }),
  },
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString('base64'),
  },
  RNHapticFeedback: {
    trigger: (type: string) => device.hapticTypes.push(type),
  },
  RNPermissions: permissionsModule,
  TextRecognition: isIos ? undefined : mlKitModule,
  WinnowDevice: winnowDeviceModule,
});

jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => sqliteHybridObject },
}));

resetCoreApis();

/** Restores a device on which the app has just been installed. */
export async function resetDevice(): Promise<void> {
  Object.assign(device, createDeviceState());
  resetCoreApis();
  reportColorScheme();
  await eraseDatabase();
}
