import WinnowDevice from '../../specs/NativeWinnowDevice';

// A locale can have no region, or a numeric one such as 419 (Latin America).
const ALPHA_2_CODE = /^[A-Z]{2}$/;

export function getRegionCode(): string | undefined {
  const regionCode = WinnowDevice.getRegionCode();
  return ALPHA_2_CODE.test(regionCode) ? regionCode : undefined;
}
