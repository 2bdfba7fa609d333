export const DEVICE_SIZES = {
  small: { width: 320, height: 568, topInset: 20, bottomInset: 0 },
  phone: { width: 390, height: 844, topInset: 47, bottomInset: 34 },
  tablet: { width: 820, height: 1180, topInset: 24, bottomInset: 20 },
};

export type DeviceSizeName = keyof typeof DEVICE_SIZES;
