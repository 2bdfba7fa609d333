import { DeviceEventEmitter } from 'react-native';
import { device } from './deviceState';

let reportedColorScheme = 'light';

/** Emits `appearanceChanged` when the effective scheme differs from the last one. */
export function reportColorScheme(): void {
  const colorScheme =
    device.colorSchemeOverride === 'auto'
      ? device.systemColorScheme
      : device.colorSchemeOverride;
  if (colorScheme !== reportedColorScheme) {
    reportedColorScheme = colorScheme;
    DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
  }
}

export function setSystemColorScheme(colorScheme: 'light' | 'dark'): void {
  device.systemColorScheme = colorScheme;
  reportColorScheme();
}

export const appearanceModule = {
  getColorScheme: () => reportedColorScheme,
  setColorScheme(override: string) {
    device.colorSchemeOverride = override;
    // Both platforms apply the override later, on the UI thread.
    Promise.resolve().then(reportColorScheme);
  },
  addListener() {},
  removeListeners() {},
};
