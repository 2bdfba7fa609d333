import type { TextStyle } from 'react-native';

/** One family per weight, named after the file, works on both platforms. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoSemibold: 'JetBrainsMono-SemiBold',
};

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
  } satisfies TextStyle;
}

export const typography = {
  largeTitle: createTextStyle(fonts.bold, 32, 40, -0.8),
  title: createTextStyle(fonts.bold, 22, 28, -0.4),
  headline: createTextStyle(fonts.semibold, 17, 22, -0.2),
  button: createTextStyle(fonts.semibold, 16, 22),
  rowTitle: createTextStyle(fonts.medium, 16, 22),
  paragraph: createTextStyle(fonts.regular, 16, 25),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.semibold, 15, 22),
  label: createTextStyle(fonts.medium, 14, 19),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semibold, 13, 18),
  badge: createTextStyle(fonts.semibold, 12, 16),
  value: createTextStyle(fonts.monoSemibold, 20, 26, -0.2),
  longValue: createTextStyle(fonts.monoSemibold, 16, 22, -0.6),
  code: createTextStyle(fonts.mono, 14, 22, -0.2),
  codeStrong: createTextStyle(fonts.monoSemibold, 14, 22, -0.2),
  codeCaption: createTextStyle(fonts.mono, 13, 19, -0.2),
};

export type TextVariant = keyof typeof typography;
