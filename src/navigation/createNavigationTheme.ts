import type { Theme } from '@react-navigation/native';
import { PALETTES } from '../theme/palettes';
import { fonts } from '../theme/typography';
import type { ColorScheme } from '../types/settings';

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const palette = PALETTES[scheme];
  // Each font file is its own family, so a heavier weight would be synthesized.
  const fontWeight = 'normal';
  return {
    dark: scheme === 'dark',
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight },
      medium: { fontFamily: fonts.medium, fontWeight },
      bold: { fontFamily: fonts.semibold, fontWeight },
      heavy: { fontFamily: fonts.bold, fontWeight },
    },
  };
}
