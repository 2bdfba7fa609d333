import type { ColorScheme, ThemeMode } from '../types/settings';

export interface SystemAppearance {
  /** The device's scheme while the theme mode is `system`. */
  getColorScheme(): ColorScheme;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  /** Applies `mode` to native UI: dialogs, the keyboard and the system bars. */
  setThemeMode(mode: ThemeMode): void;
}
