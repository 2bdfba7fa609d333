export type ColorScheme = 'light' | 'dark';

export type ThemeMode = 'system' | ColorScheme;

export type TabName = 'Lifted' | 'Captures';

export interface Settings {
  autoClean: boolean;
  autoImport: boolean;
  theme: ThemeMode;
  lastTab: TabName;
  hasRequestedPhotoAccess: boolean;
}
