import type { GrayscaleImage } from './GrayscaleImage';

/** Adjacent pixels within this luminance difference belong to one region. */
const MAX_REGION_STEP = 2;

/** Flags the pixels of every smooth region of at least `minArea` pixels. */
export function findBackgroundPixels(
  { pixels, width }: GrayscaleImage,
  minArea: number,
): Uint8Array {
  const isBackground = new Uint8Array(pixels.length);
  const isVisited = new Uint8Array(pixels.length);
  const region = new Uint32Array(pixels.length);
  let regionSize = 0;

  function visitPixel(index: number, neighborLuminance: number): void {
    if (
      isVisited[index] === 0 &&
      Math.abs(pixels[index]! - neighborLuminance) <= MAX_REGION_STEP
    ) {
      isVisited[index] = 1;
      region[regionSize++] = index;
    }
  }

  for (let seedIndex = 0; seedIndex < pixels.length; seedIndex++) {
    regionSize = 0;
    visitPixel(seedIndex, pixels[seedIndex]!);
    for (let cursor = 0; cursor < regionSize; cursor++) {
      const index = region[cursor]!;
      const luminance = pixels[index]!;
      visitPixel(Math.max(index - 1, 0), luminance);
      visitPixel(Math.min(index + 1, pixels.length - 1), luminance);
      visitPixel(Math.max(index - width, 0), luminance);
      visitPixel(Math.min(index + width, pixels.length - 1), luminance);
    }
    if (regionSize >= minArea) {
      region.subarray(0, regionSize).forEach(index => {
        isBackground[index] = 1;
      });
    }
  }
  return isBackground;
}
