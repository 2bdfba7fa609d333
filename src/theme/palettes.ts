import type { ColorScheme } from '../types/settings';

const LIGHT_PALETTE = {
  background: '#F4F6FA',
  card: '#FFFFFF',
  inset: '#EDF1F7',
  border: '#E1E7EF',
  /** The track of a switch that is off, at 3:1 against `card`. */
  track: '#8793A5',
  thumb: '#FFFFFF',
  shadow: '#1620332E',
  text: '#162033',
  secondaryText: '#344256',
  mutedText: '#5C6B7F',
  primary: '#1F5CE0',
  onPrimary: '#FFFFFF',
  success: '#137A3A',
  danger: '#C81E1E',
  confirmation: '#6D34D6',
  email: '#0B6F9E',
  address: '#B4400C',
  tracking: '#8A5A00',
  wifi: '#0B7285',
  toast: '#162033',
  toastText: '#FFFFFF',
  toastAction: '#9CC2FF',
  toastSuccess: '#52D186',
  toastDanger: '#FF8585',
};

export type ColorPalette = typeof LIGHT_PALETTE;
export type ColorName = keyof ColorPalette;

const DARK_PALETTE: ColorPalette = {
  ...LIGHT_PALETTE,
  background: '#0E1119',
  card: '#181D28',
  inset: '#242A37',
  border: '#2A303D',
  track: '#646F82',
  shadow: '#00000080',
  text: '#E9EDF2',
  secondaryText: '#CBD5E1',
  mutedText: '#95A1B2',
  primary: '#6EA4FF',
  onPrimary: '#0B1220',
  success: '#52D186',
  danger: '#FF8585',
  confirmation: '#B79BFF',
  email: '#5CC4F5',
  address: '#FF9E6B',
  tracking: '#F2BE4D',
  wifi: '#4FD3E3',
  toast: '#2F3748',
};

export const PALETTES: Record<ColorScheme, ColorPalette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** `hexColor` at 12% opacity, for tiles and badges on a card. */
export function toTint(hexColor: string): string {
  return `${hexColor}1F`;
}
