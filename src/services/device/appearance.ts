import { Appearance } from 'react-native';
import type { SystemAppearance } from '../SystemAppearance';

export const appearance: SystemAppearance = {
  getColorScheme: () => Appearance.getColorScheme() ?? 'light',

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(() => listener());
    return () => subscription.remove();
  },

  setThemeMode(mode) {
    Appearance.setColorScheme(mode === 'system' ? 'auto' : mode);
  },
};
