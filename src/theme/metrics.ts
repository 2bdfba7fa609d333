export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 };

export const iconSizes = { sm: 14, md: 18, lg: 22, xl: 28 };

export const MIN_TARGET_SIZE = 44;

/** On tablets the content stays in one centred column of this width. */
export const MAX_CONTENT_WIDTH = 680;

export const MOTION_DURATION_MS = 180;

/** Bars have a fixed height, so their text grows less than the content's. */
export const MAX_BAR_FONT_SCALE = 1.4;
