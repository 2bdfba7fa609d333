import { createTextureTest } from './createTextureTest';
import { findBackgroundPixels } from './findBackgroundPixels';
import type { GrayscaleImage } from './GrayscaleImage';

/** Raises grey secondary text above Tesseract's global threshold. */
const CONTRAST_GAIN = 1.5;

/** An antialiased edge is within this many pixels of both of its backgrounds. */
const EDGE_DISTANCE = 3;
const MIN_EDGE_CONTRAST = 40;

const WHITE = 255;

/**
 * Returns dark text on white. Tesseract applies one threshold to a whole image,
 * so it loses text when a screen mixes headers, cards and buttons of different
 * colours. Here each pixel is compared with the nearest background on its left.
 * Outlines and textured photos are erased, as Tesseract reads both as glyphs.
 * `minBackgroundArea` must exceed the area of the largest glyph, in pixels.
 */
export function removeBackground(
  image: GrayscaleImage,
  minBackgroundArea: number,
): GrayscaleImage {
  const { pixels, width } = image;
  const isBackground = findBackgroundPixels(image, minBackgroundArea);
  const isTexture = createTextureTest(image);

  function isBetweenBackgrounds(index: number, stride: number): boolean {
    const before = index - EDGE_DISTANCE * stride;
    const after = index + EDGE_DISTANCE * stride;
    return (
      isBackground[before] === 1 &&
      isBackground[after] === 1 &&
      Math.abs(pixels[before]! - pixels[after]!) >= MIN_EDGE_CONTRAST
    );
  }

  let backgroundLuminance = WHITE;
  const textPixels = pixels.map((luminance, index) => {
    if (isBackground[index] || index % width === 0) {
      backgroundLuminance = luminance;
      return WHITE;
    }
    if (
      isTexture(index) ||
      isBetweenBackgrounds(index, 1) ||
      isBetweenBackgrounds(index, width)
    ) {
      return WHITE;
    }
    return WHITE - CONTRAST_GAIN * Math.abs(luminance - backgroundLuminance);
  });
  return { pixels: textPixels, width };
}
