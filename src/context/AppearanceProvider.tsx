import {
  createContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StatusBar } from 'react-native';
import type { SystemAppearance } from '../services/SystemAppearance';
import { PALETTES, type ColorPalette } from '../theme/palettes';
import type { ColorScheme, ThemeMode } from '../types/settings';
import { useRequiredContext } from './useRequiredContext';

interface AppearanceProviderProps {
  appearance: SystemAppearance;
  /** Omitted until the settings are loaded, which leaves the native theme as it is. */
  mode?: ThemeMode;
  children: ReactNode;
}

const SchemeContext = createContext<ColorScheme | null>(null);

export const AppearanceProvider = ({
  appearance,
  mode,
  children,
}: AppearanceProviderProps) => {
  const systemScheme = useSyncExternalStore(
    appearance.subscribe,
    appearance.getColorScheme,
  );
  const scheme = mode === undefined || mode === 'system' ? systemScheme : mode;

  useEffect(() => {
    if (mode) {
      appearance.setThemeMode(mode);
    }
  }, [appearance, mode]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </SchemeContext>
  );
};

export function useActiveScheme(): ColorScheme {
  return useRequiredContext(SchemeContext, 'AppearanceProvider');
}

export function usePalette(): ColorPalette {
  return PALETTES[useActiveScheme()];
}

export function useThemedStyles<Styles>(
  createStyles: (palette: ColorPalette) => Styles,
): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
